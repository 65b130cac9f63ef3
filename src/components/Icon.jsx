import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import { useTheme } from '../contexts/ThemeContext';

/** Decorative: the control or text beside it carries the label. `color` is a theme color name. */
export function Icon({ name, size = 22, color = 'secondaryText' }) {
  const { colors } = useTheme();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
}

import { Text } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { FONTS, TEXT_VARIANTS } from '../styles/typography';

/** `variant` is a key of TEXT_VARIANTS, `weight` one of FONTS, and `color` a theme color name. */
export function AppText({
  variant = 'body',
  weight,
  color = 'primaryText',
  align,
  style,
  ...props
}) {
  const { colors } = useTheme();
  return (
    <Text
      style={[
        TEXT_VARIANTS[variant],
        weight && { fontFamily: FONTS[weight] },
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}

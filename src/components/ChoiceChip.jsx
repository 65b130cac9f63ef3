import { StyleSheet } from 'react-native';
import { useStyles } from '../contexts/ThemeContext';
import { RADII, TOUCH_TARGET_SIZE } from '../styles/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** One option of a `radiogroup`. */
export function ChoiceChip({ label, icon, isSelected, onPress }) {
  const styles = useStyles(createStyles);
  const color = isSelected ? 'onBrand' : 'secondaryText';

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      minHeight: TOUCH_TARGET_SIZE,
      paddingHorizontal: 15,
      paddingVertical: 4,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: RADII.chip,
      backgroundColor: colors.surface,
    },
    label: { flexShrink: 1 },
    selected: { borderColor: colors.brandBorder, backgroundColor: colors.brand },
  });

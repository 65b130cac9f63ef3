import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { BUTTON_HEIGHT, RADII, TOUCH_TARGET_SIZE } from '../styles/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'brand', border: 'brandBorder', text: 'onBrand' },
  tonal: { fill: 'brandTint', text: 'brandText' },
  text: { text: 'brandText' },
  danger: { fill: 'alert', text: 'white' },
};

function getColorNames({ variant, disabled }) {
  if (!disabled) return VARIANTS[variant];
  return { fill: VARIANTS[variant].fill && 'neutralFill', text: 'tertiaryText' };
}

/** While `isBusy`, it shows progress and ignores presses. Large text takes the icon's width. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isSmall,
  isBusy,
  disabled,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const { fill, border, text } = getColorNames({ variant, disabled });
  const colorStyle = {
    backgroundColor: colors[fill],
    borderColor: colors[border] ?? 'transparent',
  };

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, isSmall && styles.small, colorStyle, style]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[text]} />}
      {icon && !isBusy && !hasLargeText && <Icon name={icon} size={20} color={text} />}
      <AppText
        variant={isSmall ? 'label' : 'button'}
        color={text}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: RADII.button,
  },
  small: { minHeight: TOUCH_TARGET_SIZE, borderRadius: RADII.chip },
  label: { flexShrink: 1 },
});

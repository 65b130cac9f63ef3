import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { DISABLED_OPACITY, TOUCH_TARGET_SIZE } from '../styles/metrics';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The default `color` suits a screen header. */
export function IconButton({
  icon,
  label,
  color = 'onHeader',
  unreadCount,
  isBusy,
  disabled,
  style,
  ...props
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={unreadCount ? t('labelWithUnread', { label, count: unreadCount }) : label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, disabled && styles.disabled, style]}
      {...props}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name={icon} size={24} color={color} />
      )}
      <CountBadge count={unreadCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
  },
  disabled: { opacity: DISABLED_OPACITY },
  badge: { top: 3, right: 1 },
});

import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useStyles } from '../contexts/ThemeContext';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { SCREEN_PADDING } from '../styles/metrics';
import { SHADOWS } from '../styles/palette';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconTile } from './IconTile';

const TOP_MARGIN = 8;

function ToastCard({ icon, tone, text1, isVisible }) {
  const styles = useStyles(createStyles);
  const hasLargeText = useHasLargeText();
  if (!text1) return null;

  return (
    <View testID="toast" aria-hidden={!isVisible} style={styles.container}>
      <Card style={[styles.card, !hasLargeText && styles.sideBySide]}>
        <IconTile icon={icon} tone={tone} />
        <AppText weight="semiBold" style={styles.message}>
          {text1}
        </AppText>
      </Card>
    </View>
  );
}

const TOAST_RENDERERS = {
  success: (props) => <ToastCard {...props} icon="check" tone="success" />,
  error: (props) => <ToastCard {...props} icon="alert-circle-outline" tone="danger" />,
  info: (props) => <ToastCard {...props} icon="information-outline" tone="info" />,
};

/** Displays `showToast` messages. The host mounted last receives them, so a Modal has its own. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_RENDERERS} topOffset={insets.top + TOP_MARGIN} swipeable={false} />;
}

const createStyles = ({ colors, isDark }) =>
  StyleSheet.create({
    // The toast covers the header, whose buttons must stay usable.
    container: { width: '100%', paddingHorizontal: SCREEN_PADDING, pointerEvents: 'none' },
    card: {
      gap: 6,
      padding: 10,
      // A shadow does not separate the toast from dark cards.
      borderColor: isDark ? colors.controlBorder : colors.border,
      backgroundColor: isDark ? colors.neutralFill : colors.surface,
      boxShadow: SHADOWS.toast,
    },
    sideBySide: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    message: { flexShrink: 1 },
  });

import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import {
  Directions,
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../contexts/ThemeContext';
import { RADII } from '../styles/metrics';
import { SlideIn } from './SlideIn';
import { ToastHost } from './ToastHost';

const SHEET_PADDING = 20;
const MIN_BACKDROP_HEIGHT = 48;

/** Closes on the backdrop, on a swipe down from its handle and on Android's back button. */
export function BottomSheet({ label, isVisible, onClose, onDismiss, children }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const swipeDownGesture = Gesture.Fling()
    .direction(Directions.DOWN)
    .runOnJS(true)
    .onStart(() => onClose());

  return (
    <Modal
      aria-label={label}
      visible={isVisible}
      onRequestClose={onClose}
      onDismiss={onDismiss}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <GestureHandlerRootView style={styles.scrim}>
        <Pressable
          role="button"
          aria-label={t('close')}
          onPress={onClose}
          style={{ flexGrow: 1, minHeight: insets.top + MIN_BACKDROP_HEIGHT }}
        />
        <SlideIn style={styles.sheet} onAccessibilityEscape={onClose}>
          <GestureDetector gesture={swipeDownGesture}>
            <View collapsable={false} style={styles.handleArea}>
              <View style={styles.handle} />
            </View>
          </GestureDetector>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={[
              styles.content,
              { paddingBottom: SHEET_PADDING + insets.bottom },
            ]}
          >
            {children}
          </ScrollView>
        </SlideIn>
        {isVisible && <ToastHost />}
      </GestureHandlerRootView>
    </Modal>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    scrim: { flex: 1, backgroundColor: colors.scrim },
    sheet: {
      flexShrink: 1,
      borderTopLeftRadius: RADII.sheet,
      borderTopRightRadius: RADII.sheet,
      backgroundColor: colors.surface,
    },
    handleArea: { alignItems: 'center', paddingTop: 10, paddingBottom: 22 },
    handle: { width: 40, height: 4, borderRadius: 2, backgroundColor: colors.controlBorder },
    content: { gap: 12, paddingHorizontal: SHEET_PADDING },
  });

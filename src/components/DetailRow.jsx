import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { CARD_PADDING, TOUCH_TARGET_SIZE } from '../styles/metrics';
import { AppText } from './AppText';

/** A label with its `value`, or with `children` in the value's position. */
export function DetailRow({ label, value, children }) {
  const isStacked = useHasLargeText();

  return (
    <View accessible style={[styles.row, !isStacked && styles.sideBySide]}>
      <AppText color="secondaryText" style={!isStacked && styles.label}>
        {label}
      </AppText>
      <View style={isStacked ? styles.stackedValue : styles.value}>
        {children ?? (
          <AppText weight="semiBold" align={isStacked ? 'left' : 'right'} selectable>
            {value}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 12,
  },
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  label: { flex: 1 },
  value: { maxWidth: '62%' },
  stackedValue: { alignItems: 'flex-start' },
});

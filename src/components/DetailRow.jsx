import { StyleSheet, View } from 'react-native';
import { CARD_PADDING, TOUCH_TARGET_SIZE } from '../styles/metrics';
import { AppText } from './AppText';

/** A label with its `value`, or with `children` in the value's position. */
export function DetailRow({ label, value, children }) {
  return (
    <View accessible style={styles.row}>
      <AppText color="secondaryText" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.value}>
        {children ?? (
          <AppText weight="semiBold" align="right" selectable>
            {value}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 12,
  },
  label: { flex: 1 },
  value: { maxWidth: '62%' },
});

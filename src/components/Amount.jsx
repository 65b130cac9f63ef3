import { StyleSheet } from 'react-native';
import { useFormatters } from '../hooks/useFormatters';
import { AppText } from './AppText';

/** An amount never wraps: it shrinks to fit its line. */
export function Amount({ cents, ...textProps }) {
  const { formatMoney } = useFormatters();
  return (
    <AppText numberOfLines={1} adjustsFontSizeToFit style={styles.amount} {...textProps}>
      {formatMoney(cents)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // Shrinking does not scale a fixed lineHeight. In a frame that is rounded to less than that
  // height, no font size would fit, and the amount would be drawn at 4 points.
  amount: { fontVariant: ['tabular-nums'], lineHeight: undefined },
});

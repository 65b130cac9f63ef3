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
  amount: { fontVariant: ['tabular-nums'] },
});

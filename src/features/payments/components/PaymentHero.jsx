import { upperFirst } from 'es-toolkit/string';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount } from '../../../components/Amount';
import { AppText } from '../../../components/AppText';
import { IconTile } from '../../../components/IconTile';
import { useFormatters } from '../../../hooks/useFormatters';
import { getDisplayStatus, PAYMENT_STATUS_STYLES } from '../paymentStatus';

function useOutcomeLines(payment) {
  const { t } = useTranslation('payments');
  const { formatMoney, formatMonth } = useFormatters();
  const status = getDisplayStatus(payment);

  if (status === 'failed') return [t(`failureReason.${payment.failureReason}`)];
  if (status !== 'succeeded') return [t(`outcome.${status}`)];
  // A tenant who has left the lease does not see a receipt that was reissued afterwards.
  if (!payment.receipt) return [];
  if (payment.receipt.periods.length === 0) return [t('outcome.credit')];

  return payment.receipt.periods.map(({ month, isPaidInFull, remainingCents }) => {
    const values = { month: formatMonth(month), amount: formatMoney(remainingCents) };
    return upperFirst(t(isPaidInFull ? 'outcome.paidInFull' : 'outcome.paidInPart', values));
  });
}

export function PaymentHero({ payment }) {
  const outcomeLines = useOutcomeLines(payment);

  return (
    <View style={styles.hero}>
      <IconTile isLarge {...PAYMENT_STATUS_STYLES[getDisplayStatus(payment)]} />
      <View accessible style={styles.text}>
        <Amount variant="amount" align="center" cents={payment.amountCents} />
        {outcomeLines.map((line) => (
          <AppText key={line} color="secondaryText" align="center">
            {line}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: 12, paddingTop: 22, paddingBottom: 10 },
  text: { alignSelf: 'stretch' },
});

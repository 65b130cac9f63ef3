import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount } from '../../../components/Amount';
import { AppText } from '../../../components/AppText';
import { AsOfTag } from '../../../components/AsOfTag';
import { Card } from '../../../components/Card';
import { InlineIcon } from '../../../components/InlineIcon';
import { useFormatters } from '../../../hooks/useFormatters';
import { BankTransferButton } from '../../payments/components/BankTransferButton';
import { PayButton } from '../../payments/components/PayButton';
import { BalanceStatusChip } from './BalanceStatusChip';

function useScheduleText(home) {
  const { t } = useTranslation('home');
  const { formatDayAndMonth, formatMoney } = useFormatters();
  if (home.lease.status === 'ended') return t('leaseEnded');
  if (!home.nextDueDate) return t('nextRent.none');

  const date = formatDayAndMonth(home.nextDueDate);
  if (!home.nextDueAmountCents) return t('nextRent.dateOnly', { date });

  const key = home.isNextDueAmountEstimated ? 'nextRent.estimated' : 'nextRent.exact';
  return t(key, { date, amount: formatMoney(home.nextDueAmountCents) });
}

export function BalanceCard({ homeQuery }) {
  const { t } = useTranslation('payments');
  const home = homeQuery.data;
  const scheduleText = useScheduleText(home);

  return (
    <Card>
      <View style={styles.heading}>
        <AppText weight="medium" color="secondaryText">
          {t(home.balanceCents < 0 ? 'credit' : 'balanceDue')}
        </AppText>
        <AsOfTag query={homeQuery} fallback={<BalanceStatusChip home={home} />} />
      </View>
      <Amount testID="balance" variant="amount" cents={Math.abs(home.balanceCents)} />
      <View style={styles.schedule}>
        <InlineIcon name="calendar-blank-outline" size={19} />
        <AppText color="secondaryText" style={styles.scheduleText}>
          {scheduleText}
        </AppText>
      </View>
      <PayButton home={home} showsAmount style={styles.button} />
      <BankTransferButton home={home} style={styles.button} />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
    minHeight: 24,
  },
  schedule: { flexDirection: 'row', gap: 6 },
  scheduleText: { flex: 1 },
  button: { marginTop: 14 },
});

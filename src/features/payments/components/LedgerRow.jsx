import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Amount } from '../../../components/Amount';
import { AppText } from '../../../components/AppText';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/text';
import { PAYMENT_METHOD_ICONS, PAYMENT_STATUS_STYLES } from '../paymentStatus';

const CATEGORY_ICONS = {
  rent: 'home-outline',
  service_charges: 'water-outline',
  deposit: 'shield-key-outline',
  other: 'receipt-text-outline',
};

function getTileProps(entry) {
  if (entry.kind === 'payment') {
    return {
      icon: PAYMENT_METHOD_ICONS[entry.paymentMethod],
      tone: entry.isReversed ? 'neutral' : 'success',
    };
  }
  if (entry.kind === 'charge') return { icon: CATEGORY_ICONS[entry.category], tone: 'neutral' };
  if (entry.paymentId) return { icon: PAYMENT_STATUS_STYLES.reversed.icon, tone: 'danger' };
  return { icon: 'plus-minus-variant', tone: 'info' };
}

/** @param {{ entry: import('../../../services/apiTypes').LedgerEntry }} props */
export function LedgerRow({ entry }) {
  const { t } = useTranslation('payments');
  const { formatDayAndShortMonth, formatMoney } = useFormatters();
  const navigation = useNavigation();
  const { paymentId, amountCents, runningBalanceCents } = entry;

  const isPayment = entry.kind === 'payment';
  const paymentNote = t(entry.isReversed ? 'status.reversed' : 'receipt.title');
  const balanceKey =
    runningBalanceCents < 0 ? 'statement.runningCredit' : 'statement.runningBalance';

  return (
    <ListRow
      leading={<IconTile {...getTileProps(entry)} />}
      title={isPayment ? t(`paymentTitle.${entry.paymentMethod}`) : entry.label}
      subtitle={joinDetails(formatDayAndShortMonth(entry.date), isPayment && paymentNote)}
      detail={
        <>
          <Amount
            weight="bold"
            color={amountCents < 0 ? 'successText' : 'primaryText'}
            cents={amountCents}
          />
          <AppText variant="caption" color="tertiaryText">
            {t(balanceKey, { amount: formatMoney(Math.abs(runningBalanceCents)) })}
          </AppText>
        </>
      }
      onPress={paymentId ? () => navigation.navigate('Payment', { paymentId }) : undefined}
    />
  );
}

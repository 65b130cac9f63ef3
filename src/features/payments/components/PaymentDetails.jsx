import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../../components/DetailRow';
import { RowGroup } from '../../../components/RowGroup';
import { StatusChip } from '../../../components/StatusChip';
import { useAccount } from '../../../contexts/AccountContext';
import { useFormatters } from '../../../hooks/useFormatters';
import { getDisplayStatus, PAYMENT_STATUS_STYLES } from '../paymentStatus';

export function PaymentDetails({ payment }) {
  const { t } = useTranslation('payments');
  const { formatLongDate } = useFormatters();
  const { landlord } = useAccount();
  const { receipt, reversal } = payment;
  const status = getDisplayStatus(payment);
  const isOnline = payment.source === 'online';

  return (
    <RowGroup>
      <DetailRow label={t('detail.status')}>
        <StatusChip tone={PAYMENT_STATUS_STYLES[status].tone} label={t(`status.${status}`)} />
      </DetailRow>
      <DetailRow label={t('detail.date')} value={formatLongDate(payment.date)} />
      <DetailRow
        label={t('detail.method')}
        value={t(isOnline ? 'method.online' : `method.${payment.method}`)}
      />
      {!isOnline && <DetailRow label={t('detail.recordedBy')} value={landlord.name} />}
      {receipt && <DetailRow label={t('receipt.number')} value={receipt.number} />}
      {reversal && (
        <DetailRow label={t('detail.reversedOn')} value={formatLongDate(reversal.reversedAt)} />
      )}
      {reversal && <DetailRow label={t('detail.reason')} value={reversal.reason} />}
    </RowGroup>
  );
}

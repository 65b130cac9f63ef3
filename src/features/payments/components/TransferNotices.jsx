import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOffline } from '../../../hooks/useIsOffline';

export function TransferNotices({ details }) {
  const { t } = useTranslation('payments');
  const { formatLongDate } = useFormatters();
  const isOffline = useIsOffline();
  const { amountCents, isPaymentInProgress, recentIbanChangeAt } = details;

  return (
    <>
      {isOffline && <Notice message={t('transfer.offline')} />}
      {recentIbanChangeAt && (
        <Notice
          tone="warning"
          icon="shield-alert-outline"
          message={t('transfer.ibanChanged', { date: formatLongDate(recentIbanChangeAt) })}
        />
      )}
      {isPaymentInProgress && (
        <Notice tone="warning" icon="clock-outline" message={t('transfer.paymentInProgress')} />
      )}
      {!isPaymentInProgress && amountCents === null && (
        <Notice tone="success" icon="check-circle-outline" message={t('transfer.nothingDue')} />
      )}
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { ResultState } from '../../../components/ResultState';
import { useFormatters } from '../../../hooks/useFormatters';
import { PAYMENT_STATUS_STYLES } from '../paymentStatus';

const RESULT_STYLES = {
  failed: PAYMENT_STATUS_STYLES.failed,
  pending: PAYMENT_STATUS_STYLES.pending,
  coTenantPending: { tone: 'warning', icon: 'account-clock-outline' },
  nothingDue: PAYMENT_STATUS_STYLES.succeeded,
  unavailable: { tone: 'neutral', icon: 'credit-card-off-outline' },
};

export function PayResult({ result, amountCents = 0, children }) {
  const { t } = useTranslation('payments');
  const { formatMoney } = useFormatters();

  return (
    <ResultState
      {...RESULT_STYLES[result]}
      title={t(`result.${result}.title`)}
      message={t(`result.${result}.message`, { amount: formatMoney(amountCents) })}
      exitLabel={t(result === 'failed' ? 'common:notNow' : 'common:done')}
    >
      {children}
    </ResultState>
  );
}

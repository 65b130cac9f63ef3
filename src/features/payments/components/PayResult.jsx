import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { CenteredContent } from '../../../components/CenteredContent';
import { StateMessage } from '../../../components/StateMessage';
import { useFormatters } from '../../../hooks/useFormatters';
import { PAYMENT_STATUS_STYLES } from '../paymentStatus';

const RESULT_STYLES = {
  failed: PAYMENT_STATUS_STYLES.failed,
  pending: PAYMENT_STATUS_STYLES.pending,
  coTenantPending: { tone: 'warning', icon: 'account-clock-outline' },
  nothingDue: PAYMENT_STATUS_STYLES.succeeded,
  unavailable: { tone: 'neutral', icon: 'credit-card-off-outline' },
  transferUnavailable: { tone: 'neutral', icon: 'bank-off-outline' },
  noPaidMonth: { icon: 'file-certificate-outline' },
  noEntry: { icon: 'file-table-outline' },
};

export function PayResult({ result, amountCents = 0, children }) {
  const { t } = useTranslation('payments');
  const { formatMoney } = useFormatters();
  const navigation = useNavigation();

  return (
    <CenteredContent>
      <StateMessage
        {...RESULT_STYLES[result]}
        title={t(`result.${result}.title`)}
        message={t(`result.${result}.message`, { amount: formatMoney(amountCents) })}
      >
        {children}
        <Button
          label={t(result === 'failed' ? 'common:notNow' : 'common:done')}
          variant="tonal"
          onPress={() => navigation.goBack()}
        />
      </StateMessage>
    </CenteredContent>
  );
}

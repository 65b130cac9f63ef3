import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useErrorMessages } from '../../../hooks/useErrorMessages';
import { showToast } from '../../../utils/feedback';
import { PayResult } from './PayResult';

export function PendingResult({ pendingPayment, checkout }) {
  const { t } = useTranslation('payments');
  const { showErrorToast } = useErrorMessages();
  const { isOwn, amountCents } = pendingPayment;
  if (!isOwn) return <PayResult result="coTenantPending" amountCents={amountCents} />;

  // Resuming reopens the sheet when the bank still awaits the user's 3-D Secure approval.
  function handleCheck() {
    checkout.resumeCheckout(pendingPayment, {
      onSuccess({ checkoutUrl }) {
        if (!checkoutUrl) showToast('info', t('result.stillPending'));
      },
      onError: showErrorToast,
    });
  }

  return (
    <PayResult result="pending" amountCents={amountCents}>
      <Button
        label={t('result.check')}
        icon="refresh"
        isBusy={checkout.isBusy}
        onPress={handleCheck}
      />
    </PayResult>
  );
}

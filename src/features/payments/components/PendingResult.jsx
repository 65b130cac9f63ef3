import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useErrorMessages } from '../../../hooks/useErrorMessages';
import { showToast } from '../../../utils/feedback';
import { PayResult } from './PayResult';

export function PendingResult({ pendingPayment, checkout }) {
  const { t } = useTranslation('payments');
  const { showErrorToast } = useErrorMessages();
  const { id: paymentId, isOwn, amountCents } = pendingPayment;
  if (!isOwn) return <PayResult result="coTenantPending" amountCents={amountCents} />;

  // Resuming reopens the sheet when the bank still awaits the user's 3-D Secure approval.
  function resumeCheckout() {
    checkout.startCheckout(amountCents, {
      onSuccess({ checkoutUrl }) {
        if (!checkoutUrl) showToast('info', t('result.stillPending'));
      },
      onError: showErrorToast,
    });
  }

  // Resuming a payment that the bank has declined would start another, so its status comes first.
  function handleCheck() {
    checkout.reconcilePayment(paymentId, {
      onSuccess({ status }) {
        if (status === 'pending') resumeCheckout();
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

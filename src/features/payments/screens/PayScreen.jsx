import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { QueryContent } from '../../../components/QueryContent';
import { Screen } from '../../../components/Screen';
import { useHomeQuery } from '../../../hooks/useHomeQuery';
import { confirmSuccess } from '../../../utils/feedback';
import { CheckoutSheet } from '../components/CheckoutSheet';
import { PayFooter } from '../components/PayFooter';
import { PaymentSkeleton } from '../components/PaymentSkeleton';
import { PayResult } from '../components/PayResult';
import { PaySummary } from '../components/PaySummary';
import { PendingResult } from '../components/PendingResult';
import { useBalanceQuery } from '../hooks/paymentQueries';
import { useCheckout } from '../hooks/useCheckout';
import { getPayability } from '../paymentStatus';

function PayContent({ home, checkout }) {
  const { t } = useTranslation('payments');
  const balanceQuery = useBalanceQuery();
  const { payment } = checkout;
  const payability = getPayability(home);

  if (payment?.status === 'failed' && payment.failureReason !== 'cancelled') {
    return (
      <PayResult result="failed">
        <Button label={t('result.retry')} onPress={checkout.dismissFailure} />
      </PayResult>
    );
  }
  if (payability === 'inProgress') {
    return <PendingResult pendingPayment={home.pendingPayment} checkout={checkout} />;
  }
  if (payability !== 'payable') return <PayResult result={payability} />;

  return (
    <QueryContent query={balanceQuery} skeleton={<PaymentSkeleton />}>
      {({ balanceCents }) => (
        <>
          <PaySummary balanceQuery={balanceQuery} />
          <PayFooter balanceCents={balanceCents} checkout={checkout} />
        </>
      )}
    </QueryContent>
  );
}

export function PayScreen({ navigation }) {
  const { t } = useTranslation('payments');
  const homeQuery = useHomeQuery();
  const checkout = useCheckout(homeQuery.data?.pendingPayment);
  const hasSucceeded = checkout.payment?.status === 'succeeded';

  const handleSuccess = useEffectEvent(() => {
    confirmSuccess(t('pay.succeeded'));
    navigation.popTo('Tabs', { screen: 'Home' });
  });
  useEffect(() => {
    if (hasSucceeded) handleSuccess();
  }, [hasSucceeded]);

  return (
    <Screen title={t('pay.title')} exit="close">
      <QueryContent query={homeQuery} skeleton={<PaymentSkeleton />}>
        {(home) => <PayContent home={home} checkout={checkout} />}
      </QueryContent>
      {checkout.openCheckout && !hasSucceeded && (
        <CheckoutSheet checkout={checkout.openCheckout} onClose={checkout.closeSheet} />
      )}
    </Screen>
  );
}

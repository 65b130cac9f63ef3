import { useTranslation } from 'react-i18next';
import { AsOfTag } from '../../../components/AsOfTag';
import { QueryContent } from '../../../components/QueryContent';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { PaymentDetails } from '../components/PaymentDetails';
import { PaymentHero } from '../components/PaymentHero';
import { PaymentSkeleton } from '../components/PaymentSkeleton';
import { ReceiptActions } from '../components/ReceiptActions';
import { usePaymentQuery } from '../hooks/paymentQueries';

export function PaymentScreen({ route }) {
  const { t } = useTranslation('payments');
  const paymentQuery = usePaymentQuery(route.params.paymentId);
  const refreshControl = useRefreshControl(paymentQuery);

  return (
    <Screen title={t('detail.title')} exit="back">
      <QueryContent query={paymentQuery} skeleton={<PaymentSkeleton />}>
        {(payment) => (
          <ScrollContent refreshControl={refreshControl}>
            <AsOfTag query={paymentQuery} />
            <PaymentHero payment={payment} />
            <PaymentDetails payment={payment} />
            {payment.receipt && <ReceiptActions receipt={payment.receipt} />}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}

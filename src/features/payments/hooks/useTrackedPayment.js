import { useEffect, useState } from 'react';
import { useServices } from '../../../contexts/ServicesContext';
import { refetchAfterEvent } from '../../../services/queryCache';
import { usePaymentQuery } from './paymentQueries';

/**
 * Follows a payment to its outcome: the one given to `trackPayment`, or else the user's own
 * `pendingPayment`, which Home stops naming once it has settled.
 */
export function useTrackedPayment(pendingPayment) {
  const { queryClient } = useServices();
  const [paymentId, setPaymentId] = useState(null);
  const [dismissedPaymentId, setDismissedPaymentId] = useState(null);
  if (paymentId === null && pendingPayment?.isOwn && pendingPayment.isSubmitted) {
    setPaymentId(pendingPayment.id);
  }

  const { data: payment } = usePaymentQuery(paymentId);
  const hasSettled = payment !== undefined && payment.status !== 'pending';

  // Polling can find the outcome while the socket is down.
  useEffect(() => {
    if (hasSettled) refetchAfterEvent(queryClient, 'payment.updated');
  }, [hasSettled, queryClient]);

  return {
    payment: paymentId === dismissedPaymentId ? undefined : payment,
    trackPayment: setPaymentId,
    dismissPayment: () => setDismissedPaymentId(paymentId),
  };
}

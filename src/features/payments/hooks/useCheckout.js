import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { queryKeys } from '../../../config/queryKeys';
import { useLease } from '../../../contexts/AccountContext';
import { useServices } from '../../../contexts/ServicesContext';
import { ApiError } from '../../../services/apiError';
import { refetchAfterEvent } from '../../../services/queryCache';
import { usePaymentQuery } from './paymentQueries';

/** Drives one online payment. The outcome always comes from the server, never from the sheet. */
export function useCheckout() {
  const { paymentsApi, queryClient } = useServices();
  const { id: leaseId } = useLease();
  const [checkout, setCheckout] = useState(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { data: payment } = usePaymentQuery(checkout?.id ?? null);

  const startMutation = useMutation({
    async mutationFn(displayedCents) {
      const startedCheckout = await paymentsApi.startCheckout(leaseId);
      if (startedCheckout.checkoutUrl && startedCheckout.amountCents !== displayedCents) {
        await paymentsApi.closeCheckout(startedCheckout.id);
        throw new ApiError({ code: 'amount_changed' });
      }
      return startedCheckout;
    },
    onSuccess(startedCheckout) {
      setCheckout(startedCheckout);
      if (startedCheckout.checkoutUrl) setIsSheetOpen(true);
      else refetchAfterEvent(queryClient, 'payment.updated');
    },
    onError: () => refetchAfterEvent(queryClient, 'payment.updated'),
  });

  const closeMutation = useMutation({
    mutationFn: () => paymentsApi.closeCheckout(checkout.id),
    onSuccess(closedPayment) {
      queryClient.setQueryData(queryKeys.payment(closedPayment.id), closedPayment);
      return refetchAfterEvent(queryClient, 'payment.updated');
    },
  });

  return {
    payment,
    openCheckout: isSheetOpen ? checkout : null,
    startError: startMutation.error,
    isOutcomeUnknown: closeMutation.isError,
    isBusy: startMutation.isPending || closeMutation.isPending,
    startCheckout(displayedCents, callbacks) {
      closeMutation.reset();
      startMutation.mutate(displayedCents, callbacks);
    },
    closeSheet() {
      setIsSheetOpen(false);
      closeMutation.mutate();
    },
    dismissPayment: () => setCheckout(null),
  };
}

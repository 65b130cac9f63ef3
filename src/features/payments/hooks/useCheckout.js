import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { queryKeys } from '../../../config/queryKeys';
import { useLease } from '../../../contexts/AccountContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { ApiError, isOfflineError } from '../../../services/apiError';
import { refetchAfterEvent } from '../../../services/queryCache';
import { useTrackedPayment } from './useTrackedPayment';

/**
 * Drives one online payment. The outcome always comes from the server, never from the sheet.
 * @param {import('../../../services/apiTypes').PendingPayment | null} [pendingPayment]
 */
export function useCheckout(pendingPayment) {
  const { paymentsApi, queryClient } = useServices();
  const { id: leaseId } = useLease();
  const isOffline = useIsOffline();
  const [openCheckout, setOpenCheckout] = useState(null);
  const { payment, trackPayment, dismissPayment } = useTrackedPayment(pendingPayment);

  const startMutation = useMutation({
    async mutationFn(displayedCents) {
      const checkout = await paymentsApi.startCheckout(leaseId);
      if (checkout.checkoutUrl && checkout.amountCents !== displayedCents) {
        await paymentsApi.closeCheckout(checkout.id);
        throw new ApiError({ code: 'amount_changed' });
      }
      return checkout;
    },
    onSuccess(checkout) {
      trackPayment(checkout.id);
      if (checkout.checkoutUrl) setOpenCheckout(checkout);
      else refetchAfterEvent(queryClient, 'payment.updated');
    },
    onError: () => refetchAfterEvent(queryClient, 'payment.updated'),
  });

  // The server reads the provider's status, and cancels only a checkout that was never submitted.
  const reconcileMutation = useMutation({
    mutationFn: (paymentId) => paymentsApi.closeCheckout(paymentId),
    onSuccess(reconciledPayment) {
      queryClient.setQueryData(queryKeys.payment(reconciledPayment.id), reconciledPayment);
      return refetchAfterEvent(queryClient, 'payment.updated');
    },
  });

  const isBackOnline = isOfflineError(startMutation.error) && !isOffline;

  return {
    payment,
    dismissPayment,
    openCheckout,
    startError: isBackOnline ? null : startMutation.error,
    isOutcomeUnknown: reconcileMutation.isError,
    isBusy: startMutation.isPending || reconcileMutation.isPending,
    reconcilePayment: reconcileMutation.mutate,
    startCheckout(displayedCents, callbacks) {
      reconcileMutation.reset();
      startMutation.mutate(displayedCents, callbacks);
    },
    closeSheet() {
      setOpenCheckout(null);
      reconcileMutation.mutate(openCheckout.id);
    },
  };
}

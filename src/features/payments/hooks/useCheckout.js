import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { queryKeys } from '../../../config/queryKeys';
import { useLease } from '../../../contexts/AccountContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { ApiError } from '../../../services/apiError';
import { refetchAfterEvent } from '../../../services/queryCache';
import { useTrackedPayment } from './useTrackedPayment';

/**
 * Drives one online payment. The outcome always comes from the server, never from the sheet.
 * @param {import('../../../services/apiTypes').PendingPayment | null} [pendingPayment]
 */
export function useCheckout(pendingPayment) {
  const { paymentsApi, queryClient, connectivityStore } = useServices();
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
    onMutate: () => ({ wasOffline: connectivityStore.getState().isOffline }),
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

  function startCheckout(displayedCents, callbacks) {
    reconcileMutation.reset();
    startMutation.mutate(displayedCents, callbacks);
  }

  // Resuming a payment that the bank has declined would start another, so its status comes first.
  function resumeCheckout({ id: paymentId, amountCents }, callbacks) {
    reconcileMutation.mutate(paymentId, {
      onSuccess() {
        const { status } = queryClient.getQueryData(queryKeys.payment(paymentId));
        if (status === 'pending') startCheckout(amountCents, callbacks);
      },
      onError: callbacks.onError,
    });
  }

  const isBackOnline = startMutation.context?.wasOffline && !isOffline;

  return {
    payment,
    openCheckout,
    startError: isBackOnline ? null : startMutation.error,
    isOutcomeUnknown: reconcileMutation.isError,
    isBusy: startMutation.isPending || reconcileMutation.isPending,
    startCheckout,
    resumeCheckout,
    closeSheet() {
      setOpenCheckout(null);
      reconcileMutation.mutate(openCheckout.id);
    },
    dismissFailure() {
      reconcileMutation.reset();
      dismissPayment();
    },
  };
}

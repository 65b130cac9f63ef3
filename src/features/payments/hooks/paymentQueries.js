import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '../../../config/queryKeys';
import { useLease } from '../../../contexts/AccountContext';
import { useServices } from '../../../contexts/ServicesContext';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { seedFromCachedLists } from '../../../services/queryCache';

// Covers a realtime connection that is down while a payment is being confirmed.
const PENDING_POLL_INTERVAL_MS = 3000;

export function useBalanceQuery() {
  const { ledgerApi } = useServices();
  const { id: leaseId } = useLease();
  return useQuery({
    queryKey: queryKeys.balance(leaseId),
    queryFn: () => ledgerApi.getBalance(leaseId),
  });
}

export function useBankTransferQuery() {
  const { paymentsApi } = useServices();
  const { id: leaseId } = useLease();
  return useQuery({
    queryKey: queryKeys.bankTransfer(leaseId),
    queryFn: () => paymentsApi.getBankTransfer(leaseId),
    // A transfer cannot be recalled, so its details are checked each time that they are shown.
    refetchOnMount: 'always',
  });
}

export function usePaidMonthsQuery() {
  const { ledgerApi } = useServices();
  const { id: leaseId } = useLease();
  return useQuery({
    queryKey: queryKeys.paidMonths(leaseId),
    queryFn: () => ledgerApi.listPaidMonths(leaseId),
  });
}

/** A null `year` lists every year. */
export function useLedgerQuery(year) {
  const { ledgerApi } = useServices();
  const { id: leaseId } = useLease();
  return usePagedQuery({
    queryKey: queryKeys.ledger(leaseId, year),
    fetchPage: (cursor) => ledgerApi.listEntries({ leaseId, year, cursor }),
  });
}

export function usePaymentsQuery() {
  const { paymentsApi } = useServices();
  const { id: leaseId } = useLease();
  return usePagedQuery({
    queryKey: queryKeys.payments(leaseId),
    fetchPage: (cursor) => paymentsApi.listPayments({ leaseId, cursor }),
  });
}

export function usePaymentQuery(paymentId) {
  const { paymentsApi, queryClient } = useServices();
  return useQuery({
    queryKey: queryKeys.payment(paymentId),
    queryFn: () => paymentsApi.getPayment(paymentId),
    enabled: paymentId !== null,
    refetchInterval: (query) => query.state.data?.status === 'pending' && PENDING_POLL_INTERVAL_MS,
    ...seedFromCachedLists(queryClient, { resource: 'payments', id: paymentId }),
  });
}

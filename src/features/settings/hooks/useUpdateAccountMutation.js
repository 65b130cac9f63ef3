import { useMutation, useMutationState } from '@tanstack/react-query';
import { queryKeys } from '../../../config/queryKeys';
import { useServices } from '../../../contexts/ServicesContext';

const MUTATION_KEY = ['updateAccount'];

/** Saves AccountChanges. Calls run one at a time, so the server receives them in order. */
export function useUpdateAccountMutation({ onError } = {}) {
  const { accountApi, queryClient } = useServices();

  function cacheAccount(account) {
    const queryKey = queryKeys.account(account.id);
    queryClient.setQueryData(queryKey, account);
    // A read in flight may predate the change, so it is restarted.
    queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' });
  }

  return useMutation({
    mutationKey: MUTATION_KEY,
    scope: { id: 'account' },
    mutationFn: accountApi.updateAccount,
    onSuccess: cacheAccount,
    onError,
  });
}

/** The AccountChanges that the server has not answered yet, oldest first. */
export function usePendingAccountChanges() {
  return useMutationState({
    filters: { mutationKey: MUTATION_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables,
  });
}

import { useQuery } from '@tanstack/react-query';
import { pick } from 'es-toolkit/object';
import { createContext, use, useLayoutEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { queryKeys } from '../config/queryKeys';
import { listAccountChoices } from '../utils/accountChoices';
import { useServices } from './ServicesContext';

const AccountContext = createContext(null);

export function useAccountQuery() {
  const { accountApi, sessionStore } = useServices();
  const userId = useStore(sessionStore, (state) => state.userId);
  return useQuery({
    queryKey: queryKeys.account(userId),
    queryFn: accountApi.getAccount,
    enabled: userId !== null,
  });
}

function selectLease(account, { leaseId, firstLeaseId }) {
  const leases = account?.leases ?? [];
  const selectedLease = leases.find((lease) => lease.id === leaseId);
  const firstLease = leases.find(({ id, status }) => id === firstLeaseId && status === 'active');
  return selectedLease ?? firstLease ?? leases[0] ?? null;
}

export function AccountProvider({ children }) {
  const { brandingStore, sessionStore } = useServices();
  const leaseId = useStore(sessionStore, (state) => state.leaseId);
  const firstLeaseId = useStore(sessionStore, (state) => state.firstLeaseId);
  const { data: account = null } = useAccountQuery();

  // A layout effect applies the branding before the first signed-in screen is painted.
  useLayoutEffect(() => {
    if (!account) return;
    brandingStore.setState({ branding: pick(account.landlord, ['primaryColor', 'accentColor']) });
    if (listAccountChoices(account).length === 1) sessionStore.setState({ isChoicePending: false });
    if (account.leases.length === 1) sessionStore.setState({ firstLeaseId: account.leases[0].id });
  }, [account, brandingStore, sessionStore]);

  const value = useMemo(
    () => ({ account, lease: selectLease(account, { leaseId, firstLeaseId }) }),
    [account, leaseId, firstLeaseId],
  );
  return <AccountContext value={value}>{children}</AccountContext>;
}

/**
 * Never null on the screens behind sign-in.
 * @returns {import('../services/apiTypes').Account | null}
 */
export function useAccount() {
  return use(AccountContext).account;
}

/**
 * The selected lease. Null for an applicant.
 * @returns {import('../services/apiTypes').LeaseSummary | null}
 */
export function useLease() {
  return use(AccountContext).lease;
}

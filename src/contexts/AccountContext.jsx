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

function selectLease(account, leaseId) {
  const leases = account?.leases ?? [];
  return leases.find((lease) => lease.id === leaseId) ?? leases[0] ?? null;
}

export function AccountProvider({ children }) {
  const { brandingStore, sessionStore } = useServices();
  const leaseId = useStore(sessionStore, (state) => state.leaseId);
  const { data: account = null } = useAccountQuery();

  // A layout effect applies the branding before the first signed-in screen is painted.
  useLayoutEffect(() => {
    if (!account) return;
    brandingStore.setState({ branding: pick(account.landlord, ['primaryColor', 'accentColor']) });
    if (listAccountChoices(account).length > 1) return;

    // The only lease stays open when a second one is added, unless it has ended.
    const activeLease = account.leases.find((lease) => lease.status === 'active');
    sessionStore.setState({ isChoicePending: false, leaseId: activeLease?.id ?? null });
  }, [account, brandingStore, sessionStore]);

  const value = useMemo(
    () => ({ account, lease: selectLease(account, leaseId) }),
    [account, leaseId],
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

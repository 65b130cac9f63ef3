import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '../config/queryKeys';
import { useLease } from '../contexts/AccountContext';
import { useServices } from '../contexts/ServicesContext';
import { useHomeQuery } from './useHomeQuery';

const ZERO_COUNTS = { notifications: 0, directMessages: 0, incidentMessages: 0 };

/** A tenant's counts come with Home. An applicant has no Home, and reads them on their own. */
export function useUnreadCounts() {
  const { notificationsApi } = useServices();
  const homeQuery = useHomeQuery();
  const countsQuery = useQuery({
    queryKey: queryKeys.unreadCounts(),
    queryFn: notificationsApi.getUnreadCounts,
    enabled: useLease() === null,
  });
  return homeQuery.data?.unreadCounts ?? countsQuery.data ?? ZERO_COUNTS;
}

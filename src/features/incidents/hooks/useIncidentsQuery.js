import { queryKeys } from '../../../config/queryKeys';
import { useLease } from '../../../contexts/AccountContext';
import { useServices } from '../../../contexts/ServicesContext';
import { usePagedQuery } from '../../../hooks/usePagedQuery';

/** One list of the open incidents, then the resolved ones. Its cursor is `{ status, cursor }`. */
export function useIncidentsQuery() {
  const { incidentsApi } = useServices();
  const { id: leaseId } = useLease();

  async function fetchPage({ status, cursor }) {
    const { items, nextCursor } = await incidentsApi.listIncidents({ leaseId, status, cursor });
    if (nextCursor) return { items, nextCursor: { status, cursor: nextCursor } };
    if (status === 'resolved') return { items, nextCursor: null };

    const resolvedPage = await fetchPage({ status: 'resolved' });
    return { ...resolvedPage, items: [...items, ...resolvedPage.items] };
  }

  return usePagedQuery({
    queryKey: queryKeys.incidents(leaseId, 'all'),
    fetchPage: (cursor) => fetchPage(cursor ?? { status: 'open' }),
  });
}

import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '../../../config/queryKeys';
import { useLease } from '../../../contexts/AccountContext';
import { useServices } from '../../../contexts/ServicesContext';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { seedFromCachedLists } from '../../../services/queryCache';

/** One list of the open incidents, then the resolved ones. Its cursor is `{ status, cursor }`. */
export function useIncidentsQuery(options) {
  const { incidentsApi } = useServices();
  const { id: leaseId } = useLease();

  async function fetchIncidentPage({ status, cursor }) {
    const { items, nextCursor } = await incidentsApi.listIncidents({ leaseId, status, cursor });
    if (nextCursor) return { items, nextCursor: { status, cursor: nextCursor } };
    if (status === 'resolved') return { items, nextCursor: null };

    const resolvedPage = await fetchIncidentPage({ status: 'resolved' });
    return { ...resolvedPage, items: [...items, ...resolvedPage.items] };
  }

  return usePagedQuery({
    queryKey: queryKeys.incidents(leaseId),
    fetchPage: (cursor) => fetchIncidentPage(cursor ?? { status: 'open' }),
    ...options,
  });
}

export function useIncidentQuery(incidentId) {
  const { incidentsApi, queryClient } = useServices();
  return useQuery({
    queryKey: queryKeys.incident(incidentId),
    queryFn: () => incidentsApi.getIncident(incidentId),
    ...seedFromCachedLists(queryClient, { resource: 'incidents', id: incidentId }),
  });
}

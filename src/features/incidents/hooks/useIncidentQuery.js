import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '../../../config/queryKeys';
import { useServices } from '../../../contexts/ServicesContext';
import { seedFromCachedLists } from '../../../services/queryCache';

export function useIncidentQuery(incidentId) {
  const { incidentsApi, queryClient } = useServices();
  return useQuery({
    queryKey: queryKeys.incident(incidentId),
    queryFn: () => incidentsApi.getIncident(incidentId),
    ...seedFromCachedLists(queryClient, { resource: 'incidents', id: incidentId }),
  });
}

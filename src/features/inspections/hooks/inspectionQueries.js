import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '../../../config/queryKeys';
import { useLease } from '../../../contexts/AccountContext';
import { useServices } from '../../../contexts/ServicesContext';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { buildPreloadOptions, seedFromCachedLists } from '../../../services/queryCache';

/** Caches the inspections among `documents`, which hold only their summaries. */
export function usePreloadedInspections(documents = []) {
  const { inspectionsApi } = useServices();
  const { id: leaseId } = useLease();
  usePagedQuery({
    queryKey: queryKeys.inspections(leaseId),
    fetchPage: (cursor) => inspectionsApi.listInspections({ leaseId, cursor }),
    ...buildPreloadOptions(documents.some((document) => document.inspection)),
  });
}

export function useInspectionQuery(inspectionId) {
  const { inspectionsApi, queryClient } = useServices();
  return useQuery({
    queryKey: queryKeys.inspection(inspectionId),
    queryFn: () => inspectionsApi.getInspection(inspectionId),
    ...seedFromCachedLists(queryClient, { resource: 'inspections', id: inspectionId }),
  });
}

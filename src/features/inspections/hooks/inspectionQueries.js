import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '../../../config/queryKeys';
import { useServices } from '../../../contexts/ServicesContext';

export function useInspectionQuery(inspectionId) {
  const { inspectionsApi } = useServices();
  return useQuery({
    queryKey: queryKeys.inspection(inspectionId),
    queryFn: () => inspectionsApi.getInspection(inspectionId),
  });
}

import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '../../../config/queryKeys';
import { useServices } from '../../../contexts/ServicesContext';

/** `data` is the user's newest application, or null when they have none. */
export function useApplicationQuery() {
  const { applicationApi } = useServices();
  return useQuery({
    queryKey: queryKeys.application(),
    queryFn: applicationApi.findApplication,
  });
}

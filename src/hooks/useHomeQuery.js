import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '../config/queryKeys';
import { useLease } from '../contexts/AccountContext';
import { useServices } from '../contexts/ServicesContext';

export function useHomeQuery() {
  const { homeApi } = useServices();
  const lease = useLease();
  return useQuery({
    queryKey: queryKeys.home(lease?.id),
    queryFn: () => homeApi.getHome(lease.id),
    enabled: lease !== null,
  });
}

import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '../config/queryKeys';
import { useLease } from '../contexts/AccountContext';
import { useServices } from '../contexts/ServicesContext';

export function useHomeQuery() {
  const { homeApi } = useServices();
  const { id: leaseId } = useLease();
  return useQuery({ queryKey: queryKeys.home(leaseId), queryFn: () => homeApi.getHome(leaseId) });
}

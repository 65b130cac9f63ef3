import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '../../../config/queryKeys';
import { useLease } from '../../../contexts/AccountContext';
import { useServices } from '../../../contexts/ServicesContext';
import { usePagedQuery } from '../../../hooks/usePagedQuery';

export function useResidenceQuery() {
  const { residenceApi } = useServices();
  const { id: leaseId } = useLease();
  return useQuery({
    queryKey: queryKeys.residence(leaseId),
    queryFn: () => residenceApi.getResidence(leaseId),
  });
}

/** Lists the announcements from `firstCursor` on, which the residence query leaves out. */
export function useOlderAnnouncementsQuery(firstCursor) {
  const { residenceApi } = useServices();
  const { id: leaseId } = useLease();
  return usePagedQuery({
    queryKey: queryKeys.announcements(leaseId, firstCursor),
    fetchPage: (cursor) => residenceApi.listAnnouncements({ leaseId, cursor }),
    initialPageParam: firstCursor,
  });
}

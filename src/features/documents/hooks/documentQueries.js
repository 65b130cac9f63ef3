import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '../../../config/queryKeys';
import { useLease } from '../../../contexts/AccountContext';
import { useServices } from '../../../contexts/ServicesContext';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { seedFromCachedLists } from '../../../services/queryCache';

export function useDocumentsQuery(options) {
  const { documentsApi } = useServices();
  const leaseId = useLease()?.id ?? null;
  return usePagedQuery({
    queryKey: queryKeys.documents(leaseId),
    fetchPage: (cursor) => documentsApi.listDocuments({ leaseId, cursor }),
    ...options,
  });
}

export function useDocumentQuery(documentId) {
  const { documentsApi, queryClient } = useServices();
  return useQuery({
    queryKey: queryKeys.document(documentId),
    queryFn: () => documentsApi.getDocument(documentId),
    ...seedFromCachedLists(queryClient, { resource: 'documents', id: documentId }),
  });
}

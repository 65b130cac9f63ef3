import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '../config/queryKeys';
import { useServices } from '../contexts/ServicesContext';

/** Reads `{ fileKey, isKeptOffline }` as `{ base64, sha256 }`. A file key's content never changes. */
export function useFileContentQuery(file) {
  const { fileLibrary } = useServices();
  return useQuery({
    queryKey: queryKeys.fileContent(file.fileKey),
    queryFn: () => fileLibrary.readContent(file),
    staleTime: Infinity,
    gcTime: 0,
  });
}

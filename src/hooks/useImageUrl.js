import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { queryKeys } from '../config/queryKeys';
import { useServices } from '../contexts/ServicesContext';
import { useIsOffline } from './useIsOffline';

const URL_FIELDS = { thumbnail: 'thumbnailUrl', original: 'url' };

/**
 * The signed URL of a stored image. An expired URL still finds a cached image, so a new one is
 * requested only after `reportFailure`. `url` is undefined during that request and if it fails too.
 */
export function useImageUrl(file, variant) {
  const { filesApi } = useServices();
  const isOffline = useIsOffline();
  const [failedUrls, setFailedUrls] = useState([]);
  const [wasOffline, setWasOffline] = useState(isOffline);

  if (wasOffline !== isOffline) {
    setWasOffline(isOffline);
    if (!isOffline) setFailedUrls([]);
  }

  const embeddedUrl = file[URL_FIELDS[variant]];
  const renewalQuery = useQuery({
    queryKey: queryKeys.fileUrl(file.fileKey),
    queryFn: () => filesApi.getFile(file.fileKey),
    enabled: failedUrls.includes(embeddedUrl) && !isOffline,
    gcTime: 0,
  });
  const renewedUrl = renewalQuery.data?.[URL_FIELDS[variant]];
  const url = [embeddedUrl, renewedUrl].find((candidate) => !failedUrls.includes(candidate));

  return {
    url,
    hasFailed: !url && !renewalQuery.isFetching,
    reportFailure: () => setFailedUrls((urls) => [...urls, url]),
  };
}

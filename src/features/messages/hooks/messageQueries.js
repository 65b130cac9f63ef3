import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { queryKeys } from '../../../config/queryKeys';
import { useServices } from '../../../contexts/ServicesContext';
import { appendOlderPage, mergeNewestPage } from '../messageHistory';

export function useNewestMessagesQuery(thread) {
  const { messagesApi } = useServices();
  return useQuery({
    queryKey: queryKeys.messages(thread.id),
    queryFn: () => messagesApi.listMessages({ thread }),
  });
}

/**
 * Extends `newestPage` with older pages. They stay out of the query cache, because an infinite
 * query would fetch every loaded page again each time a message arrives.
 */
export function useMessageHistory(thread, newestPage) {
  const { messagesApi } = useServices();
  const [history, setHistory] = useState(newestPage);
  const [mergedPage, setMergedPage] = useState(newestPage);

  if (newestPage !== mergedPage) {
    setMergedPage(newestPage);
    setHistory(mergeNewestPage(history, newestPage));
  }

  const olderPageMutation = useMutation({
    mutationFn: (cursor) => messagesApi.listMessages({ thread, cursor }),
    onSuccess: (page, cursor) =>
      setHistory((currentHistory) => appendOlderPage(currentHistory, { page, cursor })),
  });

  function loadOlderPage() {
    if (history.nextCursor && !olderPageMutation.isPending) {
      olderPageMutation.mutate(history.nextCursor);
    }
  }

  return { history, loadOlderPage, olderPageError: olderPageMutation.error };
}

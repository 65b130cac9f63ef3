import { queryKeys } from '../../../config/queryKeys';
import { useServices } from '../../../contexts/ServicesContext';
import { refetchAfterEvent } from '../../../services/queryCache';

function prependMessage(page, message) {
  if (!page || page.items.some(({ id }) => id === message.id)) return page;
  return { ...page, items: [message, ...page.items] };
}

/** Returns the function that sends `{ clientId, text, attachmentKeys }` and caches the result. */
export function useMessageSender(thread) {
  const { messagesApi, queryClient } = useServices();

  return async function sendMessage(fields) {
    const message = await messagesApi.sendMessage({ thread, ...fields });
    // The refetch can fail, and a sent message must not depend on it to appear.
    queryClient.setQueryData(queryKeys.messages(thread.id), (page) =>
      prependMessage(page, message),
    );
    refetchAfterEvent(queryClient, 'message.created');
    return message;
  };
}

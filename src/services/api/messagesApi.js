/** @import { Message } from '../apiTypes' */

/** @param {{ type: Message['threadType'], id: Message['threadId'] }} thread */
function getMessagesPath({ type, id }) {
  return type === 'direct' ? '/messages' : `/incidents/${encodeURIComponent(id)}/messages`;
}

export function createMessagesApi(httpClient) {
  return {
    /** @returns {Promise<{ items: Message[], nextCursor: string | null }>} */
    listMessages: ({ thread, cursor }) =>
      httpClient.get(getMessagesPath(thread), { params: { cursor } }),

    /**
     * `clientId` is also the idempotency key, so a repeat returns the message already stored.
     * @returns {Promise<Message>}
     */
    sendMessage: ({ thread, clientId, text, attachmentKeys }) =>
      httpClient.post(
        getMessagesPath(thread),
        { clientId, text, attachmentKeys },
        { idempotencyKey: clientId },
      ),

    markThreadRead: ({ thread, lastMessageId }) =>
      httpClient.post(`${getMessagesPath(thread)}/read`, { lastMessageId }),
  };
}

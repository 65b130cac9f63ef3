import { difference } from 'es-toolkit/array';

/**
 * Returns the `attachmentKeys` that no recent message of `thread` carries. The message `clientId`
 * is ignored, so that its retry has the same body.
 */
export async function listUnsentAttachmentKeys(messagesApi, { thread, clientId, attachmentKeys }) {
  const { items } = await messagesApi.listMessages({ thread });
  const otherMessages = items.filter((message) => message.clientId !== clientId);
  const sentKeys = otherMessages.flatMap((message) => message.attachmentKeys);
  return difference(attachmentKeys, sentKeys);
}

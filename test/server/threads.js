import { recordPayment } from './backOffice';

export function sendLandlordMessage({ admin, userId }, text, attachmentKeys) {
  return admin.post(`/admin/users/${userId}/messages`, { text, attachmentKeys });
}

/** Sends "Message 1" to "Message <messageCount>". */
export async function sendNumberedMessages(user, messageCount) {
  for (let messageNumber = 1; messageNumber <= messageCount; messageNumber += 1) {
    await sendLandlordMessage(user, `Message ${messageNumber}`);
  }
}

/** Returns the direct conversation's texts, oldest first. */
export async function listStoredTexts({ admin, userId }) {
  const { items } = await admin.get(`/admin/users/${userId}/messages`);
  return items.map((message) => message.text).reverse();
}

/** Returns the `{ name, contentType, content }` of a PDF that the server renders as a receipt. */
export async function createPdfFile(tenant, name) {
  const { receipt } = await recordPayment(tenant, { amountCents: 100 });
  const { url, contentType } = await tenant.admin.get(`/admin/files/${receipt.fileKey}/url`);
  const response = await fetch(url);
  return { name, contentType, content: Buffer.from(await response.arrayBuffer()) };
}

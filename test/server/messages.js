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

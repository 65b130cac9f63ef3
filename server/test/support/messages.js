import { createRecord, getBody, listItems } from './client.js';

function createThreadClient(api, path) {
  return {
    sendMessage: (fields) => createRecord(api, path, { text: 'Hello', ...fields }),
    listMessages: () => listItems(api, path),
    markRead: (message) =>
      api.post(`${path}/read`).send({ lastMessageId: message?.id }).expect(204),
  };
}

/** Returns a client for each side of the user's direct conversation. */
export function openDirectThread({ api, landlord, userId }) {
  return {
    user: createThreadClient(api, '/messages'),
    landlord: createThreadClient(landlord.api, `/admin/users/${userId}/messages`),
  };
}

export function openIncidentThread({ api, landlord }, incident) {
  return {
    user: createThreadClient(api, `/incidents/${incident.id}/messages`),
    landlord: createThreadClient(landlord.api, `/admin/incidents/${incident.id}/messages`),
  };
}

export async function getDirectUnreadCount({ api }) {
  const { directMessages } = await getBody(api, '/unread-counts');
  return directMessages;
}

import { randomUUID } from 'node:crypto';
import { notifyUsers } from '../../src/modules/notifications/notifications.service.js';
import { updateAccount } from './accounts.js';
import { createRecord, listItems } from './client.js';
import { server } from './testServer.js';

/** Creates a notification without its target record. The default is a reply in the conversation. */
export function notifyUser(user, fields) {
  return notifyUsers(server.dependencies.db, {
    userIds: [user.userId],
    kind: 'reply',
    targetType: 'conversation',
    targetId: randomUUID(),
    details: {},
    createdAt: server.clock.getCurrentTime(),
    ...fields,
  });
}

export function notifyOfDocument(user, title) {
  const details = { event: 'to_sign', title };
  return notifyUser(user, { kind: 'document', targetType: 'document', details });
}

export function listNotifications(user) {
  return listItems(user.api, '/notifications');
}

export async function listNotificationDetails(user) {
  const notifications = await listNotifications(user);
  return notifications.map((notification) => notification.details);
}

export async function markAllNotificationsRead(user) {
  await user.api.post('/notifications/read').expect(200);
}

export async function disableKind(user, kind) {
  await updateAccount(user, { notificationPreferences: { [kind]: false } });
}

export function registerDevice(user, token = randomUUID()) {
  return createRecord(user.api, '/devices', { token, platform: 'ios' });
}

import { publishEvent } from '../../realtime/events.js';
import {
  deleteTargetNotifications,
  insertNotifications,
  markTargetNotificationsRead,
} from './notifications.repository.js';

/** @param {{ userIds, leaseId?, kind, targetType, targetId, details, createdAt }} parameters */
export async function notifyUsers(transaction, parameters) {
  const notifications = await insertNotifications(transaction, parameters);
  const userIds = notifications.map((notification) => notification.userId);
  await publishEvent(transaction, { userIds, type: 'notification.created' });
}

/** Marks the user's notifications about a record as read, once they have dealt with the record. */
export async function acknowledgeTarget(transaction, { userId, targetId, readAt }) {
  await markTargetNotificationsRead(transaction, { userId, targetId, readAt });
}

/** Removes every notification about a record that is being deleted. */
export async function withdrawNotifications(transaction, { targetId }) {
  await deleteTargetNotifications(transaction, { targetId });
}

import { publishEvent } from '../../realtime/events.js';

/**
 * A thread as one caller may access it.
 *
 * @typedef {object} Thread
 * @property {'incident' | 'direct'} type
 * @property {string} id The incident's id, or the user's id for a direct conversation.
 * @property {string} [leaseId]
 * @property {string[]} userIds The users who receive its events and notifications.
 * @property {Date | number} visibleUntil The caller reads earlier messages only. May be Infinity.
 * @property {boolean} canReply
 * @property {{ targetType: string, details: object }} notification
 */

/** @returns {Thread} */
export function buildDirectThread(userId) {
  return {
    type: 'direct',
    id: userId,
    userIds: [userId],
    visibleUntil: Infinity,
    canReply: true,
    notification: { targetType: 'conversation', details: {} },
  };
}

export function publishThreadEvent(transaction, { thread, type }) {
  return publishEvent(transaction, {
    userIds: thread.userIds,
    type,
    data: { threadType: thread.type, threadId: thread.id },
  });
}

import { publishEvent } from '../../realtime/events.js';
import { selectTenantIds } from '../leases/leases.repository.js';

/**
 * A thread as one caller may access it.
 *
 * @typedef {object} Thread
 * @property {'incident' | 'direct'} type
 * @property {string} id The incident's id, or the user's id for a direct conversation.
 * @property {string} [leaseId]
 * @property {Date | number} visibleUntil The caller reads earlier messages only. May be Infinity.
 * @property {boolean} canReply
 * @property {{ targetType: string, details: object }} notification
 */

/** @returns {Thread} */
export function buildDirectThread(userId) {
  return {
    type: 'direct',
    id: userId,
    visibleUntil: Infinity,
    canReply: true,
    notification: { targetType: 'conversation', details: {} },
  };
}

/** Returns the users who receive the events and notifications of `thread`. */
export async function listRecipientIds(db, thread) {
  if (thread.type === 'direct') return [thread.id];
  return selectTenantIds(db, { leaseId: thread.leaseId });
}

export function publishThreadEvent(transaction, { thread, userIds, type }) {
  return publishEvent(transaction, {
    userIds,
    type,
    data: { threadType: thread.type, threadId: thread.id },
  });
}

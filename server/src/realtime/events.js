import { executeStatement, sql } from '../db/queries.js';

export const EVENT_CHANNEL = 'realtime_events';
export const SESSION_ENDED_EVENT = 'session.ended';

// One NOTIFY per recipient keeps each payload under PostgreSQL's limit of 8000 bytes.
function publishFrame(db, recipientIds, frame) {
  return executeStatement(
    db,
    sql`
      SELECT pg_notify(
        ${EVENT_CHANNEL},
        json_build_object('recipientId', recipient_id, 'frame', ${frame}::json)::text
      )
      FROM unnest(${recipientIds}::uuid[]) AS recipient_id`,
  );
}

/**
 * Sends an event to the users' sockets on every replica once `transaction` commits.
 * `data` holds ids only: clients refetch the records, so that access rules apply in one place.
 */
export function publishEvent(transaction, { userIds, type, data = {} }) {
  return publishFrame(transaction, userIds, { type, data });
}

export function publishSessionEvent(transaction, { sessionIds, type, data = {} }) {
  return publishFrame(transaction, sessionIds, { type, data });
}

import { executeStatement, queryRow, queryRows, sql } from '../../db/queries.js';
import { paginateNewestFirst } from '../../http/pagination.js';
import { buildLandlordUnreadCount } from './readReceipts.repository.js';

const MESSAGE_COLUMNS = sql`
  messages.id, messages.thread_type, messages.thread_id, messages.sender_role, messages.text,
  messages.client_id, format_iso_time(messages.read_at) AS read_at,
  format_iso_time(messages.created_at) AS created_at,
  CASE messages.sender_role
    WHEN 'landlord' THEN messages.landlord_id ELSE messages.sender_user_id
  END AS sender_id,
  CASE messages.sender_role
    WHEN 'landlord' THEN (SELECT name FROM landlords WHERE id = messages.landlord_id)
    ELSE (SELECT full_name FROM users WHERE id = messages.sender_user_id)
  END AS sender_name,
  ARRAY(
    SELECT summary FROM message_attachments JOIN file_summaries USING (file_key)
    WHERE message_id = messages.id ORDER BY position
  ) AS attachments`;

/**
 * Serializes the writes to a thread. Sequence numbers then follow commit order, so a read cursor
 * never passes a message that is not yet visible.
 */
export function lockThread(transaction, { threadId }) {
  return executeStatement(
    transaction,
    sql`SELECT pg_advisory_xact_lock(hashtextextended('threads:' || ${threadId}, 0))`,
  );
}

export function findMessage(db, { messageId }) {
  return queryRow(db, sql`SELECT ${MESSAGE_COLUMNS} FROM messages WHERE id = ${messageId}`);
}

export function selectMessages(db, { thread, ...page }) {
  return queryRows(
    db,
    sql`
      SELECT ${MESSAGE_COLUMNS}, sequence_number AS cursor FROM messages
      WHERE thread_id = ${thread.id} AND created_at < ${thread.visibleUntil}
      ${paginateNewestFirst(sql`sequence_number`, page)}`,
  );
}

/** Returns the last message of each direct conversation, with `fullName` and `unreadCount`. */
export function selectLastDirectMessages(db, { landlordId, ...page }) {
  return queryRows(
    db,
    sql`
      SELECT ${MESSAGE_COLUMNS}, last_sequence_number AS cursor,
        (SELECT full_name FROM users WHERE id = user_id) AS full_name,
        ${buildLandlordUnreadCount(sql`user_id`)} AS unread_count
      FROM conversations
      CROSS JOIN LATERAL (
        SELECT * FROM messages WHERE thread_id = user_id ORDER BY sequence_number DESC LIMIT 1
      ) AS messages
      WHERE conversations.landlord_id = ${landlordId}
      ${paginateNewestFirst(sql`last_sequence_number`, page)}`,
  );
}

export function insertMessage(db, { thread, sender, text, clientId, createdAt }) {
  const incidentId = thread.type === 'incident' ? thread.id : null;
  const directUserId = thread.type === 'direct' ? thread.id : null;
  return queryRow(
    db,
    sql`
      INSERT INTO messages (
        landlord_id, incident_id, direct_user_id, sender_user_id, sender_role, text, client_id,
        created_at
      )
      VALUES (
        ${sender.landlordId}, ${incidentId}, ${directUserId}, ${sender.userId},
        ${sender.userId ? sender.role : 'landlord'}, ${text}, ${clientId}, ${createdAt}
      )
      RETURNING id`,
  );
}

export function insertMessageAttachments(db, { messageId, fileKeys }) {
  return executeStatement(
    db,
    sql`
      INSERT INTO message_attachments (message_id, file_key, position)
      SELECT ${messageId}, * FROM unnest(${fileKeys}::uuid[]) WITH ORDINALITY`,
  );
}

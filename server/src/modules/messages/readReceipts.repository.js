import { queryRow, sql } from '../../db/queries.js';

/** The landlord is a single reader, so `read_at` gives its count. Users have read cursors. */
export function buildLandlordUnreadCount(threadIdColumn) {
  return sql`(
    SELECT count(*) FROM messages
    WHERE thread_id = ${threadIdColumn} AND read_at IS NULL AND sender_role <> 'landlord'
  )`;
}

export function findMessagePosition(db, { thread, messageId }) {
  return queryRow(
    db,
    sql`
      SELECT thread_id, sequence_number FROM messages
      WHERE id = ${messageId} AND thread_id = ${thread.id} AND created_at < ${thread.visibleUntil}`,
  );
}

/** Returns whether the cursor moved. It never moves backward. */
export async function advanceReadCursor(db, { userId, threadId, sequenceNumber }) {
  const movedCursor = await queryRow(
    db,
    sql`
      INSERT INTO read_cursors (user_id, thread_id, sequence_number)
      VALUES (${userId}, ${threadId}, ${sequenceNumber})
      ON CONFLICT (user_id, thread_id) DO UPDATE SET sequence_number = excluded.sequence_number
      WHERE read_cursors.sequence_number < excluded.sequence_number
      RETURNING sequence_number`,
  );
  return movedCursor !== null;
}

/** Sets `read_at` on one side's messages up to `sequenceNumber`. Returns whether any changed. */
export async function markMessagesRead(db, { threadId, sequenceNumber, isSentByLandlord, readAt }) {
  const { hasChanged } = await queryRow(
    db,
    sql`
      WITH updated_messages AS (
        UPDATE messages SET read_at = ${readAt}
        WHERE thread_id = ${threadId} AND sequence_number <= ${sequenceNumber} AND read_at IS NULL
          AND (sender_role = 'landlord') = ${isSentByLandlord}
        RETURNING id
      )
      SELECT EXISTS (SELECT FROM updated_messages) AS has_changed`,
  );
  return hasChanged;
}

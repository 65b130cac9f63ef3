import { queryRow, queryRows, sql } from '../../db/queries.js';
import { buildLandlordToday } from '../landlords/landlords.repository.js';

/** Returns null once the session has ended or no longer reaches `userId`. */
export function findSessionUser(db, { sessionId, userId, currentTime }) {
  return queryRow(
    db,
    sql`
      SELECT users.id AS user_id, users.email FROM session_tokens
      JOIN sessions ON sessions.id = session_tokens.session_id
      JOIN users ON users.id = session_tokens.user_id AND users.email = sessions.email
      WHERE sessions.id = ${sessionId} AND users.id = ${userId}
        AND sessions.expires_at > ${currentTime}`,
  );
}

/**
 * The files of the records that the user can read, oldest first, with the `kind` of each record.
 * Unattached uploads are left out, because the row of an interrupted one has no content.
 */
export function selectReadableFiles(db, { userId }) {
  const isListedIn = (view) => sql`key IN (SELECT file_key FROM ${view} WHERE user_id = ${userId})`;
  return queryRows(
    db,
    sql`
      SELECT key AS file_key, files.name, content_type, byte_count,
        ${buildLandlordToday(sql`files.created_at`)} AS date,
        CASE
          WHEN ${isListedIn(sql`receipt_file_access`)} THEN 'receipt'
          WHEN ${isListedIn(sql`document_file_access`)} THEN 'document'
          WHEN ${isListedIn(sql`inspection_file_access`)} THEN 'inspection'
          WHEN ${isListedIn(sql`addendum_file_access`)} THEN 'inspection'
          WHEN ${isListedIn(sql`incident_file_access`)} THEN 'incident'
          WHEN ${isListedIn(sql`message_file_access`)} THEN 'message'
          ELSE 'other'
        END AS kind
      FROM files
      JOIN landlords ON landlords.id = files.landlord_id
      WHERE is_attached AND ${isListedIn(sql`file_access`)}
      ORDER BY files.created_at, key`,
  );
}

import { executeStatement, queryColumn, queryRow, sql } from '../../db/queries.js';

/** Sorted, so that the deletions of two co-tenants lock their leases in the same order. */
export function selectUserLeaseIds(db, { userId }) {
  return queryColumn(
    db,
    sql`SELECT lease_id FROM lease_access WHERE user_id = ${userId} ORDER BY lease_id`,
  );
}

/** Unlike `lockUser`, it also blocks each new row that refers to the user, such as an upload. */
export function lockUserForDeletion(transaction, { userId }) {
  return queryRow(transaction, sql`SELECT email FROM users WHERE id = ${userId} FOR UPDATE`);
}

/** The user's uploads, and the files of every record that the user can read. */
export function selectUserFileKeys(db, { userId }) {
  return queryColumn(db, sql`SELECT DISTINCT file_key FROM file_access WHERE user_id = ${userId}`);
}

export async function detachUploadsFromThreads(db, { userId }) {
  const uploadKeys = sql`SELECT key FROM files WHERE uploader_user_id = ${userId}`;
  await executeStatement(db, sql`DELETE FROM incident_photos WHERE file_key IN (${uploadKeys})`);
  await executeStatement(
    db,
    sql`DELETE FROM message_attachments WHERE file_key IN (${uploadKeys})`,
  );
}

export function clearVisitDetails(db, { userId }) {
  return executeStatement(
    db,
    sql`UPDATE incidents SET is_entry_allowed = NULL, availability = NULL WHERE user_id = ${userId}`,
  );
}

/** A document that awaits another signer still needs the address for its certificate. */
export function clearSignerEmail(db, { userId }) {
  return executeStatement(
    db,
    sql`
      UPDATE signatures SET email = NULL FROM documents
      WHERE user_id = ${userId} AND documents.id = document_id AND documents.status = 'signed'`,
  );
}

/** The foreign keys delete the user's own records, and clear the user's id in shared ones. */
export function deleteUser(db, { userId }) {
  return executeStatement(db, sql`DELETE FROM users WHERE id = ${userId}`);
}

export function deleteProfileActivities(db, { landlordId, userId }) {
  return executeStatement(
    db,
    sql`DELETE FROM activities WHERE landlord_id = ${landlordId} AND subject_id = ${userId}`,
  );
}

/** A result stored for the landlord or a co-tenant holds the user's id wherever it has their data. */
export function deleteUserIdempotencyKeys(db, { landlordId, userId }) {
  return executeStatement(
    db,
    sql`
      DELETE FROM idempotency_keys
      WHERE caller_id = ${userId} OR (
        caller_id = ANY(
          ARRAY(SELECT id FROM users WHERE landlord_id = ${landlordId}) || ${landlordId}::uuid
        )
        AND strpos(result::text, ${userId}) > 0
      )`,
  );
}

import { executeStatement, queryColumn, queryRows, sql } from '../../db/queries.js';

export function selectSignatures(db, { documentId }) {
  return queryRows(
    db,
    sql`
      SELECT full_name, email, image_key, remarks, signed_at FROM signatures
      WHERE document_id = ${documentId}
      ORDER BY signed_at`,
  );
}

export function insertSignature(db, { documentId, userId, imageKey, docHash, remarks, signedAt }) {
  return executeStatement(
    db,
    sql`
      INSERT INTO signatures (
        document_id, user_id, full_name, email, image_key, doc_hash, remarks, signed_at
      )
      SELECT ${documentId}, id, full_name, email, ${imageKey}, ${docHash}, ${remarks}, ${signedAt}
      FROM users WHERE id = ${userId}`,
  );
}

export function selectAwaitedSignerIds(db, { documentId }) {
  return queryColumn(
    db,
    sql`SELECT user_id FROM awaited_signers WHERE document_id = ${documentId}`,
  );
}

export function insertAwaitedSigners(db, { documentId, userIds }) {
  return executeStatement(
    db,
    sql`
      INSERT INTO awaited_signers (document_id, user_id)
      SELECT ${documentId}, unnest(${userIds}::uuid[])
      ON CONFLICT DO NOTHING`,
  );
}

export function deleteAwaitedSigner(db, { documentId, userId }) {
  return executeStatement(
    db,
    sql`DELETE FROM awaited_signers WHERE document_id = ${documentId} AND user_id = ${userId}`,
  );
}

import { executeStatement, queryRow, queryRows, sql } from '../../db/queries.js';

const STORED_COLUMNS = sql`
  id, landlord_id, owner_user_id, personal_user_id, lease_id, application_id, type, title, status,
  file_key, signed_file_key, requested_note, rejection_note, expiry_date, published_at,
  submitted_at, rejected_at, signed_at, updated_at,
  (SELECT id FROM inspections WHERE document_id = documents.id) AS inspection_id`;

export function lockDocumentRow(transaction, { landlordId, documentId }) {
  return queryRow(
    transaction,
    sql`
      SELECT ${STORED_COLUMNS} FROM documents
      WHERE id = ${documentId} AND landlord_id = ${landlordId}
      FOR NO KEY UPDATE`,
  );
}

/** With `leaseId`, only the documents that the tenants of that lease share. */
export function lockDocumentsAwaitingSigner(transaction, { userId, leaseId }) {
  return queryRows(
    transaction,
    sql`
      SELECT ${STORED_COLUMNS} FROM documents
      WHERE id IN (SELECT document_id FROM awaited_signers WHERE user_id = ${userId})
        AND (${leaseId}::uuid IS NULL OR (lease_id = ${leaseId} AND personal_user_id IS NULL))
        AND status = 'to_sign'
      ORDER BY sequence_number
      FOR NO KEY UPDATE`,
  );
}

export function insertDocument(db, document) {
  return queryRow(
    db,
    sql`
      INSERT INTO documents (
        landlord_id, owner_user_id, personal_user_id, lease_id, application_id, type, title,
        status, file_key, requested_note, expiry_date, renewed_document_id, created_at,
        published_at, updated_at
      )
      VALUES (
        ${document.landlordId}, ${document.ownerUserId}, ${document.personalUserId},
        ${document.leaseId}, ${document.applicationId}, ${document.type}, ${document.title},
        ${document.status}, ${document.fileKey}, ${document.requestedNote},
        ${document.expiryDate}, ${document.renewedDocumentId}, ${document.createdAt},
        ${document.createdAt}, ${document.createdAt}
      )
      RETURNING ${STORED_COLUMNS}`,
  );
}

export function saveDocument(db, document) {
  return executeStatement(
    db,
    sql`
      UPDATE documents
      SET application_id = ${document.applicationId}, title = ${document.title},
        status = ${document.status}, file_key = ${document.fileKey},
        signed_file_key = ${document.signedFileKey}, requested_note = ${document.requestedNote},
        rejection_note = ${document.rejectionNote}, published_at = ${document.publishedAt},
        submitted_at = ${document.submittedAt}, rejected_at = ${document.rejectedAt},
        signed_at = ${document.signedAt}, expiry_date = ${document.expiryDate},
        updated_at = ${document.updatedAt}
      WHERE id = ${document.id}`,
  );
}

export function deleteDocumentRow(db, { documentId }) {
  return executeStatement(db, sql`DELETE FROM documents WHERE id = ${documentId}`);
}

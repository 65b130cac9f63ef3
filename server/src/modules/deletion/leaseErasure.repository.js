import { executeStatement, queryColumn, queryRows, sql } from '../../db/queries.js';

/** The files of the lease's documents, signatures, inspections and receipts. */
export function selectLeaseFileKeys(db, { leaseId }) {
  return queryColumn(
    db,
    sql`
      SELECT file_key FROM documents WHERE lease_id = ${leaseId}
      UNION
      SELECT signed_file_key FROM documents WHERE lease_id = ${leaseId}
      UNION
      SELECT image_key FROM signatures JOIN documents ON documents.id = document_id
      WHERE lease_id = ${leaseId}
      UNION
      SELECT file_key FROM inspection_photos JOIN inspections ON inspections.id = inspection_id
      WHERE lease_id = ${leaseId}
      UNION
      SELECT file_key FROM receipts JOIN payments ON payments.id = payment_id
      WHERE payments.lease_id = ${leaseId}`,
  );
}

/** Deletes the lease's documents that no user can read, with their signatures and inspections. */
export function deleteUnreadableDocuments(db, { leaseId }) {
  return queryRows(
    db,
    sql`
      DELETE FROM documents
      WHERE lease_id = ${leaseId}
        AND NOT EXISTS (SELECT FROM document_access WHERE document_id = documents.id)
      RETURNING id, (SELECT id FROM inspections WHERE document_id = documents.id) AS inspection_id`,
  );
}

export function deleteDraftInspectionsOfVacantLease(db, { leaseId }) {
  return executeStatement(
    db,
    sql`
      DELETE FROM inspections
      WHERE lease_id = ${leaseId} AND document_id IS NULL AND NOT EXISTS (
        SELECT FROM lease_tenants WHERE lease_id = ${leaseId} AND removed_at IS NULL
      )`,
  );
}

export function deleteUnreadableReceipts(db, { leaseId }) {
  return executeStatement(
    db,
    sql`
      DELETE FROM receipts USING payments
      WHERE payments.id = payment_id AND payments.lease_id = ${leaseId}
        AND NOT EXISTS (SELECT FROM receipt_file_access WHERE file_key = receipts.file_key)`,
  );
}

import { createBatchedQuery, createBatchedRowQuery } from '../../db/batchedQuery.js';
import { filterBy, queryColumn, queryRow, queryRows, sql } from '../../db/queries.js';
import { PAGE_PARAMETER_TYPES, paginateNewestFirst } from '../../http/pagination.js';
import { buildExpiryStatus } from './documentExpiry.js';

// Added to the sequence number of a pending document, so that one cursor sorts those first.
const PENDING_CURSOR_OFFSET = 10 ** 14;

/** The files and signers of a `documents` row. `presentDocumentFiles` completes them. */
export const SIGNING_COLUMNS = sql`
  documents.file_key, documents.signed_file_key,
  (SELECT summary FROM file_summaries WHERE file_key = documents.file_key) AS file,
  (SELECT sha256 FROM files WHERE key = documents.file_key) AS file_hash,
  (SELECT summary FROM file_summaries WHERE file_key = documents.signed_file_key) AS signed_file,
  ARRAY(
    SELECT json_build_object(
      'id', id, 'documentId', document_id, 'userId', user_id, 'fullName', full_name,
      'imageKey', image_key, 'docHash', doc_hash, 'remarks', remarks, 'signedAt', signed_at
    )
    FROM signatures WHERE document_id = documents.id ORDER BY signed_at
  ) AS signatures,
  ARRAY(
    SELECT json_build_object('userId', user_id, 'fullName', full_name)
    FROM awaited_signers JOIN users ON users.id = user_id
    WHERE document_id = documents.id ORDER BY users.sequence_number
  ) AS awaited_signers`;

/** The status of a `documents` row as one user sees it. */
export function buildUserStatus(userId) {
  const isUserRow = sql`document_id = documents.id AND user_id = ${userId}`;
  return sql`
    CASE
      WHEN documents.status <> 'to_sign' THEN documents.status
      WHEN EXISTS (SELECT FROM awaited_signers WHERE ${isUserRow}) THEN 'to_sign'
      WHEN EXISTS (SELECT FROM signatures WHERE ${isUserRow}) THEN 'signed'
      ELSE 'available'
    END`;
}

/** For a shared `documents` row, the removal of `userId` from its lease. NULL for a current tenant. */
export function buildRemovalJson(userId) {
  return sql`(
    SELECT json_build_object(
      'userId', user_id, 'removedAt', visible_until,
      'wasSigned', documents.signed_at < visible_until,
      'dwelling', json_build_object('residenceName', residences.name, 'unitLabel', unit_label)
    )
    FROM lease_access JOIN residences ON residences.id = residence_id
    WHERE user_id = ${userId} AND lease_id = documents.lease_id AND visible_until < 'infinity'
      AND documents.personal_user_id IS NULL
  )`;
}

export function buildIsReadableCondition(userId) {
  return sql`documents.id IN (SELECT document_id FROM document_access WHERE user_id = ${userId})`;
}

function buildIsPendingCondition(userId) {
  return sql`documents.id IN (SELECT document_id FROM pending_documents WHERE user_id = ${userId})`;
}

const COMMON_COLUMNS = sql`
  id, landlord_id, owner_user_id, lease_id, application_id, type, title, created_at, published_at,
  submitted_at, rejected_at, signed_at, updated_at, expiry_date, renewed_document_id,
  ${SIGNING_COLUMNS}, personal_user_id IS NOT NULL AS is_personal,
  coalesce(rejection_note, requested_note) AS requested_note,
  application_id IS NOT NULL
    AND (SELECT status = 'declined' FROM applications WHERE id = documents.application_id)
    AS is_application_declined,
  (
    SELECT json_build_object(
      'id', id, 'kind', kind, 'date', date, 'roomCount', jsonb_array_length(rooms)
    )
    FROM inspections WHERE document_id = documents.id
  ) AS inspection`;

function buildLandlordColumns(currentTime) {
  return sql`
    ${COMMON_COLUMNS}, status, false AS needs_action,
    ${buildExpiryStatus(currentTime)} AS expiry_status`;
}

function buildUserColumns(userId, currentTime) {
  return sql`
    ${COMMON_COLUMNS}, ${buildUserStatus(userId)} AS status,
    ${buildIsPendingCondition(userId)} AS needs_action, ${buildRemovalJson(userId)} AS removal,
    ${buildExpiryStatus(currentTime)} AS expiry_status`;
}

export function findDocument(db, { landlordId, documentId, currentTime }) {
  return queryRow(
    db,
    sql`
      SELECT ${buildLandlordColumns(currentTime)} FROM documents
      WHERE id = ${documentId} AND landlord_id = ${landlordId}`,
  );
}

export function selectDocuments(
  db,
  { landlordId, ownerUserId, leaseId, status, currentTime, ...page },
) {
  return queryRows(
    db,
    sql`
      SELECT ${buildLandlordColumns(currentTime)}, sequence_number AS cursor FROM documents
      WHERE landlord_id = ${landlordId} ${filterBy(sql`owner_user_id`, ownerUserId)}
        ${filterBy(sql`lease_id`, leaseId)} ${filterBy(sql`status`, status)}
      ${paginateNewestFirst(sql`sequence_number`, page)}`,
  );
}

export const findUserDocument = createBatchedRowQuery(
  { userId: 'uuid', documentId: 'uuid', currentTime: 'timestamptz' },
  ({ userId, documentId, currentTime }) => sql`
    SELECT ${buildUserColumns(userId, currentTime)} FROM documents
    WHERE id = ${documentId} AND ${buildIsReadableCondition(userId)}`,
);

export const selectUserDocuments = createBatchedQuery(
  { userId: 'uuid', leaseId: 'uuid', currentTime: 'timestamptz', ...PAGE_PARAMETER_TYPES },
  ({ userId, leaseId, currentTime, ...page }) => sql`
    SELECT ${buildUserColumns(userId, currentTime)}, sort_key.cursor
    FROM documents, LATERAL (
      SELECT sequence_number + CASE
        WHEN ${buildIsPendingCondition(userId)} THEN ${PENDING_CURSOR_OFFSET}::bigint ELSE 0
      END AS cursor
      -- OFFSET 0 stops the planner from repeating the subquery at each use of cursor.
      OFFSET 0
    ) AS sort_key
    WHERE ${buildIsReadableCondition(userId)}
      AND (personal_user_id IS NOT NULL OR lease_id = ${leaseId})
    ${paginateNewestFirst(sql`sort_key.cursor`, page)}`,
);

/** Removed tenants are left out, because they read no later change. */
export function selectReaderIds(db, { documentId }) {
  return queryColumn(
    db,
    sql`SELECT user_id FROM document_access WHERE document_id = ${documentId} AND visible_until = 'infinity'`,
  );
}

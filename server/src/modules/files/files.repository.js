import { executeStatement, queryColumn, queryRow, queryRows, sql } from '../../db/queries.js';
import { STORED_CONTENT_TYPES } from './contentTypes.js';

const SUMMARY_COLUMNS = sql`
  files.key AS file_key, files.name, files.content_type, files.byte_count, files.page_count,
  files.width, files.height`;

function findFileWhere(db, fileKey, condition) {
  return queryRow(
    db,
    sql`SELECT ${SUMMARY_COLUMNS} FROM files WHERE key = ${fileKey} AND ${condition}`,
  );
}

export function findFile(db, { fileKey }) {
  return findFileWhere(db, fileKey, sql`true`);
}

export function findUserFile(db, { userId, fileKey }) {
  return findFileWhere(
    db,
    fileKey,
    sql`EXISTS (SELECT FROM file_access WHERE file_key = ${fileKey} AND user_id = ${userId})`,
  );
}

/** A user's upload stays private until they attach it to a record. */
export function findLandlordFile(db, { landlordId, fileKey }) {
  return findFileWhere(
    db,
    fileKey,
    sql`landlord_id = ${landlordId} AND (is_attached OR uploader_user_id IS NULL)`,
  );
}

export function findLogoFile(db, { fileKey }) {
  return findFileWhere(db, fileKey, sql`key IN (SELECT logo_file_key FROM landlords)`);
}

export function insertFile(db, file) {
  return queryRow(
    db,
    sql`
      INSERT INTO files (
        landlord_id, uploader_user_id, name, content_type, byte_count, sha256, page_count, width,
        height, is_attached, created_at
      )
      VALUES (
        ${file.landlordId}, ${file.uploaderUserId}, ${file.name}, ${file.contentType},
        ${file.byteCount}, ${file.sha256}, ${file.pageCount}, ${file.width}, ${file.height},
        ${file.isAttached ?? false}, ${file.createdAt}
      )
      RETURNING ${SUMMARY_COLUMNS}`,
  );
}

/** Leaves out receipts, the only files without `sha256`, because a reversal deletes their rows. */
export function markFilesAttached(db, { uploader, fileKeys }) {
  return queryRows(
    db,
    sql`
      UPDATE files SET is_attached = true
      WHERE key = ANY(${fileKeys}) AND landlord_id = ${uploader.landlordId}
        AND uploader_user_id IS NOT DISTINCT FROM ${uploader.userId} AND sha256 IS NOT NULL
      RETURNING ${SUMMARY_COLUMNS}`,
  );
}

export function lockUnattachedFileKeys(transaction, { createdBefore }) {
  return queryColumn(
    transaction,
    sql`
      SELECT key FROM files WHERE NOT is_attached AND created_at < ${createdBefore}
      FOR UPDATE SKIP LOCKED`,
  );
}

export function deleteFileRows(db, { fileKeys }) {
  return executeStatement(db, sql`DELETE FROM files WHERE key = ANY(${fileKeys})`);
}

export function findFileDigest(db, { fileKey }) {
  return queryRow(db, sql`SELECT sha256, page_count FROM files WHERE key = ${fileKey}`);
}

export function selectUserUploads(db, { userId, fileKeys }) {
  return queryRows(
    db,
    sql`
      SELECT key AS file_key, content_type, byte_count FROM files
      WHERE key = ANY(${fileKeys}) AND uploader_user_id = ${userId}
        AND content_type = ANY(${STORED_CONTENT_TYPES})`,
  );
}

export function lockFileRows(transaction, { fileKeys }) {
  return executeStatement(
    transaction,
    sql`SELECT 1 FROM files WHERE key = ANY(${fileKeys}) ORDER BY key FOR UPDATE`,
  );
}

export function selectUnreferencedFileKeys(db, { fileKeys }) {
  return queryColumn(
    db,
    sql`
      SELECT key FROM files WHERE key = ANY(${fileKeys})
      EXCEPT SELECT file_key FROM file_references WHERE file_key = ANY(${fileKeys})`,
  );
}

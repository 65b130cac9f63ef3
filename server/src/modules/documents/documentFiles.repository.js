import { executeStatement, queryColumn, queryRow, queryRows, sql } from '../../db/queries.js';
import { STORED_CONTENT_TYPES } from '../files/contentTypes.js';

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

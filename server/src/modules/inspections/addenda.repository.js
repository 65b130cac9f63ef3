import { executeStatement, queryRow, sql } from '../../db/queries.js';
import { buildLandlordToday } from '../landlords/landlords.repository.js';

const ADDENDUM_PERIOD_DAYS = 10;

/** The last day on which an `inspections` row takes an addendum, or NULL for a move-out. */
export const ADDENDUM_DEADLINE = sql`
  CASE WHEN inspections.kind = 'move_in' THEN
    inspections.date + ${ADDENDUM_PERIOD_DAYS}::integer
  END`;

export function buildCanAddAddendum({ userId, currentTime }) {
  return sql`
    EXISTS (
      SELECT FROM lease_access JOIN landlords ON landlords.id = lease_access.landlord_id
      WHERE lease_access.user_id = ${userId} AND lease_access.lease_id = inspections.lease_id
        AND lease_access.status = 'active'
        AND ${buildLandlordToday(currentTime)} <= ${ADDENDUM_DEADLINE}
    )`;
}

/** An inspection's addenda, oldest first. With `userId`, only those that the user can read. */
export function buildAddenda(inspectionIdColumn, userId) {
  const isReadable = userId
    ? sql`addenda.id IN (SELECT addendum_id FROM addendum_access WHERE user_id = ${userId})`
    : sql`true`;
  return sql`ARRAY(
    SELECT json_build_object(
      'id', addenda.id, 'userId', addenda.user_id, 'fullName', users.full_name,
      'text', addenda.text, 'date', addenda.date, 'createdAt', addenda.created_at,
      'photos', ARRAY(
        SELECT summary FROM addendum_photos JOIN file_summaries USING (file_key)
        WHERE addendum_id = addenda.id ORDER BY position
      )
    )
    FROM addenda LEFT JOIN users ON users.id = addenda.user_id
    WHERE addenda.inspection_id = ${inspectionIdColumn} AND ${isReadable}
    ORDER BY addenda.sequence_number
  )`;
}

export function insertAddendum(db, { landlordId, inspectionId, userId, text, createdAt }) {
  return queryRow(
    db,
    sql`
      INSERT INTO addenda (inspection_id, user_id, text, date, created_at)
      SELECT ${inspectionId}, ${userId}, ${text}, ${buildLandlordToday(createdAt)}, ${createdAt}
      FROM landlords WHERE id = ${landlordId}
      RETURNING id`,
  );
}

export function insertAddendumPhotos(db, { addendumId, userId, fileKeys }) {
  return executeStatement(
    db,
    sql`
      INSERT INTO addendum_photos (addendum_id, uploader_user_id, file_key, position)
      SELECT ${addendumId}, ${userId}, file_key, position
      FROM unnest(${fileKeys}::uuid[]) WITH ORDINALITY AS photos (file_key, position)`,
  );
}

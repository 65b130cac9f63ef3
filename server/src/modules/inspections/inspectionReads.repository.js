import { createBatchedQuery, createBatchedRowQuery } from '../../db/batchedQuery.js';
import { filterBy, queryRow, queryRows, sql } from '../../db/queries.js';
import { PAGE_PARAMETER_TYPES, paginateNewestFirst } from '../../http/pagination.js';
import {
  buildIsReadableCondition,
  buildRemovalJson,
  buildUserStatus,
  SIGNING_COLUMNS,
} from '../documents/documentReads.repository.js';
import { ADDENDUM_DEADLINE, buildAddenda, buildCanAddAddendum } from './addenda.repository.js';

const INSPECTION_TABLES = sql`
  inspections
  JOIN leases ON leases.id = inspections.lease_id
  JOIN residences ON residences.id = leases.residence_id
  LEFT JOIN documents ON documents.id = inspections.document_id`;

function buildPhotosByKey(inspectionIdColumn) {
  return sql`(
    SELECT json_object_agg(file_key, summary)
    FROM inspection_photos JOIN file_summaries USING (file_key)
    WHERE inspection_id = ${inspectionIdColumn}
  )`;
}

/** The latest published move-in up to a move-out's date. With `userId`, one that they can read. */
function buildMoveIn(userId) {
  return sql`(
    SELECT json_build_object(
      'id', move_in.id, 'date', move_in.date, 'rooms', move_in.rooms,
      'meterReadings', move_in.meter_readings, 'keys', move_in.keys,
      'photosByKey', ${buildPhotosByKey(sql`move_in.id`)},
      'addenda', ${buildAddenda(sql`move_in.id`, userId)}
    )
    FROM inspections AS move_in
    JOIN documents ON documents.id = move_in.document_id
    WHERE inspections.kind = 'move_out' AND move_in.kind = 'move_in'
      AND move_in.lease_id = inspections.lease_id AND move_in.date <= inspections.date
      AND ${userId ? buildIsReadableCondition(userId) : sql`true`}
    ORDER BY move_in.date DESC, move_in.sequence_number DESC
    LIMIT 1
  )`;
}

const COMMON_COLUMNS = sql`
  inspections.id, inspections.lease_id, inspections.kind, inspections.date, inspections.rooms,
  inspections.meter_readings, inspections.keys, inspections.document_id, inspections.created_at,
  residences.name AS residence_name, leases.unit_label, ${SIGNING_COLUMNS},
  ${buildPhotosByKey(sql`inspections.id`)} AS photos_by_key,
  ${ADDENDUM_DEADLINE} AS addendum_deadline`;

const LANDLORD_COLUMNS = sql`
  ${COMMON_COLUMNS}, coalesce(documents.status, 'draft') AS status, false AS needs_action,
  NULL AS tenant_remarks, false AS can_add_addendum,
  ${buildAddenda(sql`inspections.id`)} AS addenda, ${buildMoveIn()} AS move_in`;

function buildUserColumns(userId, currentTime) {
  const documentStatus = buildUserStatus(userId);
  return sql`
    ${COMMON_COLUMNS},
    CASE WHEN ${documentStatus} = 'signed' THEN 'signed' ELSE 'to_sign' END AS status,
    ${documentStatus} = 'to_sign' AS needs_action, ${buildRemovalJson(userId)} AS removal,
    (
      SELECT remarks FROM signatures WHERE document_id = documents.id AND user_id = ${userId}
    ) AS tenant_remarks,
    ${buildCanAddAddendum({ userId, currentTime })} AS can_add_addendum,
    ${buildAddenda(sql`inspections.id`, userId)} AS addenda, ${buildMoveIn(userId)} AS move_in`;
}

export function findInspection(db, { landlordId, inspectionId }) {
  return queryRow(
    db,
    sql`
      SELECT ${LANDLORD_COLUMNS} FROM ${INSPECTION_TABLES}
      WHERE inspections.id = ${inspectionId} AND inspections.landlord_id = ${landlordId}`,
  );
}

export function selectInspections(db, { landlordId, leaseId, ...page }) {
  return queryRows(
    db,
    sql`
      SELECT ${LANDLORD_COLUMNS}, inspections.sequence_number AS cursor FROM ${INSPECTION_TABLES}
      WHERE inspections.landlord_id = ${landlordId} ${filterBy(sql`leases.id`, leaseId)}
      ${paginateNewestFirst(sql`inspections.sequence_number`, page)}`,
  );
}

export const findUserInspection = createBatchedRowQuery(
  { userId: 'uuid', inspectionId: 'uuid', currentTime: 'timestamptz' },
  ({ userId, inspectionId, currentTime }) => sql`
    SELECT ${buildUserColumns(userId, currentTime)} FROM ${INSPECTION_TABLES}
    WHERE inspections.id = ${inspectionId} AND ${buildIsReadableCondition(userId)}`,
);

export const selectUserInspections = createBatchedQuery(
  { userId: 'uuid', leaseId: 'uuid', currentTime: 'timestamptz', ...PAGE_PARAMETER_TYPES },
  ({ userId, leaseId, currentTime, ...page }) => sql`
    SELECT ${buildUserColumns(userId, currentTime)}, inspections.sequence_number AS cursor
    FROM ${INSPECTION_TABLES}
    WHERE leases.id = ${leaseId} AND ${buildIsReadableCondition(userId)}
    ${paginateNewestFirst(sql`inspections.sequence_number`, page)}`,
);

import { filterBy, queryRow, queryRows, sql } from '../../db/queries.js';
import { paginateNewestFirst } from '../../http/pagination.js';
import {
  buildIsReadableCondition,
  buildUserStatus,
  SIGNING_COLUMNS,
} from '../documents/documentQueries.js';

const INSPECTION_TABLES = sql`
  inspections
  JOIN leases ON leases.id = inspections.lease_id
  JOIN residences ON residences.id = leases.residence_id
  LEFT JOIN documents ON documents.id = inspections.document_id`;

const COMMON_COLUMNS = sql`
  inspections.id, inspections.lease_id, inspections.kind, inspections.date, inspections.rooms,
  inspections.meter_readings, inspections.keys, inspections.document_id, inspections.created_at,
  residences.name AS residence_name, leases.unit_label, ${SIGNING_COLUMNS},
  (
    SELECT json_object_agg(file_key, summary)
    FROM inspection_photos JOIN file_summaries USING (file_key)
    WHERE inspection_id = inspections.id
  ) AS photos_by_key`;

const LANDLORD_COLUMNS = sql`
  ${COMMON_COLUMNS}, coalesce(documents.status, 'draft') AS status, false AS needs_action,
  NULL AS tenant_remarks`;

function buildUserColumns(userId) {
  const documentStatus = buildUserStatus(userId);
  return sql`
    ${COMMON_COLUMNS},
    CASE WHEN ${documentStatus} = 'signed' THEN 'signed' ELSE 'to_sign' END AS status,
    ${documentStatus} = 'to_sign' AS needs_action,
    (
      SELECT remarks FROM signatures WHERE document_id = documents.id AND user_id = ${userId}
    ) AS tenant_remarks`;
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

export function findUserInspection(db, { userId, inspectionId }) {
  return queryRow(
    db,
    sql`
      SELECT ${buildUserColumns(userId)} FROM ${INSPECTION_TABLES}
      WHERE inspections.id = ${inspectionId} AND ${buildIsReadableCondition(userId)}`,
  );
}

export function selectUserInspections(db, { userId, leaseId, ...page }) {
  return queryRows(
    db,
    sql`
      SELECT ${buildUserColumns(userId)}, inspections.sequence_number AS cursor
      FROM ${INSPECTION_TABLES}
      WHERE leases.id = ${leaseId} AND ${buildIsReadableCondition(userId)}
      ${paginateNewestFirst(sql`inspections.sequence_number`, page)}`,
  );
}

/** Returns the dwelling and the current tenants that the report names. */
export function findDwelling(db, { leaseId }) {
  return queryRow(
    db,
    sql`
      SELECT leases.unit_label, residences.name AS residence_name,
        coalesce(residences.address, residences.city) AS address,
        ARRAY(
          SELECT full_name FROM lease_tenants JOIN users ON users.id = user_id
          WHERE lease_id = leases.id AND removed_at IS NULL ORDER BY added_at
        ) AS tenant_names
      FROM leases
      JOIN residences ON residences.id = leases.residence_id
      WHERE leases.id = ${leaseId}`,
  );
}

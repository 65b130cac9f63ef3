import {
  executeStatement,
  filterBy,
  queryColumn,
  queryRow,
  queryRows,
  sql,
} from '../../db/queries.js';
import { paginateNewestFirst } from '../../http/pagination.js';

/** Sorts `lease_access` rows so that a user's default lease comes first. */
export const DEFAULT_LEASE_ORDER = sql`
  lease_access.status = 'active' DESC, lease_access.start_date DESC,
  lease_access.sequence_number DESC`;

function buildTenantIdsQuery(leaseId) {
  return sql`
    SELECT user_id FROM lease_tenants
    WHERE lease_id = ${leaseId} AND removed_at IS NULL
    ORDER BY added_at`;
}

const LEASE_COLUMNS = sql`
  id, landlord_id, residence_id, unit_label, start_date, end_date, rent_due_day, rent_cents,
  service_charges_cents, payment_reference, status,
  ARRAY(${buildTenantIdsQuery(sql`leases.id`)}) AS tenant_ids`;

export function findLease(db, { landlordId, leaseId }) {
  return queryRow(
    db,
    sql`SELECT ${LEASE_COLUMNS} FROM leases WHERE id = ${leaseId} AND landlord_id = ${landlordId}`,
  );
}

export function lockLeaseRow(transaction, { landlordId, leaseId }) {
  return executeStatement(
    transaction,
    sql`SELECT 1 FROM leases WHERE id = ${leaseId} AND landlord_id = ${landlordId} FOR NO KEY UPDATE`,
  );
}

export function selectLeases(db, { landlordId, residenceId, ...page }) {
  return queryRows(
    db,
    sql`
      SELECT ${LEASE_COLUMNS}, sequence_number AS cursor FROM leases
      WHERE landlord_id = ${landlordId} ${filterBy(sql`residence_id`, residenceId)}
      ${paginateNewestFirst(sql`sequence_number`, page)}`,
  );
}

export function selectTenantIds(db, { leaseId }) {
  return queryColumn(db, buildTenantIdsQuery(leaseId));
}

export function insertLease(db, lease) {
  return queryRow(
    db,
    sql`
      INSERT INTO leases (
        landlord_id, residence_id, unit_label, start_date, end_date, rent_due_day, rent_cents,
        service_charges_cents, payment_reference
      )
      VALUES (
        ${lease.landlordId}, ${lease.residenceId}, ${lease.unitLabel}, ${lease.startDate},
        ${lease.endDate}, ${lease.rentDueDay}, ${lease.rentCents}, ${lease.serviceChargesCents},
        ${lease.paymentReference ?? sql`DEFAULT`}
      )
      RETURNING ${LEASE_COLUMNS}`,
  );
}

export function saveLease(db, lease) {
  return executeStatement(
    db,
    sql`
      UPDATE leases
      SET residence_id = ${lease.residenceId}, unit_label = ${lease.unitLabel},
        start_date = ${lease.startDate}, end_date = ${lease.endDate},
        rent_due_day = ${lease.rentDueDay}, rent_cents = ${lease.rentCents},
        service_charges_cents = ${lease.serviceChargesCents}, status = ${lease.status},
        payment_reference = ${lease.paymentReference}
      WHERE id = ${lease.id}`,
  );
}

export function upsertLeaseTenant(db, { leaseId, userId, addedAt }) {
  return executeStatement(
    db,
    sql`
      INSERT INTO lease_tenants (lease_id, user_id, added_at)
      VALUES (${leaseId}, ${userId}, ${addedAt})
      ON CONFLICT (user_id, lease_id) DO UPDATE
      SET removed_at = NULL, final_residence_id = NULL, final_unit_label = NULL,
        final_end_date = NULL`,
  );
}

export function markLeaseTenantRemoved(db, { lease, userId, removedAt }) {
  return executeStatement(
    db,
    sql`
      UPDATE lease_tenants
      SET removed_at = ${removedAt}, final_residence_id = ${lease.residenceId},
        final_unit_label = ${lease.unitLabel}, final_end_date = ${lease.endDate}
      WHERE lease_id = ${lease.id} AND user_id = ${userId}`,
  );
}

export function deleteLeaseTenant(db, { leaseId, userId }) {
  return executeStatement(
    db,
    sql`DELETE FROM lease_tenants WHERE lease_id = ${leaseId} AND user_id = ${userId}`,
  );
}

export function findLeaseAccess(db, { userId, leaseId }) {
  return queryRow(
    db,
    sql`SELECT status FROM lease_access WHERE user_id = ${userId} AND lease_id = ${leaseId}`,
  );
}

const DWELLING_JSON = sql`
  json_build_object('unitLabel', unit_label, 'residenceName', name, 'address', address, 'city', city)`;

/** Returns the `dwelling` as `userId` reads it. */
export function findVisibleDwelling(db, { userId, leaseId }) {
  return queryRow(
    db,
    sql`
      SELECT ${DWELLING_JSON} AS dwelling FROM lease_access
      JOIN residences ON residences.id = residence_id
      WHERE user_id = ${userId} AND lease_id = ${leaseId}`,
  );
}

/** Returns the `dwelling` and `tenantNames` that PDFs print: the current ones without `tenantsAt`. */
export function findLeaseParties(db, { leaseId, tenantsAt }) {
  const isTenant = tenantsAt
    ? sql`added_at <= ${tenantsAt} AND coalesce(removed_at, 'infinity') > ${tenantsAt}`
    : sql`removed_at IS NULL`;
  return queryRow(
    db,
    sql`
      SELECT ${DWELLING_JSON} AS dwelling,
        ARRAY(
          SELECT full_name FROM lease_tenants
          JOIN users ON users.id = user_id
          WHERE lease_id = leases.id AND ${isTenant}
          ORDER BY added_at
        ) AS tenant_names
      FROM leases
      JOIN residences ON residences.id = residence_id
      WHERE leases.id = ${leaseId}`,
  );
}

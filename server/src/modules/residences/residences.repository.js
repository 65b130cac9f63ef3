import { filterBy, queryRow, queryRows, sql } from '../../db/queries.js';
import { paginateNewestFirst } from '../../http/pagination.js';
import { DEFAULT_LEASE_ORDER } from '../leases/leases.repository.js';

const RESIDENCE_COLUMNS = sql`
  id, landlord_id, name, city, address, practical_information, contacts`;

/** A subquery with one row when the user can read the lease, and none otherwise. */
export function buildResidenceAccessQuery({ userId, leaseId }) {
  return sql`(
    SELECT residence_id, status AS lease_status, visible_until FROM lease_access
    WHERE user_id = ${userId} AND lease_id = ${leaseId}
  )`;
}

function buildResidenceQuery({ landlordId, residenceId }) {
  return sql`
    SELECT ${RESIDENCE_COLUMNS} FROM residences
    WHERE id = ${residenceId} AND landlord_id = ${landlordId}`;
}

export function findResidence(db, parameters) {
  return queryRow(db, buildResidenceQuery(parameters));
}

export function lockResidence(transaction, parameters) {
  return queryRow(transaction, sql`${buildResidenceQuery(parameters)} FOR NO KEY UPDATE`);
}

export function selectResidences(db, { landlordId, ...page }) {
  return queryRows(
    db,
    sql`
      SELECT ${RESIDENCE_COLUMNS}, sequence_number AS cursor FROM residences
      WHERE landlord_id = ${landlordId} ${paginateNewestFirst(sql`sequence_number`, page)}`,
  );
}

/** Returns one `{ userId, leaseId }` per current tenant of the residence, or of `leaseId` only. */
export function selectResidents(db, { residenceId, leaseId }) {
  return queryRows(
    db,
    sql`
      SELECT DISTINCT ON (user_id) user_id, lease_id FROM lease_access
      JOIN leases ON leases.id = lease_id
      WHERE leases.residence_id = ${residenceId} AND lease_access.status = 'active'
        ${filterBy(sql`lease_id`, leaseId ?? undefined)}
      ORDER BY user_id, ${DEFAULT_LEASE_ORDER}`,
  );
}

export function insertResidence(
  db,
  { landlordId, name, city, address, practicalInformation = [], contacts = [] },
) {
  return queryRow(
    db,
    sql`
      INSERT INTO residences (landlord_id, name, city, address, practical_information, contacts)
      VALUES (
        ${landlordId}, ${name}, ${city}, ${address}, ${JSON.stringify(practicalInformation)},
        ${JSON.stringify(contacts)}
      )
      RETURNING ${RESIDENCE_COLUMNS}`,
  );
}

export function saveResidence(db, { id, name, city, address, practicalInformation, contacts }) {
  return queryRow(
    db,
    sql`
      UPDATE residences
      SET name = ${name}, city = ${city}, address = ${address},
        practical_information = ${JSON.stringify(practicalInformation)},
        contacts = ${JSON.stringify(contacts)}
      WHERE id = ${id}
      RETURNING ${RESIDENCE_COLUMNS}`,
  );
}

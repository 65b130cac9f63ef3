import { queryRow, queryRows, sql } from '../../db/queries.js';
import { paginateNewestFirst } from '../../http/pagination.js';

const RESIDENCE_COLUMNS = sql`id, name, city, address`;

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

export function insertResidence(db, { landlordId, name, city, address }) {
  return queryRow(
    db,
    sql`
      INSERT INTO residences (landlord_id, name, city, address)
      VALUES (${landlordId}, ${name}, ${city}, ${address})
      RETURNING ${RESIDENCE_COLUMNS}`,
  );
}

export function saveResidence(db, { id, name, city, address }) {
  return queryRow(
    db,
    sql`
      UPDATE residences SET name = ${name}, city = ${city}, address = ${address}
      WHERE id = ${id}
      RETURNING ${RESIDENCE_COLUMNS}`,
  );
}

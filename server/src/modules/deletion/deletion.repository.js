import { filterBy, queryRow, queryRows, sql } from '../../db/queries.js';
import { paginateNewestFirst } from '../../http/pagination.js';

const REQUEST_COLUMNS = sql`id, user_id, status, created_at, due_at, completed_at`;

function buildRequestQuery({ landlordId, requestId }) {
  return sql`
    SELECT ${REQUEST_COLUMNS} FROM deletion_requests
    WHERE id = ${requestId} AND landlord_id = ${landlordId}`;
}

export function findDeletionRequest(db, parameters) {
  return queryRow(db, buildRequestQuery(parameters));
}

export function lockDeletionRequest(transaction, parameters) {
  return queryRow(transaction, sql`${buildRequestQuery(parameters)} FOR UPDATE`);
}

export function findUserDeletionRequest(db, { userId }) {
  return queryRow(
    db,
    sql`SELECT ${REQUEST_COLUMNS} FROM deletion_requests WHERE user_id = ${userId}`,
  );
}

export function selectDeletionRequests(db, { landlordId, status, ...page }) {
  return queryRows(
    db,
    sql`
      SELECT ${REQUEST_COLUMNS}, sequence_number AS cursor FROM deletion_requests
      WHERE landlord_id = ${landlordId} ${filterBy(sql`status`, status)}
      ${paginateNewestFirst(sql`sequence_number`, page)}`,
  );
}

export function insertDeletionRequest(db, { landlordId, userId, createdAt, dueAt }) {
  return queryRow(
    db,
    sql`
      INSERT INTO deletion_requests (landlord_id, user_id, created_at, due_at)
      VALUES (${landlordId}, ${userId}, ${createdAt}, ${dueAt})
      RETURNING ${REQUEST_COLUMNS}`,
  );
}

export function markDeletionRequestDone(db, { requestId, completedAt }) {
  return queryRow(
    db,
    sql`
      UPDATE deletion_requests SET completed_at = ${completedAt} WHERE id = ${requestId}
      RETURNING ${REQUEST_COLUMNS}`,
  );
}

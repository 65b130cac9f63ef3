import {
  executeStatement,
  filterBy,
  queryColumn,
  queryRow,
  queryRows,
  sql,
} from '../../db/queries.js';
import { paginateNewestFirst } from '../../http/pagination.js';
import { LANDLORD_JSON } from '../landlords/landlords.repository.js';

export const USER_COLUMNS = sql`
  users.id, users.landlord_id, users.email, users.full_name, users.phone, users.role,
  users.activated_at, users.created_at`;

/** The condition on `users` for an account that is activated or has a pending invite. */
export function buildCanSignInCondition(currentTime) {
  return sql`(
    users.activated_at IS NOT NULL OR EXISTS (
      SELECT FROM invites
      WHERE user_id = users.id AND used_at IS NULL AND expires_at > ${currentTime}
    )
  )`;
}

function buildUserQuery({ landlordId, userId }) {
  return sql`SELECT ${USER_COLUMNS} FROM users WHERE id = ${userId} AND landlord_id = ${landlordId}`;
}

export function findUser(db, parameters) {
  return queryRow(db, buildUserQuery(parameters));
}

export function lockUser(transaction, parameters) {
  return queryRow(transaction, sql`${buildUserQuery(parameters)} FOR NO KEY UPDATE`);
}

export function findMailRecipient(db, { userId }) {
  return queryRow(
    db,
    sql`
      SELECT users.email, users.full_name, coalesce(users.locale, landlords.locale) AS locale,
        ${LANDLORD_JSON} AS landlord
      FROM users
      JOIN landlords ON landlords.id = users.landlord_id
      WHERE users.id = ${userId}`,
  );
}

export function selectUsers(db, { landlordId, email, ...page }) {
  return queryRows(
    db,
    sql`
      SELECT ${USER_COLUMNS}, sequence_number AS cursor FROM users
      WHERE landlord_id = ${landlordId} ${filterBy(sql`email`, email)}
      ${paginateNewestFirst(sql`sequence_number`, page)}`,
  );
}

/** Returns `userIds` and the users of other landlords who have one of their addresses. */
export function selectSameAddressUserIds(db, { userIds }) {
  return queryColumn(
    db,
    sql`SELECT id FROM users WHERE email IN (SELECT email FROM users WHERE id = ANY(${userIds}))`,
  );
}

/** An activated user keeps their name, which they may have edited. */
export function upsertUser(db, { landlordId, email, fullName, createdAt }) {
  return queryRow(
    db,
    sql`
      INSERT INTO users (landlord_id, email, full_name, created_at)
      VALUES (${landlordId}, ${email}, ${fullName}, ${createdAt})
      ON CONFLICT (email, landlord_id) DO UPDATE SET full_name =
        CASE WHEN users.activated_at IS NULL THEN excluded.full_name ELSE users.full_name END
      RETURNING ${USER_COLUMNS}`,
  );
}

export function saveUser(db, { id, email, fullName, phone }) {
  return executeStatement(
    db,
    sql`UPDATE users SET email = ${email}, full_name = ${fullName}, phone = ${phone} WHERE id = ${id}`,
  );
}

/** A user is a tenant exactly when they can read a lease, active or ended. */
export function recomputeUserRole(db, { userId }) {
  return executeStatement(
    db,
    sql`
      UPDATE users
      SET role = CASE
        WHEN EXISTS (SELECT FROM lease_access WHERE user_id = users.id) THEN 'tenant'
        ELSE 'applicant'
      END
      WHERE id = ${userId}`,
  );
}

export function markUserActivated(db, { userId, activatedAt }) {
  return executeStatement(
    db,
    sql`UPDATE users SET activated_at = coalesce(activated_at, ${activatedAt}) WHERE id = ${userId}`,
  );
}

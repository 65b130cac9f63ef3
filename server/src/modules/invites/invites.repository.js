import { executeStatement, queryColumn, queryRow, queryRows, sql } from '../../db/queries.js';
import { paginateNewestFirst } from '../../http/pagination.js';

function buildInviteColumns(currentTime) {
  return sql`
    id, landlord_id, user_id, role, lease_id, application_id, expires_at, created_at,
    (SELECT email FROM users WHERE users.id = invites.user_id) AS email,
    CASE
      WHEN used_at IS NOT NULL THEN 'used'
      WHEN expires_at <= ${currentTime} THEN 'expired'
      ELSE 'pending'
    END AS status`;
}

export function findInvite(db, { landlordId, inviteId, currentTime }) {
  return queryRow(
    db,
    sql`
      SELECT ${buildInviteColumns(currentTime)} FROM invites
      WHERE id = ${inviteId} AND landlord_id = ${landlordId}`,
  );
}

export function selectInvites(db, { landlordId, currentTime, ...page }) {
  return queryRows(
    db,
    sql`
      SELECT ${buildInviteColumns(currentTime)}, sequence_number AS cursor FROM invites
      WHERE landlord_id = ${landlordId} ${paginateNewestFirst(sql`sequence_number`, page)}`,
  );
}

export function insertInvite(db, invite) {
  return queryRow(
    db,
    sql`
      INSERT INTO invites (
        landlord_id, user_id, role, lease_id, application_id, expires_at, used_at, created_at
      )
      VALUES (
        ${invite.landlordId}, ${invite.userId}, ${invite.role}, ${invite.leaseId},
        ${invite.applicationId}, ${invite.expiresAt}, ${invite.usedAt}, ${invite.createdAt}
      )
      RETURNING ${buildInviteColumns(invite.createdAt)}`,
  );
}

export function markPendingInvitesUsed(db, { userId, usedAt }) {
  return queryRows(
    db,
    sql`
      UPDATE invites SET used_at = ${usedAt}
      WHERE user_id = ${userId} AND used_at IS NULL AND expires_at > ${usedAt}
      RETURNING ${buildInviteColumns(usedAt)}`,
  );
}

export function extendUnusedInvites(db, { userId, expiresAt }) {
  return queryColumn(
    db,
    sql`
      UPDATE invites SET expires_at = ${expiresAt}
      WHERE user_id = ${userId} AND used_at IS NULL
      RETURNING id`,
  );
}

/** A null `leaseId` selects the user's invites as an applicant. */
export function deleteInvites(db, { userId, leaseId }) {
  return executeStatement(
    db,
    sql`DELETE FROM invites WHERE user_id = ${userId} AND lease_id IS NOT DISTINCT FROM ${leaseId}`,
  );
}

import { executeStatement, queryRow, queryRows, sql } from '../../db/queries.js';
import { buildCanSignInCondition } from '../users/users.repository.js';

/** Lists the accounts that `email` can open. The first one is the default. */
export function selectSignInAccounts(db, { email, currentTime }) {
  return queryRows(
    db,
    sql`
      SELECT id AS user_id, landlord_id FROM users
      WHERE email = ${email} AND ${buildCanSignInCondition(currentTime)}
      ORDER BY
        EXISTS (SELECT FROM lease_access WHERE user_id = users.id AND status = 'active') DESC,
        sequence_number DESC`,
  );
}

export function lockSignInCode(transaction, { email }) {
  return queryRow(
    transaction,
    sql`
      SELECT code_hash, expires_at, failed_attempt_count, locked_until FROM sign_in_codes
      WHERE email = ${email}
      FOR UPDATE`,
  );
}

export function upsertSignInCode(db, { email, codeHash, expiresAt }) {
  return executeStatement(
    db,
    sql`
      INSERT INTO sign_in_codes (email, code_hash, expires_at)
      VALUES (${email}, ${codeHash}, ${expiresAt})
      ON CONFLICT (email) DO UPDATE
      SET code_hash = excluded.code_hash, expires_at = excluded.expires_at`,
  );
}

export function saveFailedAttempts(db, { email, failedAttemptCount, lockedUntil }) {
  return executeStatement(
    db,
    sql`
      UPDATE sign_in_codes
      SET failed_attempt_count = ${failedAttemptCount}, locked_until = ${lockedUntil}
      WHERE email = ${email}`,
  );
}

export function deleteSignInCode(db, { email }) {
  return executeStatement(db, sql`DELETE FROM sign_in_codes WHERE email = ${email}`);
}

export function deleteSignInCodeWithoutAccount(db, { email }) {
  return executeStatement(
    db,
    sql`
      DELETE FROM sign_in_codes
      WHERE email = ${email} AND NOT EXISTS (SELECT FROM users WHERE users.email = ${email})`,
  );
}

export function deleteSignInCodesExpiredBefore(db, { cutoffTime }) {
  return executeStatement(
    db,
    sql`DELETE FROM sign_in_codes WHERE greatest(expires_at, locked_until) < ${cutoffTime}`,
  );
}

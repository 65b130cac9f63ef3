import { createBatchedRowQuery } from '../../db/batchedQuery.js';
import { executeStatement, queryColumn, queryRow, sql } from '../../db/queries.js';
import { DEFAULT_LEASE_ORDER } from '../leases/leases.repository.js';

/** Resolves the token and the requested or default lease in one round trip. */
export const findSessionCaller = createBatchedRowQuery(
  { tokenHash: 'bytea', leaseId: 'uuid', currentTime: 'timestamptz' },
  ({ tokenHash, leaseId, currentTime }) => sql`
    SELECT sessions.id AS session_id, sessions.email, sessions.idle_expires_at,
      users.id AS user_id, users.landlord_id, users.role,
      lease.lease_id, lease.status AS lease_status
    FROM session_tokens
    JOIN sessions ON sessions.id = session_tokens.session_id
    JOIN users ON users.id = session_tokens.user_id AND users.email = sessions.email
    LEFT JOIN LATERAL (
      SELECT lease_id, status FROM lease_access
      WHERE user_id = users.id AND (${leaseId} IS NULL OR lease_id = ${leaseId})
      ORDER BY ${DEFAULT_LEASE_ORDER}
      LIMIT 1
    ) AS lease ON true
    WHERE session_tokens.token_hash = ${tokenHash} AND sessions.expires_at > ${currentTime}`,
);

export function selectUserSessionIds(db, { userId }) {
  return queryColumn(db, sql`SELECT session_id FROM session_tokens WHERE user_id = ${userId}`);
}

export function selectExpiredSessionIds(db, { currentTime }) {
  return queryColumn(db, sql`SELECT id FROM sessions WHERE expires_at <= ${currentTime}`);
}

export function insertSession(db, { email, idleExpiresAt, absoluteExpiresAt }) {
  return queryRow(
    db,
    sql`
      INSERT INTO sessions (email, idle_expires_at, absolute_expires_at)
      VALUES (${email}, ${idleExpiresAt}, ${absoluteExpiresAt})
      RETURNING id`,
  );
}

export function saveIdleExpiry(db, { sessionId, idleExpiresAt }) {
  return executeStatement(
    db,
    sql`UPDATE sessions SET idle_expires_at = ${idleExpiresAt} WHERE id = ${sessionId}`,
  );
}

export function deleteSessions(db, { sessionIds }) {
  return executeStatement(db, sql`DELETE FROM sessions WHERE id = ANY(${sessionIds})`);
}

export function upsertSessionToken(db, { tokenHash, sessionId, userId }) {
  return executeStatement(
    db,
    sql`
      INSERT INTO session_tokens (token_hash, session_id, user_id)
      VALUES (${tokenHash}, ${sessionId}, ${userId})
      ON CONFLICT (session_id, user_id) DO UPDATE SET token_hash = excluded.token_hash`,
  );
}

export function insertRealtimeToken(db, { tokenHash, sessionId, userId, expiresAt }) {
  return executeStatement(
    db,
    sql`
      INSERT INTO realtime_tokens (token_hash, session_id, user_id, expires_at)
      VALUES (${tokenHash}, ${sessionId}, ${userId}, ${expiresAt})`,
  );
}

export function deleteValidRealtimeToken(db, { tokenHash, currentTime }) {
  return queryRow(
    db,
    sql`
      DELETE FROM realtime_tokens WHERE token_hash = ${tokenHash} AND expires_at > ${currentTime}
      RETURNING session_id, user_id`,
  );
}

export function deleteExpiredRealtimeTokens(db, { currentTime }) {
  return executeStatement(db, sql`DELETE FROM realtime_tokens WHERE expires_at <= ${currentTime}`);
}

import { executeStatement, queryRow, sql } from '../../db/queries.js';

export function lockSession(transaction, { sessionId }) {
  return queryRow(
    transaction,
    sql`SELECT id FROM sessions WHERE id = ${sessionId} FOR NO KEY UPDATE`,
  );
}

export function deletePreviousDevice(db, { sessionId, token }) {
  return executeStatement(
    db,
    sql`DELETE FROM push_devices WHERE session_id = ${sessionId} AND token <> ${token}`,
  );
}

export function upsertDevice(db, { sessionId, token, platform }) {
  return queryRow(
    db,
    sql`
      INSERT INTO push_devices (session_id, token, platform)
      VALUES (${sessionId}, ${token}, ${platform})
      ON CONFLICT (token) DO UPDATE
      SET session_id = excluded.session_id, platform = excluded.platform
      RETURNING id, token, platform`,
  );
}

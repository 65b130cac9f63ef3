import { executeStatement, queryColumn, queryRows, sql } from '../../db/queries.js';

/** A FROM clause of the `entries` that a tenant can read, with their `visible_until`. */
export function buildVisibleEntries({ userId, leaseId }) {
  return sql`
    (SELECT visible_until FROM lease_access WHERE user_id = ${userId} AND lease_id = ${leaseId})
      AS reader
    CROSS JOIN LATERAL list_ledger_entries(${leaseId}, visible_until) AS entries`;
}

/** Returns every entry that `tenant` can read, oldest first. */
export function selectStatementEntries(db, tenant) {
  return queryRows(
    db,
    sql`
      SELECT date, label, amount_cents,
        sum(amount_cents) OVER (ORDER BY date, sequence_number) AS running_balance_cents
      FROM ${buildVisibleEntries(tenant)}
      ORDER BY date, sequence_number`,
  );
}

/** Returns the lease's tenants, past ones included, as of the end of the reader's access. */
export function selectTenancies(db, { userId, leaseId }) {
  return queryRows(
    db,
    sql`
      SELECT full_name, added_at,
        CASE WHEN removed_at < visible_until THEN removed_at END AS removed_at
      FROM lease_access
      JOIN lease_tenants USING (lease_id)
      JOIN users ON users.id = lease_tenants.user_id
      WHERE lease_access.user_id = ${userId} AND lease_id = ${leaseId} AND added_at < visible_until
      ORDER BY added_at`,
  );
}

export function insertExport(db, { fileKey }) {
  return executeStatement(db, sql`INSERT INTO exports (file_key) VALUES (${fileKey})`);
}

/** An export that the user has attached to a record belongs to that record, and is left out. */
export function lockOlderExportKeys(transaction, { userId, keptCount }) {
  return queryColumn(
    transaction,
    sql`
      SELECT key FROM files
      JOIN exports ON exports.file_key = files.key
      WHERE uploader_user_id = ${userId} AND NOT is_attached
      ORDER BY sequence_number DESC
      OFFSET ${keptCount}
      FOR UPDATE OF files`,
  );
}

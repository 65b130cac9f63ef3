import { executeStatement, queryColumn, queryRows, sql } from '../../db/queries.js';

export function selectOpenDebits(db, { leaseId }) {
  return queryRows(
    db,
    sql`
      SELECT id, remaining_cents FROM list_debits(${leaseId})
      WHERE remaining_cents > 0
      ORDER BY date, sequence_number`,
  );
}

/** `remainingCents` is positive: the part of the credit that settles nothing yet. */
export function selectOpenCredits(db, { leaseId }) {
  return queryRows(
    db,
    sql`
      SELECT id, payment_id, -amount_cents - allocated_cents AS remaining_cents
      FROM ledger_entries AS credit
      CROSS JOIN LATERAL (
        SELECT coalesce(sum(amount_cents), 0) AS allocated_cents FROM ledger_allocations
        WHERE lease_id = credit.lease_id AND credit_entry_id = credit.id AND released_at IS NULL
      ) AS allocation
      WHERE lease_id = ${leaseId} AND amount_cents < 0 AND allocated_cents < -amount_cents
      ORDER BY date, sequence_number`,
  );
}

export function insertAllocation(db, { leaseId, debit, credit, amountCents, createdAt }) {
  return executeStatement(
    db,
    sql`
      INSERT INTO ledger_allocations (
        lease_id, debit_entry_id, credit_entry_id, amount_cents, created_at
      )
      VALUES (${leaseId}, ${debit.id}, ${credit.id}, ${amountCents}, ${createdAt})`,
  );
}

export async function findPaymentEntryId(db, { paymentId }) {
  const [entryId] = await queryColumn(
    db,
    sql`SELECT id FROM ledger_entries WHERE payment_id = ${paymentId} AND kind = 'payment'`,
  );
  return entryId;
}

/** Returns the month, as YYYY-MM, of each debit that the credit had settled. */
export function releaseAllocations(db, { leaseId, creditEntryId, releasedAt }) {
  return queryColumn(
    db,
    sql`
      UPDATE ledger_allocations SET released_at = ${releasedAt}
      FROM ledger_entries AS debit
      WHERE ledger_allocations.lease_id = ${leaseId} AND credit_entry_id = ${creditEntryId}
        AND debit.id = debit_entry_id
      RETURNING to_char(debit.date, 'YYYY-MM') AS month`,
  );
}

/**
 * Returns every debit of the months that a payment contributes to, oldest first. `paidCents` is
 * that payment's part, and `waivedCents` the part that negative adjustments settle.
 * A reversal is left out, because it charges nothing.
 */
export function selectPaymentPeriodDebits(db, { leaseId, paymentId }) {
  return queryRows(
    db,
    sql`
      WITH allocations AS NOT MATERIALIZED (
        SELECT debit_entry_id, ledger_allocations.amount_cents, credit.kind, credit.payment_id
        FROM ledger_allocations
        JOIN ledger_entries AS credit ON credit.id = credit_entry_id
        WHERE ledger_allocations.lease_id = ${leaseId} AND released_at IS NULL
      ),
      paid_months AS (
        SELECT to_char(date, 'YYYY-MM') AS month FROM allocations
        JOIN ledger_entries ON ledger_entries.id = debit_entry_id
        WHERE allocations.payment_id = ${paymentId}
      )
      SELECT to_char(date, 'YYYY-MM') AS month, category, amount_cents, remaining_cents,
        paid_cents, waived_cents
      FROM list_debits(${leaseId}) AS debit
      CROSS JOIN LATERAL (
        SELECT
          coalesce(sum(amount_cents) FILTER (WHERE payment_id = ${paymentId}), 0) AS paid_cents,
          coalesce(sum(amount_cents) FILTER (WHERE kind = 'adjustment'), 0) AS waived_cents
        FROM allocations WHERE debit_entry_id = debit.id
      ) AS settlement
      WHERE to_char(date, 'YYYY-MM') = ANY(ARRAY(SELECT month FROM paid_months))
        AND NOT EXISTS (SELECT FROM ledger_entries WHERE id = debit.id AND payment_id IS NOT NULL)
      ORDER BY date, sequence_number`,
  );
}

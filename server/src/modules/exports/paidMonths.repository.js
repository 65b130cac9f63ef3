import { queryRows, sql } from '../../db/queries.js';
import { buildVisibleEntries } from './exports.repository.js';

// A reversal charges nothing.
const IS_CHARGED = sql`entries.amount_cents > 0 AND entries.payment_id IS NULL`;

// A reversed payment settles nothing, even when the reversal came after the tenant's removal.
const SETTLES_ENTRY = sql`
  allocation.lease_id = entries.lease_id AND debit_entry_id = entries.id
  AND released_at IS NULL AND allocation.created_at < visible_until`;

/**
 * The newest `monthCount` months that pass `isRentPaidInFull`, newest first. That function reads a
 * receipt's snapshot. Its rule is repeated in SQL so that a long ledger returns only these months.
 */
function buildPaidMonthsQuery({ tenant, monthCount }) {
  return sql`
    SELECT to_char(date, 'YYYY-MM') AS month, sum(amount_cents) AS charged_cents
    FROM ${buildVisibleEntries(tenant)}
    CROSS JOIN LATERAL (
      SELECT sum(amount_cents) AS settled_cents FROM ledger_allocations AS allocation
      WHERE ${SETTLES_ENTRY}
    ) AS settlement
    WHERE ${IS_CHARGED}
    GROUP BY month
    HAVING bool_or(category = 'rent') AND sum(settled_cents) = sum(amount_cents)
    ORDER BY month DESC
    LIMIT ${monthCount}`;
}

export function selectPaidMonths(db, parameters) {
  return queryRows(db, buildPaidMonthsQuery(parameters));
}

/** Returns the debits of the paid months, oldest first, with what settles each one. */
export function selectPaidDebits(db, { tenant, monthCount }) {
  return queryRows(
    db,
    sql`
      SELECT to_char(date, 'YYYY-MM') AS month, category, amount_cents, settlement.*,
        amount_cents - paid_cents - waived_cents AS remaining_cents
      FROM ${buildVisibleEntries(tenant)}
      CROSS JOIN LATERAL (
        SELECT
          coalesce(sum(allocation.amount_cents) FILTER (WHERE credit.kind = 'payment'), 0)
            AS paid_cents,
          coalesce(sum(allocation.amount_cents) FILTER (WHERE credit.kind = 'adjustment'), 0)
            AS waived_cents,
          max(allocation.created_at) AS settled_at,
          coalesce(
            json_agg(
              json_build_object('date', payments.date, 'method', method, 'source', source)
            ) FILTER (WHERE credit.kind = 'payment'),
            '[]'
          ) AS payments
        FROM ledger_allocations AS allocation
        JOIN ledger_entries AS credit ON credit.id = credit_entry_id
        LEFT JOIN payments ON payments.id = credit.payment_id
        WHERE ${SETTLES_ENTRY}
      ) AS settlement
      WHERE ${IS_CHARGED} AND to_char(date, 'YYYY-MM') IN (
        SELECT month FROM (${buildPaidMonthsQuery({ tenant, monthCount })}) AS paid_months
      )
      ORDER BY date, sequence_number`,
  );
}

import { empty } from 'sql-template-tag';
import { buildJsonArray, filterBy, queryRow, sql } from '../../db/queries.js';
import { buildTimeCursor, paginateByTime } from '../../http/timePagination.js';

/** The end of what `userId` can read of a lease. Without `userId`, the reader is the landlord. */
export function buildVisibleUntil({ leaseId, userId }) {
  if (!userId) return sql`'infinity'::timestamptz`;
  return sql`(
    SELECT visible_until FROM lease_access
    WHERE lease_access.user_id = ${userId} AND lease_access.lease_id = ${leaseId}
  )`;
}

function filterByYear(year) {
  if (!year) return empty;
  return sql`AND date BETWEEN make_date(${year}, 1, 1) AND make_date(${year}, 12, 31)`;
}

// One index probe per year. With EXISTS, the planner could join every entry of a long ledger.
const LEDGER_YEARS = sql`ARRAY(
  SELECT year
  FROM generate_series(
    (SELECT date_part('year', max(date))::integer FROM entries),
    (SELECT date_part('year', min(date))::integer FROM entries),
    -1
  ) AS year
  WHERE (SELECT true FROM entries WHERE true ${filterByYear(sql`year`)} LIMIT 1)
)`;

/**
 * Returns `{ rows, years }`: the input of `buildPage`, and each year that has an entry.
 * Each filter selects consecutive entries, so running balances start from one opening balance.
 */
export function selectLedger(db, { leaseId, userId, entryId, year, ...page }) {
  return queryRow(
    db,
    sql`
      WITH reader AS MATERIALIZED (
        SELECT ${buildVisibleUntil({ leaseId, userId })} AS visible_until
      ),
      -- Unlike a join with reader, a scalar subquery keeps the index order of the entries.
      entries AS NOT MATERIALIZED (
        SELECT entries.* FROM (SELECT (SELECT visible_until FROM reader)) AS access
        CROSS JOIN LATERAL list_ledger_entries(${leaseId}, visible_until) AS entries
      ),
      page AS (
        SELECT * FROM entries
        WHERE true ${filterBy(sql`id`, entryId)} ${filterByYear(year)}
        ${paginateByTime(sql`date`, page)}
      ),
      opening AS (
        SELECT coalesce(sum(amount_cents), 0) AS balance_cents FROM entries
        WHERE (date, sequence_number) < (
          SELECT date, sequence_number FROM page ORDER BY date, sequence_number LIMIT 1
        )
      ),
      page_rows AS (
        SELECT id, lease_id AS "leaseId", date, label, kind, category,
          amount_cents AS "amountCents", payment_id AS "paymentId",
          (SELECT balance_cents FROM opening)
            + sum(amount_cents) OVER (ORDER BY date, sequence_number) AS "runningBalanceCents",
          payment.method AS "paymentMethod",
          kind = 'payment' AND payment.is_reversed AS "isReversed",
          ${buildTimeCursor(sql`date`)} AS cursor
        FROM page
        LEFT JOIN LATERAL (
          SELECT method, reversed_at < (SELECT visible_until FROM reader) IS TRUE AS is_reversed
          FROM payments WHERE lease_id = page.lease_id AND id = page.payment_id
        ) AS payment ON true
        ORDER BY date DESC, sequence_number DESC
      )
      SELECT ${buildJsonArray(sql`SELECT * FROM page_rows`)} AS rows, ${LEDGER_YEARS} AS years`,
  );
}

export function findEntryLease(db, { landlordId, entryId }) {
  return queryRow(
    db,
    sql`
      SELECT leases.id FROM ledger_entries
      JOIN leases ON leases.id = ledger_entries.lease_id
      WHERE ledger_entries.id = ${entryId} AND leases.landlord_id = ${landlordId}`,
  );
}

export function selectBalance(db, { leaseId, userId }) {
  // Unpaid debits sum to a positive balance, so a settled ledger needs no read of its allocations.
  // Without OFFSET 0, the subquery becomes an argument, and the planner cannot inline the functions.
  return queryRow(
    db,
    sql`
      SELECT balance_cents,
        ARRAY(
          SELECT json_build_object(
            'id', id, 'date', date, 'label', label, 'kind', kind, 'category', category,
            'remainingCents', remaining_cents
          )
          FROM list_debits(${leaseId}, visible_until)
          WHERE balance_cents > 0 AND remaining_cents > 0
          ORDER BY date, sequence_number
        ) AS open_items
      FROM (SELECT ${buildVisibleUntil({ leaseId, userId })} AS visible_until OFFSET 0) AS reader
      CROSS JOIN LATERAL get_balance(${leaseId}, visible_until)`,
  );
}

export function insertLedgerEntry(db, entry) {
  return queryRow(
    db,
    sql`
      INSERT INTO ledger_entries (
        lease_id, date, label, kind, category, amount_cents, payment_id, created_at
      )
      VALUES (
        ${entry.leaseId}, ${entry.date}, ${entry.label}, ${entry.kind}, ${entry.category},
        ${entry.amountCents}, ${entry.paymentId}, ${entry.createdAt}
      )
      RETURNING id`,
  );
}

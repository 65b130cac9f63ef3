import { empty } from 'sql-template-tag';
import { filterBy, queryColumn, queryRow, queryRows, sql } from '../../db/queries.js';
import { buildTimeCursor, paginateByTime } from '../../http/timePagination.js';

/** The end of what `userId` can read of a lease. Without `userId`, the reader is the landlord. */
export function buildVisibleUntil({ leaseId, userId }) {
  if (!userId) return sql`'infinity'::timestamptz`;
  return sql`(
    SELECT visible_until FROM lease_access
    WHERE lease_access.user_id = ${userId} AND lease_access.lease_id = ${leaseId}
  )`;
}

function buildVisibleEntriesQuery({ leaseId, userId }) {
  return sql`
    SELECT entries.*
    FROM (SELECT ${buildVisibleUntil({ leaseId, userId })} AS visible_until) AS reader
    CROSS JOIN LATERAL list_ledger_entries(${leaseId}, visible_until) AS entries`;
}

function filterByYear(year) {
  if (!year) return empty;
  return sql`AND date BETWEEN make_date(${year}, 1, 1) AND make_date(${year}, 12, 31)`;
}

/** Each filter selects consecutive entries, so running balances start from one opening balance. */
export function selectLedgerEntries(db, { leaseId, userId, entryId, year, ...page }) {
  return queryRows(
    db,
    sql`
      WITH entries AS NOT MATERIALIZED (${buildVisibleEntriesQuery({ leaseId, userId })}),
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
      )
      SELECT id, lease_id, date, label, kind, category, amount_cents, payment_id,
        (SELECT balance_cents FROM opening)
          + sum(amount_cents) OVER (ORDER BY date, sequence_number) AS running_balance_cents,
        (SELECT method FROM payments WHERE payments.id = page.payment_id) AS payment_method,
        kind = 'payment' AND EXISTS (
          SELECT FROM entries WHERE payment_id = page.payment_id AND kind = 'adjustment'
        ) AS is_reversed,
        ${buildTimeCursor(sql`date`)} AS cursor
      FROM page
      ORDER BY date DESC, sequence_number DESC`,
  );
}

export function selectLedgerYears(db, { leaseId, userId }) {
  return queryColumn(
    db,
    sql`
      SELECT DISTINCT date_part('year', date)::integer AS year
      FROM (${buildVisibleEntriesQuery({ leaseId, userId })}) AS entries
      ORDER BY year DESC`,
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
          WHERE remaining_cents > 0
          ORDER BY date, sequence_number
        ) AS open_items
      FROM (SELECT ${buildVisibleUntil({ leaseId, userId })} AS visible_until) AS reader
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

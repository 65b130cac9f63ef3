import { createBatchedRowQuery } from '../../db/batchedQuery.js';
import { queryRow, sql } from '../../db/queries.js';
import { LEASE_SUMMARY_JSON } from '../account/account.repository.js';
import { ACCEPTS_BANK_TRANSFER } from '../bankTransfers/bankTransfers.repository.js';
import { buildLandlordToday, LANDLORD_JSON } from '../landlords/landlords.repository.js';
import { buildInProgressCondition } from '../payments/payments.repository.js';
import {
  buildNextEvent,
  buildOpenIncidents,
  buildPendingDocuments,
  buildThreadsClause,
  buildUnreadCounts,
} from './sections.repository.js';

// Unpaid debits sum to a positive balance, so subtracting the few that are not yet due avoids
// reading the allocations of the whole history.
const UPCOMING_DEBITS = sql`
  SELECT coalesce(sum(remaining_cents), 0)::bigint AS remaining_cents, min(date) AS first_date
  FROM list_debits(leases.id, lease_access.visible_until)
  WHERE date >= calendar.today AND remaining_cents > 0`;

function buildPendingPaymentJson(currentTime) {
  return sql`(
    SELECT json_build_object(
      'id', payments.id, 'amountCents', payments.amount_cents,
      'isOwn', payments.user_id IS NOT DISTINCT FROM lease_access.user_id,
      'isSubmitted', payments.is_submitted
    )
    FROM payments
    WHERE payments.lease_id = leases.id AND payments.created_at < lease_access.visible_until
      AND ${buildInProgressCondition(currentTime)}
  )`;
}

// OFFSET 0 stops the planner from repeating the time zone conversion at each use of today.
export const findHome = createBatchedRowQuery(
  { userId: 'uuid', leaseId: 'uuid', currentTime: 'timestamptz' },
  ({ userId, leaseId, currentTime }) => sql`
    ${buildThreadsClause({ userId })}
    SELECT calendar.today, ${LEASE_SUMMARY_JSON} AS lease, ${LANDLORD_JSON} AS landlord,
      balance.balance_cents,
      greatest(0, balance.balance_cents - upcoming_debits.remaining_cents) AS overdue_cents,
      upcoming_debits.first_date AS balance_due_date,
      next_due.due_date AS next_due_date,
      next_due.amount_cents AS next_due_amount_cents,
      next_due.amount_cents IS NOT NULL AND NOT next_due.is_posted AS is_next_due_amount_estimated,
      ${ACCEPTS_BANK_TRANSFER} AS accepts_bank_transfer,
      ${buildPendingPaymentJson(currentTime)} AS pending_payment,
      ${buildPendingDocuments({ userId, leaseId })} AS pending_documents,
      ${buildOpenIncidents({ leaseId })} AS open_incidents,
      ${buildNextEvent({ userId, leaseId, currentTime })} AS next_event,
      ${buildUnreadCounts({ userId, leaseId })} AS unread_counts
    FROM lease_access
    JOIN leases ON leases.id = lease_access.lease_id
    JOIN residences ON residences.id = lease_access.residence_id
    JOIN landlords ON landlords.id = leases.landlord_id
    CROSS JOIN LATERAL (SELECT ${buildLandlordToday(currentTime)} AS today OFFSET 0) AS calendar
    CROSS JOIN LATERAL get_balance(leases.id, lease_access.visible_until) AS balance
    CROSS JOIN LATERAL (${UPCOMING_DEBITS}) AS upcoming_debits
    LEFT JOIN LATERAL get_next_due(leases, calendar.today) AS next_due
      ON lease_access.status = 'active'
    WHERE lease_access.user_id = ${userId} AND lease_access.lease_id = ${leaseId}`,
);

export function findUnreadCounts(db, { userId, leaseId }) {
  return queryRow(
    db,
    sql`
      ${buildThreadsClause({ userId })}
      SELECT ${buildUnreadCounts({ userId, leaseId })} AS unread_counts`,
  );
}

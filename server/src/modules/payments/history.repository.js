import { filterBy, queryJsonRows, queryRow, sql } from '../../db/queries.js';
import { buildTimeCursor, paginateByTime } from '../../http/timePagination.js';
import { buildVisibleUntil } from '../ledger/ledger.repository.js';
import { RECEIPT_JSON } from '../receipts/receipts.repository.js';
import { buildInProgressCondition } from './payments.repository.js';

const API_COLUMNS = sql`
  id, lease_id AS "leaseId", user_id AS "userId", amount_cents AS "amountCents", date, method,
  source, status, is_submitted AS "isSubmitted", failure_reason AS "failureReason",
  provider_ref AS "providerRef", format_iso_time(created_at) AS "createdAt",
  CASE WHEN reversed_at < reader.visible_until
    THEN json_build_object('reason', reversal_reason, 'reversedAt', reversed_at)
  END AS reversal,
  ${RECEIPT_JSON} AS receipt`;

/** The FROM and WHERE clauses for what `userId` can read, or the landlord without `userId`. */
function buildVisiblePaymentsSource({ landlordId, userId, leaseId = sql`payments.lease_id` }) {
  // OFFSET 0 stops the planner from repeating the subquery at each use of visible_until.
  return sql`
    FROM payments
    CROSS JOIN LATERAL (
      SELECT ${buildVisibleUntil({ leaseId, userId })} AS visible_until OFFSET 0
    ) AS reader
    WHERE landlord_id = ${landlordId} AND created_at < reader.visible_until`;
}

function selectPaymentsWhere(db, { landlordId, userId, leaseId, cursor, limit }, condition) {
  return queryJsonRows(
    db,
    sql`
      SELECT ${API_COLUMNS}, ${buildTimeCursor(sql`date`)} AS cursor
      ${buildVisiblePaymentsSource({ landlordId, userId, leaseId })}
        AND (${condition}) ${filterBy(sql`lease_id`, leaseId)}
      ${paginateByTime(sql`date`, { cursor, limit })}`,
  );
}

export function findVisiblePayment(db, { landlordId, userId, paymentId }) {
  return queryRow(
    db,
    sql`
      SELECT ${API_COLUMNS}
      ${buildVisiblePaymentsSource({ landlordId, userId })} AND id = ${paymentId}`,
  );
}

export function selectLandlordPayments(db, parameters) {
  return selectPaymentsWhere(db, parameters, sql`true`);
}

/** Omits the checkouts that were cancelled or expired without being submitted. */
export function selectTenantPayments(db, { currentTime, ...parameters }) {
  return selectPaymentsWhere(
    db,
    parameters,
    sql`is_submitted OR failure_reason = 'declined' OR ${buildInProgressCondition(currentTime)}`,
  );
}

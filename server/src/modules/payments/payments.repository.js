import { executeStatement, queryColumn, queryRow, queryRows, sql } from '../../db/queries.js';

const STORED_COLUMNS = sql`
  id, landlord_id, lease_id, user_id, amount_cents, date, method, source, status, is_submitted,
  failure_reason, provider_ref, checkout_url, checkout_expires_at, reversal_reason, reversed_at,
  created_at`;

/** Matches a pending `payments` row, unless it is a checkout that expired unsubmitted. */
export function buildInProgressCondition(currentTime) {
  return sql`(
    payments.status = 'pending'
    AND (payments.is_submitted OR payments.checkout_expires_at > ${currentTime})
  )`;
}

export function findPayment(db, { paymentId }) {
  return queryRow(db, sql`SELECT ${STORED_COLUMNS} FROM payments WHERE id = ${paymentId}`);
}

export function findPendingPayment(db, { leaseId }) {
  return queryRow(
    db,
    sql`SELECT ${STORED_COLUMNS} FROM payments WHERE lease_id = ${leaseId} AND status = 'pending'`,
  );
}

/** The lease's tenants, and those removed since the payment was created. */
export function selectPaymentReaderIds(db, { leaseId, createdAt }) {
  return queryColumn(
    db,
    sql`SELECT user_id FROM lease_access WHERE lease_id = ${leaseId} AND visible_until > ${createdAt}`,
  );
}

export function selectStalePayments(db, { currentTime, createdBefore }) {
  return queryRows(
    db,
    sql`
      SELECT ${STORED_COLUMNS} FROM payments
      WHERE status = 'pending'
        AND (created_at < ${createdBefore} OR NOT ${buildInProgressCondition(currentTime)})
      ORDER BY created_at`,
  );
}

export function insertPayment(db, payment) {
  return queryRow(
    db,
    sql`
      INSERT INTO payments (
        landlord_id, lease_id, user_id, amount_cents, date, method, source, status, is_submitted,
        checkout_expires_at, created_at
      )
      VALUES (
        ${payment.landlordId}, ${payment.leaseId}, ${payment.userId}, ${payment.amountCents},
        ${payment.date}, ${payment.method}, ${payment.source}, ${payment.status},
        ${payment.isSubmitted}, ${payment.checkoutExpiresAt}, ${payment.createdAt}
      )
      RETURNING ${STORED_COLUMNS}`,
  );
}

export function savePayment(db, payment) {
  return executeStatement(
    db,
    sql`
      UPDATE payments
      SET date = ${payment.date}, status = ${payment.status}, is_submitted = ${payment.isSubmitted},
        failure_reason = ${payment.failureReason}, provider_ref = ${payment.providerRef},
        checkout_url = ${payment.checkoutUrl}, checkout_expires_at = ${payment.checkoutExpiresAt},
        reversal_reason = ${payment.reversalReason}, reversed_at = ${payment.reversedAt}
      WHERE id = ${payment.id}`,
  );
}

/** Returns null when the alert already exists. */
export function insertPaymentAlert(db, { paymentId, type, providerRef }) {
  return queryRow(
    db,
    sql`
      INSERT INTO payment_alerts (payment_id, type, provider_ref)
      VALUES (${paymentId}, ${type}, ${providerRef})
      ON CONFLICT DO NOTHING
      RETURNING payment_id`,
  );
}

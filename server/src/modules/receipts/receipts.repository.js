import { executeStatement, queryColumn, queryRow, sql } from '../../db/queries.js';

const PAYMENT_RECEIPT_QUERY = sql`
  SELECT json_build_object(
    'fileKey', file_key, 'number', number, 'periodLabel', period_label,
    'id', receipts.id, 'paymentId', payment_id, 'issuedAt', issued_at, 'periods', periods
  )
  FROM receipts
  WHERE receipts.lease_id = payments.lease_id AND payment_id = payments.id`;

/**
 * The API's Receipt for the query's `payments` row. The first subquery has the condition of the
 * index short_receipts_by_lease, and the second one reads a longer receipt from the table.
 */
export const RECEIPT_JSON = sql`coalesce(
  (${PAYMENT_RECEIPT_QUERY} AND json_array_length(periods) <= 12),
  (${PAYMENT_RECEIPT_QUERY})
)`;

function findReceiptWhere(db, condition) {
  return queryRow(
    db,
    sql`SELECT id, file_key, number, period_label, content, issued_at FROM receipts WHERE ${condition}`,
  );
}

export function findReceiptByFile(db, { fileKey }) {
  return findReceiptWhere(db, sql`file_key = ${fileKey}`);
}

export function findReceiptByPayment(db, { paymentId }) {
  return findReceiptWhere(db, sql`payment_id = ${paymentId}`);
}

export function selectOutdatedReceiptPaymentIds(
  db,
  { leaseId, reopenedMonths, reallocatedPaymentIds },
) {
  return queryColumn(
    db,
    sql`
      SELECT payment_id FROM receipts
      JOIN payments ON payments.id = payment_id
      WHERE payments.lease_id = ${leaseId} AND (
        payment_id = ANY(${reallocatedPaymentIds})
        OR EXISTS (
          SELECT FROM json_to_recordset(periods) AS period (month text, "isPaidInFull" boolean)
          WHERE "isPaidInFull" AND month = ANY(${reopenedMonths})
        )
      )
      ORDER BY sequence_number`,
  );
}

export function incrementReceiptCount(db, { landlordId, year }) {
  return queryRow(
    db,
    sql`
      INSERT INTO receipt_counters (landlord_id, year, receipt_count)
      VALUES (${landlordId}, ${year}, 1)
      ON CONFLICT (landlord_id, year) DO UPDATE SET receipt_count = receipt_counters.receipt_count + 1
      RETURNING receipt_count`,
  );
}

export function insertReceipt(db, receipt) {
  return executeStatement(
    db,
    sql`
      INSERT INTO receipts (
        landlord_id, lease_id, payment_id, file_key, number, period_label, periods, content, issued_at
      )
      VALUES (
        ${receipt.landlordId}, ${receipt.leaseId}, ${receipt.paymentId}, ${receipt.fileKey},
        ${receipt.number}, ${receipt.periodLabel}, ${JSON.stringify(receipt.periods)},
        ${receipt.content}, ${receipt.issuedAt}
      )`,
  );
}

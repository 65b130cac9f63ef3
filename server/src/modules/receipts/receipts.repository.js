import { executeStatement, queryColumn, queryRow, sql } from '../../db/queries.js';

/** The API's Receipt for the query's `payments` row. */
export const RECEIPT_JSON = sql`(
  SELECT json_build_object(
    'fileKey', file_key, 'number', number, 'periodLabel', period_label,
    'id', receipts.id, 'paymentId', payment_id, 'issuedAt', issued_at,
    'periods', ARRAY(
      SELECT to_json(period) FROM jsonb_to_recordset(content -> 'periods')
        AS period (month text, "isPaidInFull" boolean, "remainingCents" bigint)
    )
  )
  FROM receipts
  WHERE payment_id = payments.id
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
      WHERE lease_id = ${leaseId} AND (
        payment_id = ANY(${reallocatedPaymentIds})
        OR EXISTS (
          SELECT FROM jsonb_to_recordset(content -> 'periods')
            AS period (month text, "isPaidInFull" boolean)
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
        landlord_id, payment_id, file_key, number, period_label, content, issued_at
      )
      VALUES (
        ${receipt.landlordId}, ${receipt.paymentId}, ${receipt.fileKey}, ${receipt.number},
        ${receipt.periodLabel}, ${receipt.content}, ${receipt.issuedAt}
      )`,
  );
}

import { queryRow, sql } from '../../db/queries.js';
import { buildInProgressCondition } from '../payments/payments.repository.js';

/** The query must join `landlords` and `lease_access`. */
export const ACCEPTS_BANK_TRANSFER = sql`
  (landlords.bank_account IS NOT NULL AND lease_access.status = 'active')`;

/** Returns null when the landlord has no bank account, or the lease has ended for `userId`. */
export function findTransferState(db, { userId, leaseId, currentTime }) {
  // The user's own checkout moves no money until they submit it, whereas a co-tenant's can.
  return queryRow(
    db,
    sql`
      SELECT landlords.name AS landlord_name, bank_account, iban_changed_at, payment_reference,
        balance_cents,
        EXISTS (
          SELECT FROM payments
          WHERE payments.lease_id = leases.id AND ${buildInProgressCondition(currentTime)}
            AND (payments.is_submitted OR payments.user_id <> lease_access.user_id)
        ) AS is_payment_in_progress
      FROM lease_access
      JOIN leases ON leases.id = lease_access.lease_id
      JOIN landlords ON landlords.id = leases.landlord_id
      CROSS JOIN LATERAL get_balance(leases.id)
      WHERE lease_access.user_id = ${userId} AND lease_access.lease_id = ${leaseId}
        AND ${ACCEPTS_BANK_TRANSFER}`,
  );
}

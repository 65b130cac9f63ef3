import { sql } from '../../db/queries.js';
import { ValidationError } from '../../errors.js';
import { buildLandlordToday } from '../landlords/landlords.repository.js';

export const RENEWAL_LEAD_DAYS = 30;

export function validateExpiryDate({ type, expiryDate }) {
  if (expiryDate && type !== 'certificate') {
    throw new ValidationError([
      { field: 'expiryDate', message: `requires type "certificate", not "${type}"` },
    ]);
  }
}

/** The expiry status of a `documents` row on its landlord's date, or NULL without `expiry_date`. */
export function buildExpiryStatus(currentTime) {
  const today = buildLandlordToday(currentTime);
  return sql`(
    SELECT CASE
      WHEN documents.expiry_date < ${today} THEN 'expired'
      WHEN documents.expiry_date - ${today} <= ${RENEWAL_LEAD_DAYS} THEN 'expires_soon'
      ELSE 'valid'
    END
    FROM landlords
    WHERE landlords.id = documents.landlord_id AND documents.expiry_date IS NOT NULL
  )`;
}

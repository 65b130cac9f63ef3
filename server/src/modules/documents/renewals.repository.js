import { queryRow, queryRows, sql } from '../../db/queries.js';
import { buildDaytimeLandlords } from '../landlords/daytimeLandlords.js';
import { buildExpiryStatus, RENEWAL_LEAD_DAYS } from './documentExpiry.js';

// A certificate that names no lease is renewed while its owner has any active lease.
const IS_RENEWAL_DUE = sql`
  documents.landlord_id = daytime_landlords.id
  AND documents.status IN ('available', 'signed')
  AND documents.expiry_date <= today + ${RENEWAL_LEAD_DAYS}::integer
  AND documents.expiry_date IS DISTINCT FROM documents.renewal_expiry_date
  AND NOT EXISTS (
    SELECT FROM documents AS renewals WHERE renewals.renewed_document_id = documents.id
  )
  AND EXISTS (
    SELECT FROM lease_access JOIN leases ON leases.id = lease_access.lease_id
    WHERE lease_access.user_id = documents.personal_user_id AND lease_access.status = 'active'
      AND (documents.lease_id IS NULL OR documents.lease_id = leases.id)
      AND (leases.end_date IS NULL OR leases.end_date >= today)
  )`;

export function selectCertificatesToRenew(db, { currentTime }) {
  return queryRows(
    db,
    sql`
      WITH daytime_landlords AS (${buildDaytimeLandlords(currentTime)})
      SELECT documents.id AS document_id, documents.landlord_id, documents.lease_id
      FROM documents, daytime_landlords
      WHERE ${IS_RENEWAL_DUE}
      ORDER BY documents.expiry_date`,
  );
}

/** Records the renewal and returns the certificate, or null when its renewal is no longer due. */
export function claimRenewal(transaction, { documentId, currentTime }) {
  return queryRow(
    transaction,
    sql`
      WITH daytime_landlords AS (${buildDaytimeLandlords(currentTime)})
      UPDATE documents SET renewal_expiry_date = expiry_date
      FROM daytime_landlords
      WHERE documents.id = ${documentId} AND ${IS_RENEWAL_DUE}
      RETURNING owner_user_id, title, expiry_date,
        ${buildExpiryStatus(currentTime)} AS expiry_status,
        (
          SELECT coalesce(users.locale, landlords.locale)
          FROM users JOIN landlords ON landlords.id = users.landlord_id
          WHERE users.id = documents.owner_user_id
        ) AS owner_locale`,
  );
}

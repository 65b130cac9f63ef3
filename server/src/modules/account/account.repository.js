import { executeStatement, queryRows, sql } from '../../db/queries.js';
import { LANDLORD_JSON } from '../landlords/landlords.repository.js';
import { DEFAULT_LEASE_ORDER } from '../leases/leases.repository.js';
import { buildCanSignInCondition, USER_COLUMNS } from '../users/users.repository.js';

/** The API's LeaseSummary. The query must join `lease_access` and its `residences` row. */
export const LEASE_SUMMARY_JSON = sql`
  json_build_object(
    'id', lease_access.lease_id, 'residenceName', residences.name, 'city', residences.city,
    'unitLabel', lease_access.unit_label, 'startDate', lease_access.start_date,
    'endDate', lease_access.end_date, 'status', lease_access.status
  )`;

export function selectAccounts(db, { email, currentTime }) {
  return queryRows(
    db,
    sql`
      SELECT ${USER_COLUMNS}, users.locale, users.notification_preferences,
        ${LANDLORD_JSON} AS landlord,
        (
          SELECT coalesce(json_agg(${LEASE_SUMMARY_JSON} ORDER BY ${DEFAULT_LEASE_ORDER}), '[]')
          FROM lease_access
          JOIN residences ON residences.id = lease_access.residence_id
          WHERE lease_access.user_id = users.id
        ) AS leases
      FROM users
      JOIN landlords ON landlords.id = users.landlord_id
      WHERE users.email = ${email} AND ${buildCanSignInCondition(currentTime)}
      ORDER BY users.sequence_number DESC`,
  );
}

/** An undefined `locale`, and each kind missing from `notificationPreferences`, keeps its value. */
export function savePreferences(db, { userId, locale, notificationPreferences = {} }) {
  return executeStatement(
    db,
    sql`
      UPDATE users
      SET locale = coalesce(${locale}, locale),
        notification_preferences = notification_preferences || ${notificationPreferences}
      WHERE id = ${userId}`,
  );
}

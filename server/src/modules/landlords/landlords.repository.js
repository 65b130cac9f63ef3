import { executeStatement, queryColumn, queryRow, sql } from '../../db/queries.js';

/** The `landlords` row as one JSON value. `presentLandlord` turns it into the API's Landlord. */
export const LANDLORD_JSON = sql`
  json_build_object(
    'id', landlords.id, 'name', landlords.name, 'address', landlords.address,
    'logoFileKey', landlords.logo_file_key, 'primaryColor', landlords.primary_color,
    'accentColor', landlords.accent_color, 'currency', landlords.currency,
    'onlinePaymentEnabled', landlords.online_payment_enabled,
    'timeZone', landlords.time_zone, 'locale', landlords.locale
  )`;

/** The SQL date of `currentTime` in the time zone of the `landlords` row. */
export function buildLandlordToday(currentTime) {
  return sql`(${currentTime}::timestamptz AT TIME ZONE landlords.time_zone)::date`;
}

const STORED_COLUMNS = sql`
  id, name, address, logo_file_key, primary_color, accent_color, currency, online_payment_enabled,
  time_zone, locale, payment_profile_id, bank_account, last_iban, iban_changed_at`;

function buildLandlordQuery(landlordId) {
  return sql`SELECT ${STORED_COLUMNS} FROM landlords WHERE id = ${landlordId}`;
}

export function findLandlord(db, { landlordId }) {
  return queryRow(db, buildLandlordQuery(landlordId));
}

export function findLandlordWithToday(db, { landlordId, currentTime }) {
  return queryRow(
    db,
    sql`
      SELECT ${STORED_COLUMNS}, ${buildLandlordToday(currentTime)} AS today
      FROM landlords WHERE id = ${landlordId}`,
  );
}

export function lockLandlord(transaction, { landlordId }) {
  return queryRow(transaction, sql`${buildLandlordQuery(landlordId)} FOR NO KEY UPDATE`);
}

export function findApiKeyOwner(db, { apiKeyHash }) {
  return queryRow(
    db,
    sql`SELECT id AS landlord_id FROM landlords WHERE api_key_hash = ${apiKeyHash}`,
  );
}

export function findTimeZone(db, { name }) {
  return queryRow(
    db,
    sql`SELECT name FROM pg_timezone_names WHERE name = ${name} AND name ~ '^([A-Z][a-z]+/|UTC$)'`,
  );
}

export function selectSignedInUserIds(db, { landlordId }) {
  return queryColumn(
    db,
    sql`
      SELECT id FROM users
      WHERE landlord_id = ${landlordId} AND email IN (SELECT email FROM sessions)`,
  );
}

export function insertLandlord(db, { name, paymentProfileId, apiKeyHash, createdAt }) {
  return queryRow(
    db,
    sql`
      INSERT INTO landlords (name, payment_profile_id, api_key_hash, created_at)
      VALUES (${name}, ${paymentProfileId}, ${apiKeyHash}, ${createdAt})
      RETURNING id`,
  );
}

export function saveLandlord(db, landlord) {
  return executeStatement(
    db,
    sql`
      UPDATE landlords
      SET name = ${landlord.name}, address = ${landlord.address},
        logo_file_key = ${landlord.logoFileKey}, primary_color = ${landlord.primaryColor},
        accent_color = ${landlord.accentColor}, time_zone = ${landlord.timeZone},
        locale = ${landlord.locale}, online_payment_enabled = ${landlord.onlinePaymentEnabled},
        bank_account = ${landlord.bankAccount}, last_iban = ${landlord.lastIban},
        iban_changed_at = ${landlord.ibanChangedAt}
      WHERE id = ${landlord.id}`,
  );
}

/** An undefined `paymentProfileId` or `apiKeyHash` keeps the stored value. */
export function saveLandlordCredentials(db, { landlordId, paymentProfileId, apiKeyHash }) {
  return queryRow(
    db,
    sql`
      UPDATE landlords
      SET payment_profile_id = coalesce(${paymentProfileId}, payment_profile_id),
        api_key_hash = coalesce(${apiKeyHash}, api_key_hash)
      WHERE id = ${landlordId}
      RETURNING id AS landlord_id, payment_profile_id`,
  );
}

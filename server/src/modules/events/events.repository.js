import { executeStatement, filterBy, queryRow, queryRows, sql } from '../../db/queries.js';
import { paginateNewestFirst } from '../../http/pagination.js';
import { buildResidenceAccessQuery } from '../residences/residences.repository.js';

const EVENT_COLUMNS = sql`
  id, residence_id AS "residenceId", lease_id AS "leaseId", incident_id AS "incidentId", type, title,
  format_iso_time(start_at) AS "startAt", format_iso_time(end_at) AS "endAt", place`;

/**
 * The events that the user sees on the lease and that have not ended, by start time.
 * `to_json` of a row is the API's Event.
 */
export function buildUpcomingEventsQuery({ userId, leaseId, currentTime, limit }) {
  // No index covers listed_until, so a wider condition that has one skips the past events.
  return sql`
    SELECT ${EVENT_COLUMNS} FROM event_listings
    JOIN ${buildResidenceAccessQuery({ userId, leaseId })} AS access USING (residence_id)
    WHERE (lease_id IS NULL OR lease_id = ${leaseId})
      AND coalesce(end_at, start_at) > ${currentTime}::timestamptz - interval '2 days'
      AND listed_until > ${currentTime} AND greatest(created_at, edited_at) < visible_until
    ORDER BY start_at, sequence_number
    LIMIT ${limit}`;
}

/** The appointments of a row named `incidents`, which has the caller's `visible_until`. */
export const INCIDENT_APPOINTMENTS = sql`ARRAY(
  SELECT to_json(event) FROM (
    SELECT ${EVENT_COLUMNS} FROM events
    WHERE incident_id = incidents.id AND greatest(created_at, edited_at) < incidents.visible_until
    ORDER BY start_at, sequence_number
  ) AS event
)`;

function buildEventQuery({ landlordId, eventId }) {
  return sql`SELECT ${EVENT_COLUMNS} FROM events WHERE id = ${eventId} AND landlord_id = ${landlordId}`;
}

export function findEvent(db, parameters) {
  return queryRow(db, buildEventQuery(parameters));
}

export function lockEvent(transaction, parameters) {
  return queryRow(transaction, sql`${buildEventQuery(parameters)} FOR UPDATE`);
}

export async function isEventUpcoming(db, { eventId, currentTime }) {
  const { listedUntil } = await queryRow(
    db,
    sql`SELECT listed_until FROM event_listings WHERE id = ${eventId}`,
  );
  return listedUntil > currentTime;
}

export function selectEvents(db, { landlordId, residenceId, leaseId, ...page }) {
  return queryRows(
    db,
    sql`
      SELECT ${EVENT_COLUMNS}, sequence_number AS cursor FROM events
      WHERE landlord_id = ${landlordId}
        ${filterBy(sql`residence_id`, residenceId)} ${filterBy(sql`lease_id`, leaseId)}
      ${paginateNewestFirst(sql`sequence_number`, page)}`,
  );
}

export function insertEvent(db, event) {
  return queryRow(
    db,
    sql`
      INSERT INTO events (
        landlord_id, residence_id, lease_id, incident_id, type, title, start_at, end_at, place,
        created_at
      )
      VALUES (
        ${event.landlordId}, ${event.residenceId}, ${event.leaseId}, ${event.incidentId},
        ${event.type}, ${event.title}, ${event.startAt}, ${event.endAt}, ${event.place},
        ${event.createdAt}
      )
      RETURNING ${EVENT_COLUMNS}`,
  );
}

export function saveEvent(db, { id, incidentId, type, title, startAt, endAt, place, editedAt }) {
  return queryRow(
    db,
    sql`
      UPDATE events
      SET type = ${type}, title = ${title}, start_at = ${startAt}, end_at = ${endAt},
        place = ${place}, incident_id = ${incidentId}, edited_at = ${editedAt}
      WHERE id = ${id}
      RETURNING ${EVENT_COLUMNS}`,
  );
}

export function moveLeaseEvents(db, { leaseId, residenceId }) {
  return executeStatement(
    db,
    sql`
      UPDATE events SET residence_id = ${residenceId}
      WHERE lease_id = ${leaseId} AND residence_id <> ${residenceId}`,
  );
}

export function deleteEventRow(db, { eventId }) {
  return executeStatement(db, sql`DELETE FROM events WHERE id = ${eventId}`);
}

import { executeStatement, filterBy, queryRow, queryRows, sql } from '../../db/queries.js';
import { paginateNewestFirst } from '../../http/pagination.js';
import { INCIDENT_APPOINTMENTS } from '../events/events.repository.js';
import { buildLandlordUnreadCount } from '../messages/readReceipts.repository.js';
import { buildIncidentRatings } from './ratings.repository.js';

const REPORT_COLUMNS = sql`
  id, sequence_number, incidents.lease_id, incidents.user_id, category, room, text, is_urgent,
  is_entry_allowed, availability, created_at`;

/** The status that an `incidents` row had at `visibleUntil`. */
export function buildVisibleStatus(visibleUntil) {
  return sql`
    CASE
      WHEN incidents.resolved_at < ${visibleUntil} THEN 'resolved'
      WHEN incidents.in_progress_at < ${visibleUntil} THEN 'in_progress'
      ELSE 'received'
    END`;
}

/** The incidents as `caller` reads them, each with `visible_until` and `can_reply`. */
function buildReadableIncidents({ landlordId, userId }) {
  if (!userId) {
    return sql`(
      SELECT *, 'infinity'::timestamptz AS visible_until, true AS can_reply FROM incidents
      WHERE landlord_id = ${landlordId}
    ) AS incidents`;
  }
  return sql`(
    SELECT ${REPORT_COLUMNS}, visible_until, can_reply, changes.*,
      ${buildVisibleStatus(sql`visible_until`)} AS status,
      coalesce(changes.resolved_at, changes.in_progress_at, created_at) AS updated_at
    FROM incidents
    JOIN incident_access ON incident_access.incident_id = incidents.id
    CROSS JOIN LATERAL (
      SELECT
        CASE WHEN in_progress_at < visible_until THEN in_progress_at END AS in_progress_at,
        CASE WHEN resolved_at < visible_until THEN resolved_at END AS resolved_at
    ) AS changes
    WHERE incident_access.user_id = ${userId}
  ) AS incidents`;
}

function buildUnreadCount({ userId }) {
  if (!userId) return buildLandlordUnreadCount(sql`incidents.id`);
  return sql`(
    SELECT unread_count FROM unread_message_counts
    WHERE user_id = ${userId} AND thread_type = 'incident' AND thread_id = incidents.id
  )`;
}

function buildIncidentColumns(caller) {
  return sql`
    id, lease_id, user_id, category, room, text, status, in_progress_at, resolved_at, can_reply,
    created_at, updated_at, ${buildUnreadCount(caller)} AS unread_count,
    is_urgent, is_entry_allowed, availability,
    ${INCIDENT_APPOINTMENTS} AS appointments, ${buildIncidentRatings(caller)} AS ratings,
    (SELECT full_name FROM users WHERE id = incidents.user_id) AS reporter_name,
    ARRAY(
      SELECT summary FROM incident_photos JOIN file_summaries USING (file_key)
      WHERE incident_id = incidents.id ORDER BY position
    ) AS photos`;
}

export function findIncident(db, { caller, incidentId }) {
  return queryRow(
    db,
    sql`
      SELECT ${buildIncidentColumns(caller)} FROM ${buildReadableIncidents(caller)}
      WHERE id = ${incidentId}`,
  );
}

export function findIncidentAccess(db, { caller, incidentId }) {
  return queryRow(
    db,
    sql`
      SELECT lease_id, category, room, status, visible_until, can_reply
      FROM ${buildReadableIncidents(caller)}
      WHERE id = ${incidentId}`,
  );
}

export function selectIncidents(db, { caller, leaseId, status, ...page }) {
  const statusFilter =
    status === 'open' ? sql`AND status <> 'resolved'` : filterBy(sql`status`, status);
  return queryRows(
    db,
    sql`
      SELECT ${buildIncidentColumns(caller)}, sequence_number AS cursor
      FROM ${buildReadableIncidents(caller)}
      WHERE true ${filterBy(sql`lease_id`, leaseId)} ${statusFilter}
      ${paginateNewestFirst(sql`sequence_number`, page)}`,
  );
}

export function lockIncident(transaction, { landlordId, incidentId }) {
  return queryRow(
    transaction,
    sql`
      SELECT id, landlord_id, lease_id, category, room, status FROM incidents
      WHERE id = ${incidentId} AND landlord_id = ${landlordId}
      FOR NO KEY UPDATE`,
  );
}

export function insertIncident(db, { caller, ...incident }) {
  return queryRow(
    db,
    sql`
      INSERT INTO incidents (
        landlord_id, lease_id, user_id, category, room, text, is_urgent, is_entry_allowed,
        availability, created_at
      )
      VALUES (
        ${caller.landlordId}, ${caller.leaseId}, ${caller.userId}, ${incident.category},
        ${incident.room}, ${incident.text}, ${incident.isUrgent}, ${incident.isEntryAllowed},
        ${incident.availability}, ${incident.createdAt}
      )
      RETURNING id`,
  );
}

export function insertIncidentPhotos(db, { incidentId, photoKeys }) {
  return executeStatement(
    db,
    sql`
      INSERT INTO incident_photos (incident_id, file_key, position)
      SELECT ${incidentId}, * FROM unnest(${photoKeys}::uuid[]) WITH ORDINALITY`,
  );
}

export function saveIncidentStatus(db, { incidentId, status, changedAt }) {
  const timeColumn = status === 'resolved' ? sql`resolved_at` : sql`in_progress_at`;
  return executeStatement(
    db,
    sql`
      UPDATE incidents SET status = ${status}, ${timeColumn} = ${changedAt}
      WHERE id = ${incidentId}`,
  );
}

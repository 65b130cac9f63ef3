// Each function returns a subquery, so that Home takes one statement.
import { sql } from '../../db/queries.js';
import { buildUpcomingEventsQuery } from '../events/events.repository.js';
import { buildVisibleStatus } from '../incidents/incidents.repository.js';
import { buildUnreadNotificationCount } from '../notifications/notifications.repository.js';

const MAX_OPEN_INCIDENT_COUNT = 3;
const MAX_PENDING_DOCUMENT_COUNT = 3;

export function buildPendingDocuments({ userId, leaseId }) {
  return sql`ARRAY(
    SELECT json_build_object(
      'id', document_id, 'type', type, 'title', title, 'status', status, 'needsAction', true,
      'publishedAt', published_at, 'rejectedAt', rejected_at, 'requestedNote', requested_note,
      'inspection', inspection
    )
    FROM pending_documents
    WHERE user_id = ${userId} AND (is_personal OR lease_id = ${leaseId})
    ORDER BY sequence_number DESC
    LIMIT ${MAX_PENDING_DOCUMENT_COUNT}
  )`;
}

/** The WITH clause that `buildOpenIncidents` and `buildUnreadCounts` both read. */
export function buildThreadsClause({ userId }) {
  return sql`
    WITH threads AS MATERIALIZED (
      SELECT thread_id, thread_type, lease_id, unread_count FROM unread_message_counts
      WHERE user_id = ${userId}
    )`;
}

export function buildOpenIncidents({ leaseId }) {
  const status = buildVisibleStatus(sql`lease_access.visible_until`);
  return sql`ARRAY(
    SELECT json_build_object(
      'id', id, 'category', category, 'room', room, 'text', text, 'status', ${status},
      'createdAt', created_at, 'unreadCount', unread_count,
      'photos', ARRAY(
        SELECT summary FROM incident_photos JOIN file_summaries USING (file_key)
        WHERE incident_id = incidents.id ORDER BY position LIMIT 1
      )
    )
    FROM threads
    JOIN incidents ON incidents.id = threads.thread_id
    WHERE incidents.lease_id = ${leaseId} AND ${status} <> 'resolved'
    ORDER BY sequence_number DESC
    LIMIT ${MAX_OPEN_INCIDENT_COUNT}
  )`;
}

export function buildNextEvent(parameters) {
  return sql`(SELECT to_json(event) FROM (${buildUpcomingEventsQuery({ ...parameters, limit: 1 })}) AS event)`;
}

export function buildUnreadCounts({ userId, leaseId }) {
  return sql`(
    SELECT json_build_object(
      'notifications', ${buildUnreadNotificationCount(userId)},
      'directMessages', sum(unread_count) FILTER (WHERE thread_type = 'direct'),
      'incidentMessages', coalesce(sum(unread_count) FILTER (WHERE lease_id = ${leaseId}), 0)
    )
    FROM threads
  )`;
}

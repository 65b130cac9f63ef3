import {
  buildJsonArray,
  filterBy,
  queryColumn,
  queryRow,
  queryRows,
  sql,
} from '../../db/queries.js';
import { buildTimeCursor, paginateByTime } from '../../http/timePagination.js';

const EMAILED_KINDS = ['due_soon', 'reply', 'document'];

export const NOTIFICATION_COLUMNS = sql`
  notifications.id, notifications.user_id, notifications.lease_id, notifications.kind,
  notifications.target_type, notifications.target_id, notifications.details,
  notifications.read_at, notifications.created_at`;

export const KIND_ENABLED_CONDITION = sql`
  (users.notification_preferences ->> notifications.kind)::boolean`;

/** A scalar subquery: the number of unread notifications over all leases of the user. */
export function buildUnreadNotificationCount(userId) {
  return sql`(
    SELECT count(*) FROM visible_notifications WHERE user_id = ${userId} AND read_at IS NULL
  )`;
}

export function countUnreadNotifications(db, { userId }) {
  return queryRow(db, sql`SELECT ${buildUnreadNotificationCount(userId)} AS unread_count`);
}

export function findNotification(db, { userId, notificationId }) {
  return queryRow(
    db,
    sql`SELECT id FROM visible_notifications WHERE id = ${notificationId} AND user_id = ${userId}`,
  );
}

/** Returns `{ rows, unreadCount }`. `rows` is the input of `buildPage`. */
export function selectNotifications(db, { userId, ...page }) {
  const pageQuery = sql`
    SELECT id, user_id AS "userId", lease_id AS "leaseId", kind, target_type AS "targetType",
      target_id AS "targetId", details, format_iso_time(read_at) AS "readAt",
      format_iso_time(created_at) AS "createdAt", ${buildTimeCursor(sql`created_at`)} AS cursor
    FROM visible_notifications
    WHERE user_id = ${userId} ${paginateByTime(sql`created_at`, page)}`;
  return queryRow(
    db,
    sql`
      SELECT ${buildJsonArray(pageQuery)} AS rows,
        ${buildUnreadNotificationCount(userId)} AS unread_count`,
  );
}

/** Skips each notification whose user has turned its kind off. */
export function insertNotifications(db, notifications) {
  return queryRows(
    db,
    sql`
      INSERT INTO notifications (
        user_id, lease_id, kind, target_type, target_id, details, created_at, is_email_pending
      )
      SELECT "userId", "leaseId", kind, "targetType", "targetId", details, "createdAt",
        kind = ANY(${EMAILED_KINDS})
      FROM json_to_recordset(${JSON.stringify(notifications)}) AS notifications (
        "userId" uuid, "leaseId" uuid, kind text, "targetType" text, "targetId" uuid,
        details jsonb, "createdAt" timestamptz
      )
      JOIN users ON users.id = "userId"
      WHERE ${KIND_ENABLED_CONDITION}
      RETURNING id, user_id`,
  );
}

/** Without `notificationId` and `targetId`, marks all of the user's notifications. */
export function saveReadTime(db, { userId, notificationId, targetId, readAt }) {
  return queryColumn(
    db,
    sql`
      UPDATE notifications SET read_at = ${readAt}
      WHERE user_id = ${userId} AND read_at IS NULL
        ${filterBy(sql`id`, notificationId)} ${filterBy(sql`target_id`, targetId)}
      RETURNING user_id`,
  );
}

/** A removed tenant's notification keeps its earlier details. */
export function mergeTargetDetails(db, { targetId, details }) {
  return queryColumn(
    db,
    sql`
      UPDATE notifications SET details = details || ${details}
      WHERE target_id = ${targetId} AND NOT details @> ${details} AND NOT EXISTS (
        SELECT FROM lease_access
        WHERE user_id = notifications.user_id AND lease_id = notifications.lease_id
          AND visible_until < 'infinity'
      )
      RETURNING user_id`,
  );
}

export function deleteTargetNotifications(db, { targetId }) {
  return queryColumn(
    db,
    sql`DELETE FROM notifications WHERE target_id = ${targetId} RETURNING user_id`,
  );
}

import { queryRows, sql } from '../../db/queries.js';

/** Skips the users who have turned `kind` off. */
export function insertNotifications(
  db,
  { userIds, leaseId, kind, targetType, targetId, details, createdAt },
) {
  return queryRows(
    db,
    sql`
      INSERT INTO notifications (user_id, lease_id, kind, target_type, target_id, details, created_at)
      SELECT id, ${leaseId}, ${kind}, ${targetType}, ${targetId}, ${details}, ${createdAt}
      FROM users
      WHERE id = ANY(${userIds}) AND (notification_preferences ->> ${kind})::boolean
      RETURNING id, user_id`,
  );
}

export function markTargetNotificationsRead(db, { userId, targetId, readAt }) {
  return queryRows(
    db,
    sql`
      UPDATE notifications SET read_at = ${readAt}
      WHERE user_id = ${userId} AND target_id = ${targetId} AND read_at IS NULL
      RETURNING id`,
  );
}

export function deleteTargetNotifications(db, { targetId }) {
  return queryRows(
    db,
    sql`DELETE FROM notifications WHERE target_id = ${targetId} RETURNING user_id`,
  );
}

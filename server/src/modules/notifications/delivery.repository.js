import { queryRow, queryRows, sql } from '../../db/queries.js';
import { buildCanSignInCondition } from '../users/users.repository.js';
import { KIND_ENABLED_CONDITION, NOTIFICATION_COLUMNS } from './notifications.repository.js';

/** A FROM clause of the notifications that may leave the server as a push or an e-mail. */
function buildDeliverableSource(currentTime) {
  return sql`
    visible_notifications AS notifications
    JOIN users ON users.id = notifications.user_id
      AND notifications.read_at IS NULL
      AND ${KIND_ENABLED_CONDITION}
      AND ${buildCanSignInCondition(currentTime)}`;
}

function buildPushSource(currentTime) {
  return sql`
    ${buildDeliverableSource(currentTime)}
    JOIN sessions ON sessions.email = users.email AND sessions.expires_at > ${currentTime}
    JOIN push_devices ON push_devices.session_id = sessions.id`;
}

export function selectPushDeliveries(db, { notificationIds, currentTime }) {
  return queryRows(
    db,
    sql`
      SELECT notifications.id AS notification_id, push_devices.id AS device_id
      FROM ${buildPushSource(currentTime)}
      WHERE notifications.id IN (SELECT unnest(${notificationIds}::uuid[]))`,
  );
}

export function findPushDelivery(db, { notificationId, deviceId, currentTime }) {
  return queryRow(
    db,
    sql`
      SELECT ${NOTIFICATION_COLUMNS},
        json_build_object(
          'sessionId', sessions.id, 'token', push_devices.token, 'platform', push_devices.platform
        ) AS device
      FROM ${buildPushSource(currentTime)}
      WHERE notifications.id = ${notificationId} AND push_devices.id = ${deviceId}`,
  );
}

/** Leaves out a reminder whose balance has been paid since. */
export function selectEmailNotifications(db, { notificationIds, currentTime }) {
  return queryRows(
    db,
    sql`
      SELECT ${NOTIFICATION_COLUMNS} FROM ${buildDeliverableSource(currentTime)}
      WHERE notifications.id = ANY(${notificationIds})
        AND (kind <> 'due_soon' OR (SELECT balance_cents FROM get_balance(lease_id)) > 0)
      ORDER BY notifications.sequence_number`,
  );
}

/**
 * Claims all pending notifications of each user who has one created by `maxCreatedAt`, and returns
 * `{ notificationIds }` per user. A notification can be claimed only once.
 */
export function claimPendingEmails(transaction, { maxCreatedAt }) {
  return queryRows(
    transaction,
    sql`
      WITH claimed AS (
        UPDATE notifications SET is_email_pending = false
        WHERE is_email_pending AND read_at IS NULL AND user_id = ANY(ARRAY(
          SELECT user_id FROM notifications
          WHERE is_email_pending AND read_at IS NULL AND created_at <= ${maxCreatedAt}
        ))
        RETURNING id, user_id
      )
      SELECT array_agg(id) AS notification_ids FROM claimed GROUP BY user_id`,
  );
}

import { executeStatement, filterBy, queryRow, queryRows, sql } from '../../db/queries.js';
import { buildTimeCursor, paginateByTime } from '../../http/timePagination.js';
import { buildResidenceAccessQuery } from '../residences/residences.repository.js';

const ANNOUNCEMENT_COLUMNS = sql`
  id, residence_id AS "residenceId", title, body, format_iso_time(published_at) AS "publishedAt"`;

function buildAnnouncementQuery({ landlordId, announcementId }) {
  return sql`
    SELECT ${ANNOUNCEMENT_COLUMNS} FROM announcements
    WHERE id = ${announcementId} AND landlord_id = ${landlordId}`;
}

export function findAnnouncement(db, parameters) {
  return queryRow(db, buildAnnouncementQuery(parameters));
}

export function lockAnnouncement(transaction, parameters) {
  return queryRow(transaction, sql`${buildAnnouncementQuery(parameters)} FOR UPDATE`);
}

export function selectAnnouncements(db, { landlordId, residenceId, ...page }) {
  return queryRows(
    db,
    sql`
      SELECT ${ANNOUNCEMENT_COLUMNS}, ${buildTimeCursor(sql`published_at`)} AS cursor
      FROM announcements
      WHERE landlord_id = ${landlordId} ${filterBy(sql`residence_id`, residenceId)}
      ${paginateByTime(sql`published_at`, page)}`,
  );
}

export function buildVisibleAnnouncementsQuery({ userId, leaseId, currentTime, ...page }) {
  return sql`
    SELECT ${ANNOUNCEMENT_COLUMNS}, ${buildTimeCursor(sql`published_at`)} AS cursor
    FROM announcements
    JOIN ${buildResidenceAccessQuery({ userId, leaseId })} AS access USING (residence_id)
    WHERE published_at <= ${currentTime}
      AND greatest(created_at, published_at, edited_at) < visible_until
    ${paginateByTime(sql`published_at`, page)}`;
}

export function selectVisibleAnnouncements(db, parameters) {
  return queryRows(db, buildVisibleAnnouncementsQuery(parameters));
}

export function selectDueAnnouncements(db, { currentTime }) {
  return queryRows(
    db,
    sql`
      SELECT id AS announcement_id, landlord_id FROM announcements
      WHERE NOT is_notified AND published_at <= ${currentTime}
      ORDER BY published_at`,
  );
}

/** Returns the announcement the first time that it is called after `publishedAt`, else null. */
export function claimDueAnnouncement(transaction, { announcementId, currentTime }) {
  return queryRow(
    transaction,
    sql`
      UPDATE announcements SET is_notified = true
      WHERE id = ${announcementId} AND NOT is_notified AND published_at <= ${currentTime}
      RETURNING ${ANNOUNCEMENT_COLUMNS}`,
  );
}

export function insertAnnouncement(
  db,
  { landlordId, residenceId, title, body, createdAt, publishedAt = createdAt },
) {
  return queryRow(
    db,
    sql`
      INSERT INTO announcements (landlord_id, residence_id, title, body, published_at, created_at)
      VALUES (${landlordId}, ${residenceId}, ${title}, ${body}, ${publishedAt}, ${createdAt})
      RETURNING ${ANNOUNCEMENT_COLUMNS}`,
  );
}

export function saveAnnouncement(db, { id, title, body, publishedAt, isScheduled, editedAt }) {
  return queryRow(
    db,
    sql`
      UPDATE announcements
      SET title = ${title}, body = ${body}, published_at = ${publishedAt}, edited_at = ${editedAt},
        is_notified = is_notified AND NOT ${isScheduled}
      WHERE id = ${id}
      RETURNING ${ANNOUNCEMENT_COLUMNS}`,
  );
}

export function deleteAnnouncementRow(db, { announcementId }) {
  return executeStatement(db, sql`DELETE FROM announcements WHERE id = ${announcementId}`);
}

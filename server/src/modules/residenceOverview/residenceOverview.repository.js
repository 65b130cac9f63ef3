import { queryRow, sql } from '../../db/queries.js';
import { buildVisibleAnnouncementsQuery } from '../announcements/announcements.repository.js';
import { buildUpcomingEventsQuery } from '../events/events.repository.js';
import { buildResidenceAccessQuery } from '../residences/residences.repository.js';

/** Practical information can hold the current door code, so it requires an active lease. */
export function findResidenceOverview(db, { eventLimit, announcementLimit, ...viewer }) {
  const eventsQuery = buildUpcomingEventsQuery({ ...viewer, limit: eventLimit });
  const announcementsQuery = buildVisibleAnnouncementsQuery({
    ...viewer,
    limit: announcementLimit,
  });
  return queryRow(
    db,
    sql`
      SELECT id, landlord_id, name, city, address, contacts,
        CASE WHEN lease_status = 'active' THEN practical_information ELSE '[]' END
          AS practical_information,
        ARRAY(SELECT to_json(event) FROM (${eventsQuery}) AS event) AS events,
        ARRAY(SELECT to_json(announcement) FROM (${announcementsQuery}) AS announcement)
          AS announcements
      FROM residences
      JOIN ${buildResidenceAccessQuery(viewer)} AS access ON access.residence_id = residences.id`,
  );
}

import { createBatchedRowQuery } from '../../db/batchedQuery.js';
import { buildJsonArray, sql } from '../../db/queries.js';
import { buildVisibleAnnouncementsQuery } from '../announcements/announcements.repository.js';
import { buildUpcomingEventsQuery } from '../events/events.repository.js';
import { buildResidenceAccessQuery } from '../residences/residences.repository.js';

const MAX_EVENT_COUNT = 200;
export const MAX_ANNOUNCEMENT_COUNT = 10;

/** Practical information can hold the current door code, so it requires an active lease. */
function buildOverviewQuery(viewer) {
  const eventsQuery = buildUpcomingEventsQuery({ ...viewer, limit: MAX_EVENT_COUNT });
  const announcementsQuery = buildVisibleAnnouncementsQuery({
    ...viewer,
    limit: MAX_ANNOUNCEMENT_COUNT,
  });
  return sql`
    SELECT id, landlord_id, name, city, address, contacts,
      CASE WHEN lease_status = 'active' THEN practical_information ELSE '[]' END
        AS practical_information,
      ${buildJsonArray(eventsQuery)} AS events,
      ${buildJsonArray(announcementsQuery)} AS announcements
    FROM residences
    JOIN ${buildResidenceAccessQuery(viewer)} AS access ON access.residence_id = residences.id`;
}

export const findResidenceOverview = createBatchedRowQuery(
  { userId: 'uuid', leaseId: 'uuid', currentTime: 'timestamptz' },
  buildOverviewQuery,
);

import { requireRecord } from '../../errors.js';
import { buildPage } from '../../http/pagination.js';
import { findResidenceOverview } from './residenceOverview.repository.js';

const MAX_EVENT_COUNT = 200;
const MAX_ANNOUNCEMENT_COUNT = 10;

export async function getResidenceOverview({ db, clock }, { userId, leaseId }) {
  const overview = await findResidenceOverview(db, {
    userId,
    leaseId,
    currentTime: clock.getCurrentTime(),
    eventLimit: MAX_EVENT_COUNT,
    announcementLimit: MAX_ANNOUNCEMENT_COUNT,
  });
  requireRecord(overview, 'residence');

  const page = buildPage(overview.announcements, { limit: MAX_ANNOUNCEMENT_COUNT });
  return { ...overview, announcements: page.items, nextAnnouncementCursor: page.nextCursor };
}

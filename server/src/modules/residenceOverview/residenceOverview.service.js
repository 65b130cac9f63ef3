import { requireRecord } from '../../errors.js';
import { buildPage } from '../../http/pagination.js';
import { findResidenceOverview, MAX_ANNOUNCEMENT_COUNT } from './residenceOverview.repository.js';

export async function getResidenceOverview({ db, clock }, { userId, leaseId }) {
  const currentTime = clock.getCurrentTime();
  const overview = await findResidenceOverview(db, { userId, leaseId, currentTime });
  requireRecord(overview, 'residence');

  const page = buildPage(overview.announcements, { limit: MAX_ANNOUNCEMENT_COUNT });
  return { ...overview, announcements: page.items, nextAnnouncementCursor: page.nextCursor };
}

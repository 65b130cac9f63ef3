import { timePageQuerySchema } from '../../http/timePagination.js';
import { announcementPageSchema } from '../announcements/announcements.schemas.js';
import { listVisibleAnnouncements } from '../announcements/announcements.service.js';
import { residenceOverviewSchema } from './residenceOverview.schemas.js';
import { getResidenceOverview } from './residenceOverview.service.js';

export const residenceOverviewRoutes = [
  {
    method: 'get',
    path: '/residence',
    operationId: 'getResidence',
    summary: 'Get the building with its upcoming events and newest announcements',
    access: 'tenant',
    response: { status: 200, schema: residenceOverviewSchema },
    handle: (dependencies, { caller }) =>
      getResidenceOverview(dependencies, { userId: caller.userId, leaseId: caller.leaseId }),
  },
  {
    method: 'get',
    path: '/residence/announcements',
    operationId: 'listAnnouncements',
    summary: "List the building's announcements, newest first",
    access: 'tenant',
    query: timePageQuerySchema,
    response: { status: 200, schema: announcementPageSchema },
    handle: (dependencies, { caller, query }) =>
      listVisibleAnnouncements(dependencies, {
        ...query,
        userId: caller.userId,
        leaseId: caller.leaseId,
      }),
  },
];

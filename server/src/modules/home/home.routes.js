import { leaseQuerySchema } from '../../http/fieldSchemas.js';
import { homeSchema, unreadCountsSchema } from './home.schemas.js';
import { getHome, getUnreadCounts } from './home.service.js';

export const homeRoutes = [
  {
    method: 'get',
    path: '/home',
    operationId: 'getHome',
    summary: 'Get everything that Home shows',
    access: 'tenant',
    response: { status: 200, schema: homeSchema },
    handle: (dependencies, { caller }) => getHome(dependencies, caller),
  },
  {
    method: 'get',
    path: '/unread-counts',
    operationId: 'getUnreadCounts',
    summary: "Get Home's unread counts alone, also as an applicant",
    access: 'user',
    query: leaseQuerySchema,
    response: { status: 200, schema: unreadCountsSchema },
    handle: (dependencies, { caller }) => getUnreadCounts(dependencies, caller),
  },
];

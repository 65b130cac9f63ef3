import { pageQuerySchema } from '../../http/pagination.js';
import { activityPageSchema } from './activity.schemas.js';
import { listActivities } from './activity.service.js';

export const activityRoutes = [
  {
    method: 'get',
    path: '/admin/activity',
    operationId: 'adminListActivity',
    summary: 'List what changed, in commit order',
    access: 'admin',
    query: pageQuerySchema,
    response: { status: 200, schema: activityPageSchema },
    handle: (dependencies, { caller, query }) =>
      listActivities(dependencies, { ...query, landlordId: caller.landlordId }),
  },
];

import { homeSchema } from './home.schemas.js';
import { getHome } from './home.service.js';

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
];

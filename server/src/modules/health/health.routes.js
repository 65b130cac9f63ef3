import { z } from 'zod';
import { UnavailableError } from '../../errors.js';

async function checkHealth({ db }) {
  try {
    await db.query('SELECT 1');
  } catch (error) {
    throw new UnavailableError('database_unavailable', 'PostgreSQL does not answer', error);
  }
  return { status: 'ok' };
}

export const healthRoutes = [
  {
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Check that the server and its database answer',
    access: 'public',
    response: { status: 200, schema: z.object({ status: z.literal('ok') }) },
    errors: { 503: ['database_unavailable'] },
    handle: checkHealth,
  },
];

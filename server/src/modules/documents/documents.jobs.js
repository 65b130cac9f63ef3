import { requestDueRenewals } from './renewals.service.js';

export const documentJobs = [
  { name: 'request_due_renewals', schedule: '*/15 * * * *', run: requestDueRenewals },
];

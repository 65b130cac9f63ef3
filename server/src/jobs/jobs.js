import { deleteExpiredIdempotencyKeys } from '../http/idempotency.js';
import { deleteExpiredRateLimits } from '../http/rateLimits.js';
import { authJobs } from '../modules/auth/auth.jobs.js';
import { fileJobs } from '../modules/files/files.jobs.js';
import { inviteJobs } from '../modules/invites/invites.jobs.js';
import { notificationJobs } from '../modules/notifications/notifications.jobs.js';
import { paymentJobs } from '../modules/payments/payments.jobs.js';
import { reminderJobs } from '../modules/reminders/reminders.jobs.js';

/**
 * Every background job. `schedule` is a cron expression in UTC; other jobs are queued by name.
 * @type {{ name: string, schedule?: string, run: (dependencies: object, payload: object) => Promise<void> }[]}
 */
export const jobs = [
  {
    name: 'delete_expired_idempotency_keys',
    schedule: '10 3 * * *',
    run: deleteExpiredIdempotencyKeys,
  },
  { name: 'delete_expired_rate_limits', schedule: '15 * * * *', run: deleteExpiredRateLimits },
  ...authJobs,
  ...fileJobs,
  ...inviteJobs,
  ...notificationJobs,
  ...paymentJobs,
  ...reminderJobs,
];

import { deleteExpiredIdempotencyKeys } from '../http/idempotency.js';
import { deleteExpiredRateLimits } from '../http/rateLimits.js';
import { announcementJobs } from '../modules/announcements/announcements.jobs.js';
import { authJobs } from '../modules/auth/auth.jobs.js';
import { documentJobs } from '../modules/documents/documents.jobs.js';
import { fileJobs } from '../modules/files/files.jobs.js';
import { inviteJobs } from '../modules/invites/invites.jobs.js';
import { notificationJobs } from '../modules/notifications/notifications.jobs.js';
import { paymentJobs } from '../modules/payments/payments.jobs.js';
import { reminderJobs } from '../modules/reminders/reminders.jobs.js';
import { unlockAbandonedJobs } from './abandonedJobs.js';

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
  { name: 'unlock_abandoned_jobs', schedule: '* * * * *', run: unlockAbandonedQueuedJobs },
  ...announcementJobs,
  ...authJobs,
  ...documentJobs,
  ...fileJobs,
  ...inviteJobs,
  ...notificationJobs,
  ...paymentJobs,
  ...reminderJobs,
];

export const QUEUED_JOB_NAMES = jobs.filter((job) => !job.schedule).map((job) => job.name);

// A scheduled job has no time limit: when its process dies, its next run does the same work.
function unlockAbandonedQueuedJobs(dependencies) {
  return unlockAbandonedJobs(dependencies, { jobNames: QUEUED_JOB_NAMES });
}

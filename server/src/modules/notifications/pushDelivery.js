import { enqueueJobs } from '../../jobs/queue.js';
import { findMailRecipient } from '../users/users.repository.js';
import { findPushDelivery, selectPushDeliveries } from './delivery.repository.js';
import { formatNotification } from './notificationText.js';

// With the queue's backoff, the last attempt comes about 4 minutes after the first.
const MAX_PUSH_ATTEMPT_COUNT = 6;

/** Queues one job per notification and device, so that a retry repeats no successful delivery. */
export async function queuePushes(transaction, { notificationIds, currentTime }) {
  await enqueueJobs(transaction, {
    name: 'send_push',
    payloads: await selectPushDeliveries(transaction, { notificationIds, currentTime }),
    maxAttemptCount: MAX_PUSH_ATTEMPT_COUNT,
  });
}

export async function sendPush({ db, clock, pushGateway }, { notificationId, deviceId }) {
  const currentTime = clock.getCurrentTime();
  const delivery = await findPushDelivery(db, { notificationId, deviceId, currentTime });
  // The user can read the notification, turn its kind off or sign out before this job runs.
  if (!delivery) return;

  const { device, userId, leaseId, kind, targetType, targetId } = delivery;
  const { title, body } = formatNotification(delivery, await findMailRecipient(db, { userId }));
  await pushGateway.sendPush({
    device,
    message: { notificationId, userId, leaseId, kind, targetType, targetId, title, body },
  });
}

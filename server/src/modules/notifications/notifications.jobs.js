import { queueNotificationEmails, sendNotificationEmail } from './emailDelivery.js';
import { sendPush } from './pushDelivery.js';

export const notificationJobs = [
  { name: 'send_push', run: sendPush },
  { name: 'queue_notification_emails', schedule: '* * * * *', run: queueNotificationEmails },
  { name: 'send_notification_email', run: sendNotificationEmail },
];

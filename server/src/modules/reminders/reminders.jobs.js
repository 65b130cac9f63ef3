import { publishDueAnnouncements } from '../announcements/announcements.service.js';
import { sendDueReminders } from './reminders.service.js';

/** The jobs that notify when a date or a time is reached. */
export const reminderJobs = [
  { name: 'send_due_reminders', schedule: '*/15 * * * *', run: sendDueReminders },
  { name: 'publish_due_announcements', schedule: '* * * * *', run: publishDueAnnouncements },
];

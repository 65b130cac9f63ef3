import { publishDueAnnouncements } from '../announcements/announcements.service.js';

/** The jobs that notify when a date or a time is reached. */
export const reminderJobs = [
  { name: 'publish_due_announcements', schedule: '* * * * *', run: publishDueAnnouncements },
];

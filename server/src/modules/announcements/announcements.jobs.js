import { publishDueAnnouncements } from './announcements.service.js';

export const announcementJobs = [
  { name: 'publish_due_announcements', schedule: '* * * * *', run: publishDueAnnouncements },
];

import { sendDueReminders } from './reminders.service.js';

export const reminderJobs = [
  { name: 'send_due_reminders', schedule: '*/15 * * * *', run: sendDueReminders },
];

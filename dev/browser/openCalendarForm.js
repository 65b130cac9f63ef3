import { ICalCalendar } from 'ical-generator';
import { fileTransfer } from './fileTransfer';

/** Store "saved" or "denied" under this key to see the results that only iOS gives. */
export const CALENDAR_RESULT_KEY = 'dev.calendarResult';

/** A browser has no event form, so the event is downloaded as an iCalendar file. */
export async function openCalendarForm({ title, location, startDate, endDate }) {
  const calendar = new ICalCalendar();
  calendar.createEvent({ summary: title, location, start: startDate, end: endDate });

  const blob = new Blob([calendar.toString()], { type: 'text/calendar' });
  await fileTransfer.saveFile(`${URL.createObjectURL(blob)}#${encodeURIComponent(title)}.ics`);
  return localStorage.getItem(CALENDAR_RESULT_KEY) ?? 'closed';
}

import { ICalCalendar } from 'ical-generator';
import { fileTransfer } from './fileTransfer';

/** A browser has no event form, so the event is downloaded as an iCalendar file. */
export async function openCalendarForm({ title, location, startDate, endDate }) {
  const calendar = new ICalCalendar();
  calendar.createEvent({ summary: title, location, start: startDate, end: endDate });

  const blob = new Blob([calendar.toString()], { type: 'text/calendar' });
  await fileTransfer.saveFile(`${URL.createObjectURL(blob)}#${encodeURIComponent(title)}.ics`);
  return 'closed';
}

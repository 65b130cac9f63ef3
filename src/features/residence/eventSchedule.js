import { addHours } from 'date-fns/addHours';
import { isFuture } from 'date-fns/isFuture';
import { isSameDay } from 'date-fns/isSameDay';
import { isToday } from 'date-fns/isToday';

const DEFAULT_DURATION_HOURS = 1;

/** An event without `endAt` lasts until the end of its start day. */
export function isEventInProgress({ startAt, endAt }) {
  if (isFuture(startAt)) return false;
  return endAt ? isFuture(endAt) : isToday(startAt);
}

export function isEventOver(event) {
  return !isFuture(event.startAt) && !isEventInProgress(event);
}

/** A calendar needs an end, and a `place` such as "Courtyard" needs its residence and city. */
export function buildCalendarEvent({ title, startAt, endAt, place }, { residenceName, city }) {
  return {
    title,
    location: [place, residenceName, city].filter(Boolean).join(', '),
    startDate: new Date(startAt),
    endDate: endAt ? new Date(endAt) : addHours(startAt, DEFAULT_DURATION_HOURS),
  };
}

/** "18:30", "09:00 – 11:00", or over several days "11 Jan, 09:00 – 14 Jan, 18:00". */
export function formatEventSchedule({ startAt, endAt }, { formatShortDate, formatTime }) {
  if (!endAt) return formatTime(startAt);
  if (isSameDay(startAt, endAt)) return `${formatTime(startAt)} – ${formatTime(endAt)}`;

  // No-break spaces leave the dash as the only position where the line can wrap.
  const formatDateTime = (time) =>
    `${formatShortDate(time)}, ${formatTime(time)}`.replaceAll(' ', '\u00a0');
  return `${formatDateTime(startAt)} – ${formatDateTime(endAt)}`;
}

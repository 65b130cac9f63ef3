import { lightFormat, setHours, subDays } from 'date-fns';

const DEFAULT_HOUR = 10;

export function getEarlierTime(date, { days, hour = DEFAULT_HOUR }) {
  return setHours(subDays(date, days), hour);
}

export function formatIsoDate(date) {
  return lightFormat(date, 'yyyy-MM-dd');
}

import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import { parseISO } from 'date-fns/parseISO';

const DATE_LOCALES = { en: enGB, fr };
const NO_BREAK_SPACE = '\u00a0';
// The default signDisplay prints a negated zero as "-0.00".
const AMOUNT_OPTIONS = { minimumFractionDigits: 2, signDisplay: 'negative' };

/** Formats 125000 as "1,250.00 €" in English and "1 250,00 €" in French. */
export function formatMoney(cents, locale) {
  const amount = (cents / 100).toLocaleString(locale, AMOUNT_OPTIONS);
  return `${amount} €`.replace(/\s/g, NO_BREAK_SPACE);
}

/** Formats the calendar date "2027-01-08" as "8 January 2027". */
export function formatDate(isoDate, locale) {
  return format(parseISO(isoDate), 'd MMMM yyyy', { locale: DATE_LOCALES[locale] });
}

/** Formats the calendar date "2027-01-08" as "08/01/2027". */
export function formatShortDate(isoDate, locale) {
  return format(parseISO(isoDate), 'P', { locale: DATE_LOCALES[locale] });
}

/** Formats "2027-01" or a calendar date as "January 2027". */
export function formatMonth(isoMonth, locale) {
  return format(parseISO(isoMonth), 'MMMM yyyy', { locale: DATE_LOCALES[locale] });
}

/** Formats an instant as "8 January 2027, 10:00 (GMT+1)". */
export function formatTimestamp(time, { locale, timeZone }) {
  return format(time, 'd MMMM yyyy, HH:mm (O)', { locale: DATE_LOCALES[locale], in: tz(timeZone) });
}

import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import { parseISO } from 'date-fns/parseISO';

const NO_BREAK_SPACE = '\u00a0';
const MINUS_SIGN = '\u2212';

// French writes the first day of a month as an ordinal: "1er janvier".
const DATE_CONVENTIONS = {
  en: { locale: enGB, dayToken: 'd' },
  fr: { locale: fr, dayToken: 'do' },
};

// Creating a NumberFormat costs more than using it, and a statement row formats two amounts.
const AMOUNT_FORMATS = {
  en: new Intl.NumberFormat('en', { minimumFractionDigits: 2 }),
  fr: new Intl.NumberFormat('fr', { minimumFractionDigits: 2 }),
};

/**
 * Date arguments are ISO 8601 strings. A calendar date ("2027-01-01") is parsed as local midnight,
 * so it never shifts with the phone's time zone. A timestamp is shown in the phone's time zone.
 */
export function createFormatters({ language, t }) {
  const { locale, dayToken } = DATE_CONVENTIONS[language];
  const dayPrefix = dayToken + NO_BREAK_SPACE;

  function formatPattern(isoText, pattern) {
    return format(parseISO(isoText), pattern, { locale });
  }

  function formatTime(isoText) {
    return formatPattern(isoText, 'HH:mm');
  }

  function formatMoney(cents) {
    const amount = AMOUNT_FORMATS[language].format(Math.abs(cents) / 100);
    const sign = cents < 0 ? MINUS_SIGN : '';
    return `${sign}${amount} €`.replace(/\s/g, NO_BREAK_SPACE);
  }

  /** "6 Jan", with the year when it is not the current one. */
  function formatShortDate(isoText) {
    const yearToken = isThisYear(parseISO(isoText)) ? '' : ' yyyy';
    return formatPattern(isoText, `${dayPrefix}MMM${yearToken}`);
  }

  /** "Today", "Yesterday" or the short date. */
  function formatRelativeDate(isoText) {
    if (isToday(parseISO(isoText))) return t('common:today');
    if (isYesterday(parseISO(isoText))) return t('common:yesterday');
    return formatShortDate(isoText);
  }

  /** "08:06" for today, else the relative date. */
  function formatTimeOrDate(isoText) {
    return isToday(parseISO(isoText)) ? formatTime(isoText) : formatRelativeDate(isoText);
  }

  return {
    formatTime,
    formatTimeOrDate,
    formatPattern,
    formatMoney,
    formatShortDate,
    formatRelativeDate,
    formatLongDate: (isoText) => formatPattern(isoText, `${dayPrefix}MMMM yyyy`),
    formatDayAndMonth: (isoText) => formatPattern(isoText, `${dayPrefix}MMMM`),
    formatDayAndShortMonth: (isoText) => formatPattern(isoText, `${dayPrefix}MMM`),
    formatMonth: (isoText) => formatPattern(isoText, 'MMMM yyyy'),
  };
}

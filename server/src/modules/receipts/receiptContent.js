import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { parseISO } from 'date-fns/parseISO';
import { groupBy, sumBy } from 'es-toolkit';
import { formatMonth } from '../../locales/format.js';
import { CHARGE_CATEGORIES } from '../ledger/ledger.schemas.js';

const LINE_CATEGORIES = [...CHARGE_CATEGORIES, 'adjustment'];

function buildPeriod(month, debits) {
  const debitsByCategory = groupBy(debits, (debit) => debit.category ?? 'adjustment');
  const categories = LINE_CATEGORIES.filter((category) => category in debitsByCategory);
  const remainingCents = sumBy(debits, (debit) => debit.remainingCents);
  return {
    month,
    lines: categories.map((category) => ({
      category,
      chargedCents: sumBy(debitsByCategory[category], (debit) => debit.amountCents),
      paidCents: sumBy(debitsByCategory[category], (debit) => debit.paidCents),
    })),
    waivedCents: sumBy(debits, (debit) => debit.waivedCents),
    remainingCents,
    isPaidInFull: remainingCents === 0,
  };
}

/** Totals `debits` by month, then by category. Months keep the order of `debits`. */
export function buildPeriods(debits) {
  const debitsByMonth = groupBy(debits, (debit) => debit.month);
  return Object.keys(debitsByMonth).map((month) => buildPeriod(month, debitsByMonth[month]));
}

/**
 * A month with no rent in it, such as a deposit alone, gives no discharge for rent.
 * `buildPaidMonthsQuery` applies the same rule to the ledger.
 */
export function isRentPaidInFull(period) {
  return period.isPaidInFull && period.lines.some((line) => line.category === 'rent');
}

/** French law distinguishes a "quittance" (`rent`) from the "reçu" of a part payment (`payment`). */
export function getReceiptKind(periods) {
  if (!periods.some(isRentPaidInFull)) return 'payment';
  return periods.every((period) => period.isPaidInFull) ? 'rent' : 'mixed';
}

function isNextMonth(month, previousMonth) {
  return differenceInCalendarMonths(parseISO(month), parseISO(previousMonth)) === 1;
}

/** Formats periods as "March 2026, November 2026 – January 2027": a range has no gap. */
export function formatPeriods(periods, locale) {
  const ranges = [];
  for (const { month } of periods) {
    const lastRange = ranges.at(-1);
    if (lastRange && isNextMonth(month, lastRange.end)) lastRange.end = month;
    else ranges.push({ start: month, end: month });
  }

  const labels = ranges.map(({ start, end }) => {
    const startLabel = formatMonth(start, locale);
    return start === end ? startLabel : `${startLabel} – ${formatMonth(end, locale)}`;
  });
  return labels.join(', ');
}

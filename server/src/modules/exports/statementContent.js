import { getTranslator } from '../../locales/index.js';

function buildRow({ date, label, amountCents, runningBalanceCents }) {
  return {
    date,
    label,
    debitCents: amountCents > 0 ? amountCents : null,
    creditCents: amountCents < 0 ? -amountCents : null,
    balanceCents: runningBalanceCents,
  };
}

/** Returns the rows of `year` after its opening balance, or without `year` those of every entry. */
export function buildStatementRows(entries, { year, locale }) {
  if (!year) return entries.map(buildRow);

  const firstDate = `${year}-01-01`;
  const previousEntry = entries.findLast((entry) => entry.date < firstDate);
  const openingEntry = {
    date: firstDate,
    label: getTranslator(locale, 'exports')('statement.openingBalance'),
    amountCents: 0,
    runningBalanceCents: previousEntry?.runningBalanceCents ?? 0,
  };
  const yearEntries = entries.filter((entry) => entry.date.startsWith(`${year}-`));
  return [openingEntry, ...yearEntries].map(buildRow);
}

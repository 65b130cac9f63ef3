import { sumBy } from 'es-toolkit';
import { formatDate, formatMoney } from '../../locales/format.js';
import { getTranslator } from '../../locales/index.js';
import { drawPageFooters } from '../../pdf/letterhead.js';
import { renderPdf } from '../../pdf/pdfDocument.js';
import { drawOpening, drawParagraph, drawSummary } from '../receipts/receiptBlocks.js';
import { drawStatementTable } from './statementTable.js';

function computeTotals(rows) {
  const debits = sumBy(rows, (row) => row.debitCents ?? 0);
  const credits = sumBy(rows, (row) => row.creditCents ?? 0);
  const closingBalance = rows.at(-1)?.balanceCents ?? 0;
  return { openingBalance: closingBalance - debits + credits, debits, credits, closingBalance };
}

export default function renderStatement({ year, rows, today, currentTime, ...parties }) {
  const { name: author, locale } = parties.landlord;
  const t = getTranslator(locale, 'exports');
  const heading = t('statement.title');
  const period = year ? t('statement.year', { year }) : t('statement.allYears');
  const subtitle = t('statement.subtitle', { period, date: formatDate(today, locale) });
  const title = `${heading} · ${period}`;
  const totalFields = Object.entries(computeTotals(rows)).map(([key, cents]) => ({
    label: t(`statement.${key}`),
    text: formatMoney(cents, locale),
  }));

  return renderPdf({ title, author, locale, createdAt: currentTime }, (pdf) => {
    drawOpening(pdf, { ...parties, heading, subtitle });
    drawSummary(pdf, totalFields);
    drawParagraph(pdf, t(rows.length > 0 ? 'statement.legend' : 'statement.empty'));
    if (rows.length > 0) drawStatementTable(pdf, { rows, locale });
    drawPageFooters(pdf, `${title} · ${author}`);
  });
}

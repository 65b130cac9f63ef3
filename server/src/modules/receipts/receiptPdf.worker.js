import { sumBy } from 'es-toolkit';
import { formatMoney } from '../../locales/format.js';
import { getTranslator } from '../../locales/index.js';
import { drawPageFooters } from '../../pdf/letterhead.js';
import { renderPdf } from '../../pdf/pdfDocument.js';
import { drawPeriodTable } from './periodTable.js';
import { drawClosing, drawOpening, drawParagraph, drawPaymentSummary } from './receiptBlocks.js';
import { formatPeriods, getReceiptKind, isRentPaidInFull } from './receiptContent.js';

function buildStatement({ landlord, payment, periods }, t) {
  const { name: landlordName, locale } = landlord;
  const paidPeriods = periods.filter(isRentPaidInFull);
  const openPeriods = periods.filter((period) => !period.isPaidInFull);
  const lines = periods.flatMap((period) => period.lines);
  const creditCents = payment.amountCents - sumBy(lines, (line) => line.paidCents);

  const amount = formatMoney(payment.amountCents, locale);
  const sentences = [t('statement.received', { landlordName, amount })];
  if (paidPeriods.length > 0) {
    sentences.push(t('statement.paidInFull', { period: formatPeriods(paidPeriods, locale) }));
  }
  for (const openPeriod of openPeriods) {
    const period = formatPeriods([openPeriod], locale);
    const remaining = formatMoney(openPeriod.remainingCents, locale);
    sentences.push(t('statement.partlyPaid', { period, remaining }));
  }
  if (creditCents > 0) {
    sentences.push(t('statement.credit', { credit: formatMoney(creditCents, locale) }));
  }
  return sentences.join(' ');
}

export default function renderReceipt({ number, periodLabel, issuedAt, ...content }) {
  const { landlord, payment, periods } = content;
  const { locale } = landlord;
  const t = getTranslator(locale, 'receipts');
  const heading = t(`title.${getReceiptKind(periods)}`);
  const title = `${heading} ${number}`;

  return renderPdf({ title, author: landlord.name, locale, createdAt: issuedAt }, (pdf) => {
    drawOpening(pdf, { ...content, heading, subtitle: t('subtitle', { number, periodLabel }) });
    drawPaymentSummary(pdf, { amountCents: payment.amountCents, payments: [payment], locale });
    drawParagraph(pdf, buildStatement(content, t));
    for (const period of periods) {
      drawPeriodTable(pdf, { period, locale, paidLabel: t('table.thisPayment') });
    }
    drawClosing(pdf, content);
    drawPageFooters(pdf, `${title} · ${landlord.name}`);
  });
}

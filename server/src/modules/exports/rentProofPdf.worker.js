import { compact, upperFirst } from 'es-toolkit';
import { formatMoney, formatMonth } from '../../locales/format.js';
import { getTranslator } from '../../locales/index.js';
import { drawPageFooters } from '../../pdf/letterhead.js';
import { renderPdf } from '../../pdf/pdfDocument.js';
import { drawPeriodTable } from '../receipts/periodTable.js';
import {
  drawClosing,
  drawOpening,
  drawParagraph,
  drawPaymentSummary,
} from '../receipts/receiptBlocks.js';

function drawMonthlyReceipt(pdf, receipt) {
  const { landlord, period, amountCents, payments } = receipt;
  const { name: landlordName, locale } = landlord;
  const t = getTranslator(locale, 'receipts');
  const month = formatMonth(period.month, locale);
  const amount = formatMoney(amountCents, locale);
  // The landlord's own credits can settle a month without any payment.
  const hasPayment = payments.length > 0;

  drawOpening(pdf, { ...receipt, heading: t('title.rent'), subtitle: upperFirst(month) });
  if (hasPayment) drawPaymentSummary(pdf, { amountCents, payments, locale });
  const sentences = compact([
    hasPayment && t('statement.received', { landlordName, amount }),
    t('statement.paidInFull', { period: month }),
  ]);
  drawParagraph(pdf, sentences.join(' '));
  drawPeriodTable(pdf, { period, locale, paidLabel: t('table.paid') });
  drawClosing(pdf, receipt);
}

export default function renderRentProof({
  landlord,
  logo,
  dwelling,
  today,
  currentTime,
  receipts,
}) {
  const { name: author, locale } = landlord;
  const title = getTranslator(locale, 'exports')('rentProof.title');

  return renderPdf({ title, author, locale, createdAt: currentTime }, (pdf) => {
    // An opened image is embedded once, however many pages draw it.
    const sharedFields = {
      landlord,
      logo: logo && pdf.openImage(logo),
      dwelling,
      issueDate: today,
    };
    receipts.forEach((receipt, index) => {
      if (index > 0) pdf.addPage();
      drawMonthlyReceipt(pdf, { ...sharedFields, ...receipt });
    });
    drawPageFooters(pdf, `${title} · ${author}`);
  });
}

import { compact, sumBy } from 'es-toolkit';
import { formatDate, formatMoney } from '../../locales/format.js';
import { getTranslator } from '../../locales/index.js';
import { drawLetterhead, drawPageFooters } from '../../pdf/letterhead.js';
import {
  CONTENT_WIDTH_POINTS,
  MARGIN_POINTS,
  PDF_COLORS,
  renderPdf,
  reserveHeight,
  setTextStyle,
} from '../../pdf/pdfDocument.js';
import { readFileContent } from '../files/fileContent.js';
import { drawPeriodTable } from './periodTable.js';
import { formatPeriods, getReceiptKind, isRentPaidInFull } from './receiptContent.js';

const SECTION_GAP_POINTS = 18;
const COLUMN_GAP_POINTS = 12;
const SUMMARY_HEIGHT_POINTS = 58;
const SUMMARY_PADDING_POINTS = 12;
const SUMMARY_RADIUS_POINTS = 8;
const CLOSING_HEIGHT_POINTS = 60;

/** Draws `{ label, text }` fields side by side, and moves below the tallest. */
function drawFields(pdf, { fields, style, insetPoints = 0 }) {
  const top = pdf.y + insetPoints;
  const columnWidth = (CONTENT_WIDTH_POINTS - insetPoints) / fields.length;
  const options = { width: columnWidth - COLUMN_GAP_POINTS, lineGap: 2 };

  let bottom = top;
  fields.forEach(({ label, text }, index) => {
    const left = MARGIN_POINTS + insetPoints + index * columnWidth;
    setTextStyle(pdf, 'label').text(label, left, top, options);
    setTextStyle(pdf, style).text(text, options);
    bottom = Math.max(bottom, pdf.y);
  });
  pdf.x = MARGIN_POINTS;
  pdf.y = bottom + insetPoints + SECTION_GAP_POINTS;
}

function drawParties(pdf, { tenantNames, dwelling }, t) {
  const { residenceName, unitLabel, address, city } = dwelling;
  const isCityInAddress = address?.toLowerCase().endsWith(city.toLowerCase());
  const dwellingLines = compact([
    `${residenceName}, ${unitLabel}`,
    address,
    !isCityInAddress && city,
  ]);
  const fields = [
    { label: t('tenants', { count: tenantNames.length }), text: tenantNames.join('\n') || '—' },
    { label: t('dwelling'), text: dwellingLines.join('\n') },
  ];
  drawFields(pdf, { fields, style: 'body' });
}

function drawPaymentSummary(pdf, { payment, landlord }, t) {
  const methodKey = payment.source === 'online' ? 'online' : payment.method;
  const fields = [
    { label: t('amountReceived'), text: formatMoney(payment.amountCents, landlord.locale) },
    { label: t('paymentDate'), text: formatDate(payment.date, landlord.locale) },
    { label: t('paymentMethod'), text: t(`method.${methodKey}`) },
  ];
  pdf
    .roundedRect(
      MARGIN_POINTS,
      pdf.y,
      CONTENT_WIDTH_POINTS,
      SUMMARY_HEIGHT_POINTS,
      SUMMARY_RADIUS_POINTS,
    )
    .fill(PDF_COLORS.fill);
  drawFields(pdf, { fields, style: 'heading', insetPoints: SUMMARY_PADDING_POINTS });
}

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

function drawClosing(pdf, { landlord, issueDate, replacedNumber }, t) {
  reserveHeight(pdf, CLOSING_HEIGHT_POINTS);
  const date = formatDate(issueDate, landlord.locale);
  setTextStyle(pdf, 'strong').text(t('issued', { date, landlordName: landlord.name }));
  setTextStyle(pdf, 'caption').moveDown(0.4);
  if (replacedNumber) pdf.text(t('replaces', { number: replacedNumber }));
  pdf.text(t('notice'));
}

/** A receipt is valid without its logo, so it still opens during a file store outage. */
async function readLogo(dependencies, { logoFileKey }) {
  if (!logoFileKey) return null;
  try {
    return await readFileContent(dependencies, { fileKey: logoFileKey, variant: 'thumbnail' });
  } catch (error) {
    dependencies.logger.warn({ err: error, logoFileKey }, 'receipt is rendered without its logo');
    return null;
  }
}

export async function renderReceiptPdf(dependencies, { number, periodLabel, content, issuedAt }) {
  const { landlord, periods } = content;
  const { locale } = landlord;
  const t = getTranslator(locale, 'receipts');
  const heading = t(`title.${getReceiptKind(periods)}`);
  const title = `${heading} ${number}`;
  const logo = await readLogo(dependencies, landlord);

  return renderPdf({ title, author: landlord.name, locale, createdAt: issuedAt }, (pdf) => {
    drawLetterhead(pdf, { landlord, logo });
    setTextStyle(pdf, 'title').text(heading);
    setTextStyle(pdf, 'body').text(t('subtitle', { number, periodLabel }));
    pdf.y += SECTION_GAP_POINTS;

    drawParties(pdf, content, t);
    reserveHeight(pdf, SUMMARY_HEIGHT_POINTS);
    drawPaymentSummary(pdf, content, t);
    setTextStyle(pdf, 'body').text(buildStatement(content, t), { lineGap: 2 });
    pdf.y += SECTION_GAP_POINTS;

    periods.forEach((period) => drawPeriodTable(pdf, { period, locale }));
    drawClosing(pdf, content, t);
    drawPageFooters(pdf, `${title} · ${landlord.name}`);
  });
}

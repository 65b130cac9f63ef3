import { uniq } from 'es-toolkit';
import { formatDate, formatMoney } from '../../locales/format.js';
import { getTranslator } from '../../locales/index.js';
import { listAddressLines } from '../../pdf/blocks.js';
import { drawLetterhead } from '../../pdf/letterhead.js';
import {
  CONTENT_WIDTH_POINTS,
  MARGIN_POINTS,
  PDF_COLORS,
  reserveHeight,
  setTextStyle,
} from '../../pdf/pdfDocument.js';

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
  const { residenceName, unitLabel } = dwelling;
  const dwellingLines = [`${residenceName}, ${unitLabel}`, ...listAddressLines(dwelling)];
  const fields = [
    { label: t('tenants', { count: tenantNames.length }), text: tenantNames.join('\n') || '—' },
    { label: t('dwelling'), text: dwellingLines.join('\n') },
  ];
  drawFields(pdf, { fields, style: 'body' });
}

export function drawParagraph(pdf, text) {
  setTextStyle(pdf, 'body').text(text, { lineGap: 2 });
  pdf.y += SECTION_GAP_POINTS;
}

/** Draws the letterhead, the title, the tenants and the dwelling. */
export function drawOpening(pdf, { landlord, logo, heading, subtitle, tenantNames, dwelling }) {
  drawLetterhead(pdf, { landlord, logo });
  setTextStyle(pdf, 'title').text(heading);
  drawParagraph(pdf, subtitle);
  drawParties(pdf, { tenantNames, dwelling }, getTranslator(landlord.locale, 'receipts'));
}

/** Draws `{ label, text }` fields on a tinted panel. */
export function drawSummary(pdf, fields) {
  reserveHeight(pdf, SUMMARY_HEIGHT_POINTS);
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

export function drawPaymentSummary(pdf, { amountCents, payments, locale }) {
  const t = getTranslator(locale, 'receipts');
  const dates = uniq(payments.map((payment) => payment.date)).toSorted();
  const methods = uniq(
    payments.map(({ source, method }) => (source === 'online' ? source : method)),
  );

  drawSummary(pdf, [
    { label: t('amountReceived'), text: formatMoney(amountCents, locale) },
    {
      label: t(dates.length > 1 ? 'lastPaymentDate' : 'paymentDate'),
      text: formatDate(dates.at(-1), locale),
    },
    { label: t('paymentMethod'), text: t(`method.${methods.length > 1 ? 'several' : methods[0]}`) },
  ]);
}

export function drawClosing(pdf, { landlord, issueDate, replacedNumber }) {
  const t = getTranslator(landlord.locale, 'receipts');
  reserveHeight(pdf, CLOSING_HEIGHT_POINTS);
  const date = formatDate(issueDate, landlord.locale);
  setTextStyle(pdf, 'strong').text(t('issued', { date, landlordName: landlord.name }));
  setTextStyle(pdf, 'caption').moveDown(0.4);
  if (replacedNumber) pdf.text(t('replaces', { number: replacedNumber }));
  pdf.text(t('notice'));
}

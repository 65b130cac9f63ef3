import { sumBy, upperFirst } from 'es-toolkit';
import { formatMoney, formatMonth } from '../../locales/format.js';
import { getTranslator } from '../../locales/index.js';
import { endTableRow } from '../../pdf/blocks.js';
import {
  CONTENT_WIDTH_POINTS,
  MARGIN_POINTS,
  PDF_COLORS,
  reserveHeight,
  setTextStyle,
} from '../../pdf/pdfDocument.js';

const ROW_HEIGHT_POINTS = 22;
const CELL_PADDING_POINTS = 12;
const AMOUNT_WIDTH_POINTS = 105;
const TABLE_GAP_POINTS = 16;
const RIGHT_EDGE_POINTS = MARGIN_POINTS + CONTENT_WIDTH_POINTS;

function drawRow(pdf, { label, values, style = 'body', valueStyle = style }) {
  const top = pdf.y;
  const middle = top + ROW_HEIGHT_POINTS / 2;

  setTextStyle(pdf, style);
  pdf.text(label, MARGIN_POINTS + CELL_PADDING_POINTS, middle, { baseline: 'middle' });
  setTextStyle(pdf, valueStyle);
  const firstValueX = RIGHT_EDGE_POINTS - CELL_PADDING_POINTS - 2 * AMOUNT_WIDTH_POINTS;
  values.forEach((value, index) => {
    const options = { width: AMOUNT_WIDTH_POINTS, align: 'right', baseline: 'middle' };
    pdf.text(value, firstValueX + index * AMOUNT_WIDTH_POINTS, middle, options);
  });
  endTableRow(pdf, top + ROW_HEIGHT_POINTS);
}

/** Each row's `amounts` fill the columns "Amount" and `paidLabel`. */
function listAmountRows({ lines, waivedCents, remainingCents }, { t, paidLabel }) {
  const chargedCents = sumBy(lines, (line) => line.chargedCents);
  const paidCents = sumBy(lines, (line) => line.paidCents);
  const otherPaymentsCents = chargedCents - paidCents - waivedCents - remainingCents;

  const rows = lines.map((line) => ({
    label: t(`category.${line.category}`),
    amounts: [line.chargedCents, line.paidCents],
  }));
  rows.push({ label: t('table.total'), amounts: [chargedCents, paidCents], style: 'strong' });
  if (paidCents === chargedCents) return rows;

  if (waivedCents > 0) rows.push({ label: t('table.waived'), amounts: [-waivedCents] });
  if (otherPaymentsCents > 0) {
    rows.push({ label: t('table.otherPayments'), amounts: [-otherPaymentsCents] });
  }
  rows.push({ label: paidLabel, amounts: [-paidCents] });
  rows.push({ label: t('table.remaining'), amounts: [remainingCents], style: 'strong' });
  return rows;
}

/** Draws what one month charged and what settled it. A table is never split across pages. */
export function drawPeriodTable(pdf, { period, locale, paidLabel }) {
  const t = getTranslator(locale, 'receipts');
  const rows = listAmountRows(period, { t, paidLabel });
  reserveHeight(pdf, (rows.length + 1) * ROW_HEIGHT_POINTS + TABLE_GAP_POINTS);

  const month = upperFirst(formatMonth(period.month, locale));
  pdf.rect(MARGIN_POINTS, pdf.y, CONTENT_WIDTH_POINTS, ROW_HEIGHT_POINTS).fill(PDF_COLORS.fill);
  drawRow(pdf, {
    label: t(period.isPaidInFull ? 'table.paidInFull' : 'table.partlyPaid', { month }),
    values: [t('table.amount'), paidLabel],
    style: 'strong',
    valueStyle: 'label',
  });
  for (const { amounts, ...row } of rows) {
    drawRow(pdf, { ...row, values: amounts.map((cents) => formatMoney(cents, locale)) });
  }
  pdf.y += TABLE_GAP_POINTS;
}

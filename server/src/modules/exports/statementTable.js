import { mapValues } from 'es-toolkit';
import { formatMoney, formatShortDate } from '../../locales/format.js';
import { getTranslator } from '../../locales/index.js';
import { endTableRow } from '../../pdf/blocks.js';
import {
  CONTENT_WIDTH_POINTS,
  MARGIN_POINTS,
  PDF_COLORS,
  setTextStyle,
} from '../../pdf/pdfDocument.js';

const CELL_PADDING_POINTS = 5;
const DATE_WIDTH_POINTS = 70;
const AMOUNT_WIDTH_POINTS = 80;
const LABEL_WIDTH_POINTS = CONTENT_WIDTH_POINTS - DATE_WIDTH_POINTS - 3 * AMOUNT_WIDTH_POINTS;

const COLUMNS = {
  date: { width: DATE_WIDTH_POINTS, align: 'left' },
  label: { width: LABEL_WIDTH_POINTS, align: 'left' },
  debitCents: { width: AMOUNT_WIDTH_POINTS, align: 'right' },
  creditCents: { width: AMOUNT_WIDTH_POINTS, align: 'right' },
  balanceCents: { width: AMOUNT_WIDTH_POINTS, align: 'right' },
};

function formatCells({ date, label, ...amounts }, locale) {
  return {
    date: formatShortDate(date, locale),
    label,
    ...mapValues(amounts, (cents) => (cents === null ? '' : formatMoney(cents, locale))),
  };
}

function measureRow(pdf, { cells, style }) {
  const width = LABEL_WIDTH_POINTS - 2 * CELL_PADDING_POINTS;
  const textHeight = setTextStyle(pdf, style).heightOfString(cells.label, { width });
  return { cells, style, height: textHeight + 2 * CELL_PADDING_POINTS };
}

function drawRow(pdf, { cells, style, height }) {
  const top = pdf.y;
  let left = MARGIN_POINTS;
  setTextStyle(pdf, style);
  for (const [key, { width, align }] of Object.entries(COLUMNS)) {
    const options = { width: width - 2 * CELL_PADDING_POINTS, align };
    pdf.text(cells[key], left + CELL_PADDING_POINTS, top + CELL_PADDING_POINTS, options);
    left += width;
  }
  endTableRow(pdf, top + height);
}

function drawHeaderRow(pdf, locale) {
  const t = getTranslator(locale, 'exports');
  const cells = mapValues(COLUMNS, (_column, key) => t(`statement.columns.${key}`));
  const row = measureRow(pdf, { cells, style: 'label' });
  pdf.rect(MARGIN_POINTS, pdf.y, CONTENT_WIDTH_POINTS, row.height).fill(PDF_COLORS.fill);
  drawRow(pdf, row);
}

/** Repeats the header on each page, and never splits a row across pages. */
export function drawStatementTable(pdf, { rows, locale }) {
  drawHeaderRow(pdf, locale);
  for (const row of rows) {
    const measuredRow = measureRow(pdf, { cells: formatCells(row, locale), style: 'cell' });
    if (pdf.y + measuredRow.height > pdf.page.maxY()) {
      pdf.addPage();
      drawHeaderRow(pdf, locale);
    }
    drawRow(pdf, measuredRow);
  }
}

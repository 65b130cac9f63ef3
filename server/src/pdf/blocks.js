import {
  CONTENT_WIDTH_POINTS,
  MARGIN_POINTS,
  PDF_COLORS,
  reserveHeight,
  setTextStyle,
} from './pdfDocument.js';

const FIELD_GAP_POINTS = 8;
const MIN_FIELD_HEIGHT_POINTS = 28;
const SEPARATOR_GAP_POINTS = 12;
const ROW_LINE_WIDTH_POINTS = 0.5;

/** The font has no glyph for a tab, and a run of line breaks would print empty pages. */
export function compactWhitespace(text) {
  return text.replace(/\s*[\r\n]\s*/g, '\n').replaceAll('\t', ' ');
}

/** A residence's `address` is optional, and may already end with its `city`. */
export function listAddressLines({ address, city }) {
  if (!address) return [city];
  const isCityInAddress = address.toLowerCase().endsWith(city.toLowerCase());
  return isCityInAddress ? [address] : [address, city];
}

/** Draws a label with its value below, at the left margin. */
export function drawField(pdf, { label, value, width = CONTENT_WIDTH_POINTS }) {
  reserveHeight(pdf, MIN_FIELD_HEIGHT_POINTS);
  setTextStyle(pdf, 'label').text(label.toUpperCase(), MARGIN_POINTS, pdf.y, { width });
  setTextStyle(pdf, 'body').text(compactWhitespace(value), { width });
  pdf.y += FIELD_GAP_POINTS;
}

function drawHorizontalLine(pdf, lineY) {
  pdf
    .moveTo(MARGIN_POINTS, lineY)
    .lineTo(MARGIN_POINTS + CONTENT_WIDTH_POINTS, lineY)
    .stroke(PDF_COLORS.border);
}

/** Draws a horizontal line, on a new page unless `minHeightPoints` of content fits below it. */
export function startSection(pdf, minHeightPoints) {
  reserveHeight(pdf, minHeightPoints + 2 * SEPARATOR_GAP_POINTS);
  const lineY = pdf.y + SEPARATOR_GAP_POINTS / 2;
  drawHorizontalLine(pdf, lineY);
  pdf.x = MARGIN_POINTS;
  pdf.y = lineY + SEPARATOR_GAP_POINTS;
}

/** Draws the line under a row, and moves to the start of the next one. */
export function endTableRow(pdf, bottom) {
  pdf.lineWidth(ROW_LINE_WIDTH_POINTS);
  drawHorizontalLine(pdf, bottom);
  pdf.x = MARGIN_POINTS;
  pdf.y = bottom;
}

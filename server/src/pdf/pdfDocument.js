import { buffer as readStream } from 'node:stream/consumers';
import { MultiscriptDocument } from './MultiscriptDocument.js';

const A4_WIDTH_POINTS = 595.28;
export const MARGIN_POINTS = 56;
export const CONTENT_WIDTH_POINTS = A4_WIDTH_POINTS - 2 * MARGIN_POINTS;

export const PDF_COLORS = {
  text: '#111827',
  secondaryText: '#4B5563',
  border: '#E5E7EB',
  fill: '#F6F7F9',
};

const TEXT_STYLES = {
  title: { weight: 'bold', size: 22, color: PDF_COLORS.text },
  heading: { weight: 'bold', size: 13, color: PDF_COLORS.text },
  strong: { weight: 'bold', size: 10, color: PDF_COLORS.text },
  body: { weight: 'regular', size: 10, color: PDF_COLORS.text },
  cell: { weight: 'regular', size: 9, color: PDF_COLORS.text },
  label: { weight: 'bold', size: 8, color: PDF_COLORS.secondaryText },
  caption: { weight: 'regular', size: 8.5, color: PDF_COLORS.secondaryText },
};

/** Returns `pdf`, so that a `text` call can follow. */
export function setTextStyle(pdf, styleName) {
  return pdf.applyStyle(TEXT_STYLES[styleName]);
}

/** Starts a new page when less than `heightPoints` remains on the current one. */
export function reserveHeight(pdf, heightPoints) {
  if (pdf.y + heightPoints > pdf.page.maxY()) pdf.addPage();
}

/** Calls `drawContent(pdf)` on an A4 pdfkit document and resolves to its bytes. */
export function renderPdf({ title, author, locale, createdAt }, drawContent) {
  const pdf = new MultiscriptDocument({
    size: 'A4',
    margin: MARGIN_POINTS,
    lang: locale,
    displayTitle: true,
    bufferPages: true,
    info: { Title: title, Author: author, Creator: 'Palier', CreationDate: new Date(createdAt) },
  });
  setTextStyle(pdf, 'body');

  drawContent(pdf);
  pdf.end();
  return readStream(pdf);
}

import { createRequire } from 'node:module';
import { buffer as readStream } from 'node:stream/consumers';
import { openSync as openFont } from 'fontkit';
import { PDFDocument } from 'pdfkit';

const { resolve: resolvePackageFile } = createRequire(import.meta.url);

// The standard PDF fonts lack letters such as "Ł" and "ễ". Noto Sans has Latin, Greek and Cyrillic.
// Parsing a font's tables costs more than drawing a page, so every document shares these two.
const REGULAR_FONT = openFont(
  resolvePackageFile('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf'),
);
const BOLD_FONT = openFont(
  resolvePackageFile('@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf'),
);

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
  title: { font: 'bold', size: 22, color: PDF_COLORS.text },
  heading: { font: 'bold', size: 13, color: PDF_COLORS.text },
  strong: { font: 'bold', size: 10, color: PDF_COLORS.text },
  body: { font: 'regular', size: 10, color: PDF_COLORS.text },
  cell: { font: 'regular', size: 9, color: PDF_COLORS.text },
  label: { font: 'bold', size: 8, color: PDF_COLORS.secondaryText },
  caption: { font: 'regular', size: 8.5, color: PDF_COLORS.secondaryText },
};

/** Returns `pdf`, so that a `text` call can follow. */
export function setTextStyle(pdf, styleName) {
  const { font, size, color } = TEXT_STYLES[styleName];
  return pdf.font(font).fontSize(size).fillColor(color);
}

/** Starts a new page when less than `heightPoints` remains on the current one. */
export function reserveHeight(pdf, heightPoints) {
  if (pdf.y + heightPoints > pdf.page.maxY()) pdf.addPage();
}

/** Calls `drawContent(pdf)` on an A4 pdfkit document and resolves to its bytes. */
export function renderPdf({ title, author, locale, createdAt }, drawContent) {
  const pdf = new PDFDocument({
    size: 'A4',
    margin: MARGIN_POINTS,
    lang: locale,
    displayTitle: true,
    bufferPages: true,
    info: { Title: title, Author: author, Creator: 'Palier', CreationDate: new Date(createdAt) },
  });
  pdf.registerFont('regular', REGULAR_FONT).registerFont('bold', BOLD_FONT);

  drawContent(pdf);
  pdf.end();
  return readStream(pdf);
}

import { range } from 'es-toolkit';
import { CONTENT_WIDTH_POINTS, MARGIN_POINTS, setTextStyle } from './pdfDocument.js';

const BAND_HEIGHT_POINTS = 10;
const LOGO_SIZE_POINTS = 44;
const LOGO_GAP_POINTS = 12;
const BOTTOM_GAP_POINTS = 32;
const PAGE_NUMBER_WIDTH_POINTS = 60;
const FOOTER_HEIGHT_POINTS = 14;

/** Draws the landlord's color band, name and address. `logo` is an optional PNG or JPEG buffer. */
export function drawLetterhead(pdf, { landlord, logo }) {
  pdf.rect(0, 0, pdf.page.width, BAND_HEIGHT_POINTS).fill(landlord.primaryColor);
  if (logo) {
    const fit = [LOGO_SIZE_POINTS, LOGO_SIZE_POINTS];
    pdf.image(logo, MARGIN_POINTS, MARGIN_POINTS, { fit, valign: 'center' });
  }

  const textX = MARGIN_POINTS + (logo ? LOGO_SIZE_POINTS + LOGO_GAP_POINTS : 0);
  setTextStyle(pdf, 'heading').text(landlord.name, textX, MARGIN_POINTS);
  setTextStyle(pdf, 'caption').text(landlord.address ?? '');

  pdf.x = MARGIN_POINTS;
  pdf.y = Math.max(pdf.y, MARGIN_POINTS + LOGO_SIZE_POINTS) + BOTTOM_GAP_POINTS;
}

/** Draws `text` and the page number at the foot of every page. Call it after the content. */
export function drawPageFooters(pdf, text) {
  const pageCount = pdf.bufferedPageRange().count;
  for (const pageIndex of range(pageCount)) {
    pdf.switchToPage(pageIndex);
    const footerY = pdf.page.maxY() + FOOTER_HEIGHT_POINTS;
    // An explicit height stops pdfkit from starting a new page for text in the margin.
    const options = { width: CONTENT_WIDTH_POINTS, height: FOOTER_HEIGHT_POINTS, ellipsis: true };
    setTextStyle(pdf, 'caption')
      .text(text, MARGIN_POINTS, footerY, {
        ...options,
        width: CONTENT_WIDTH_POINTS - PAGE_NUMBER_WIDTH_POINTS,
      })
      .text(`${pageIndex + 1} / ${pageCount}`, MARGIN_POINTS, footerY, {
        ...options,
        align: 'right',
      });
  }
}

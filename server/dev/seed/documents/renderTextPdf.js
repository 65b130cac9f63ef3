import { drawLetterhead, drawPageFooters } from '../../../src/pdf/letterhead.js';
import { renderPdf, reserveHeight, setTextStyle } from '../../../src/pdf/pdfDocument.js';

const MIN_SECTION_HEIGHT_POINTS = 80;
const PARAGRAPH_OPTIONS = { lineGap: 3, paragraphGap: 8 };

/**
 * Returns the `{ name, content }` of an upload. `issuer` is `{ name, address, primaryColor, logo? }`,
 * and `sections` maps each heading to its paragraphs.
 */
export async function renderTextPdf({ issuer, title, locale = 'en', sections }) {
  const metadata = { title, author: issuer.name, locale, createdAt: new Date() };
  const content = await renderPdf(metadata, (pdf) => {
    drawLetterhead(pdf, { landlord: issuer, logo: issuer.logo });
    setTextStyle(pdf, 'title').text(title).moveDown(0.6);
    for (const [heading, paragraphs] of Object.entries(sections)) {
      reserveHeight(pdf, MIN_SECTION_HEIGHT_POINTS);
      setTextStyle(pdf, 'heading').text(heading).moveDown(0.4);
      setTextStyle(pdf, 'body').text(paragraphs.join('\n'), PARAGRAPH_OPTIONS).moveDown();
    }
    drawPageFooters(pdf, `${title} · ${issuer.name}`);
  });
  return { name: `${title}.pdf`, content };
}

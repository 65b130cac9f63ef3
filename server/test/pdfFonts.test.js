import { expect, it } from 'vitest';
import { renderPdf, setTextStyle } from '../src/pdf/pdfDocument.js';
import { readPdfPages } from './support/files.js';

function renderText(text) {
  const metadata = { title: 'Test', author: 'Test', locale: 'en', createdAt: '2027-01-08' };
  return renderPdf(metadata, (pdf) => setTextStyle(pdf, 'body').text(text));
}

it('keeps a letter extractable after another PDF embedded it as part of an accented one', async () => {
  await renderText('É Ž');

  expect(await readPdfPages(await renderText('E Z'))).toEqual(['E Z']);
});

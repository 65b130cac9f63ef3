import { readFile } from 'node:fs/promises';
import { ParseSpeeds, PDFDocument } from '@cantoo/pdf-lib';

export default async function countPdfPages({ path }) {
  const pdf = await PDFDocument.load(await readFile(path), {
    // The empty password opens a file that only restricts editing.
    password: '',
    parseSpeed: ParseSpeeds.Fastest,
    updateMetadata: false,
  });
  const pageCount = pdf.getPageCount();
  if (pageCount === 0) throw new Error('PDF has no page');
  return pageCount;
}

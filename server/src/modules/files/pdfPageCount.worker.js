import { readFile } from 'node:fs/promises';
import { loadPdf } from './loadPdf.js';

export default async function countPdfPages({ path }) {
  const pdf = await loadPdf(await readFile(path));
  const pageCount = pdf.getPageCount();
  if (pageCount === 0) throw new Error('PDF has no page');
  return pageCount;
}

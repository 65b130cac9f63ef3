import { renderLandlordPdf } from '../landlords/landlordPdf.js';

const WORKER_URL = new URL('./receiptPdf.worker.js', import.meta.url);

export function renderReceiptPdf(dependencies, { content, ...receipt }) {
  return renderLandlordPdf(dependencies, WORKER_URL, { ...content, ...receipt });
}

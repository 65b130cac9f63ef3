import { runFileTask } from './fileWorker.js';

const WORKER_URL = new URL('./pdfAssembly.worker.js', import.meta.url);

/**
 * Adds the pages of each `{ contentType, content }` in `files` to the PDF `original`, or to an
 * empty PDF, off the event loop. Resolves to `{ content, pageCount }`.
 */
export function assemblePdf({ original, files }) {
  return runFileTask(WORKER_URL, { original, files });
}

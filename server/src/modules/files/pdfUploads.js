import { readFile } from 'node:fs/promises';
import { UnsupportedMediaError } from '../../errors.js';
import { PDF_CONTENT_TYPE } from './contentTypes.js';
import { runFileTask } from './fileWorker.js';

const PDF_WORKER_URL = new URL('./pdfPageCount.worker.js', import.meta.url);
// pdf-lib inflates object streams without a limit, and one megabyte can inflate to a gigabyte.
const PDF_LIMITS = { maxMemoryGrowthBytes: 350 * 1024 * 1024 };
// pdf-lib has no error class or code for this case.
const PASSWORD_ERROR_MESSAGE = 'NEEDS PASSWORD';

function convertPasswordError(error) {
  if (error.message !== PASSWORD_ERROR_MESSAGE) throw error;
  throw new UnsupportedMediaError('pdf_password_protected', 'PDF requires a password to open');
}

/** Checks that the PDF at `path` opens, and returns its unchanged content. */
export async function preparePdf(path) {
  const pageCount = await runFileTask(PDF_WORKER_URL, { path }, PDF_LIMITS).catch(
    convertPasswordError,
  );
  return { contentType: PDF_CONTENT_TYPE, content: await readFile(path), pageCount };
}

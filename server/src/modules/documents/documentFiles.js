import { PDF_CONTENT_TYPE } from '../files/contentTypes.js';
import { normalizeFileName } from '../files/fileNames.js';
import { attachFiles, storeFile } from '../files/files.service.js';
import { presentFile } from '../files/signedUrls.js';

/** Adds signed URLs to a row that has `SIGNING_COLUMNS`. */
export function presentDocumentFiles(dependencies, row) {
  return {
    ...row,
    file: row.file && presentFile(dependencies, row.file),
    signedFile: row.signedFile && presentFile(dependencies, row.signedFile),
  };
}

export async function attachPdf(transaction, { uploader, fileKey }) {
  await attachFiles(transaction, {
    uploader,
    fileKeys: [fileKey],
    contentTypes: [PDF_CONTENT_TYPE],
    field: 'fileKey',
  });
}

/** Stores and attaches a PDF that the server wrote, and returns its key. */
export async function storeGeneratedPdf(dependencies, { uploader, title, content, pageCount }) {
  const { fileKey } = await storeFile(dependencies, {
    uploader,
    // A slash, as in "Insurance 2026/2027", would be read as a directory separator.
    name: normalizeFileName(title.replace(/[/\\]/g, '-'), PDF_CONTENT_TYPE),
    contentType: PDF_CONTENT_TYPE,
    content,
    pageCount,
  });
  await attachPdf(dependencies.db, { uploader, fileKey });
  return fileKey;
}

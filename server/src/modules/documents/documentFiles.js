import { PDF_CONTENT_TYPE } from '../files/contentTypes.js';
import { readFileContent } from '../files/fileContent.js';
import { normalizeFileName } from '../files/fileNames.js';
import { attachFiles, deleteFiles, storeFile } from '../files/files.service.js';
import { presentFile } from '../files/signedUrls.js';
import { findLandlord } from '../landlords/landlords.repository.js';
import { lockFileRows, selectUnreferencedFileKeys } from './documentFiles.repository.js';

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

/** Deletes the files that no record uses any more. One upload can be attached to several. */
export async function deleteUnreferencedFiles(transaction, { fileKeys }) {
  // A separate statement sees the references that the lock's previous holder committed.
  await lockFileRows(transaction, { fileKeys });
  const unreferencedKeys = await selectUnreferencedFileKeys(transaction, { fileKeys });
  await deleteFiles(transaction, { fileKeys: unreferencedKeys });
}

/** Returns the `{ landlord, logo }` that `drawLetterhead` takes. */
export async function loadLetterhead(dependencies, { landlordId }) {
  const landlord = await findLandlord(dependencies.db, { landlordId });
  const fileKey = landlord.logoFileKey;
  const logo = fileKey && (await readFileContent(dependencies, { fileKey, variant: 'thumbnail' }));
  return { landlord, logo };
}

import { keyBy, sumBy } from 'es-toolkit';
import { ContentTooLargeError, NotFoundError } from '../../errors.js';
import { attachPdf, storeGeneratedPdf } from '../documents/documentFiles.js';
import { PDF_CONTENT_TYPE } from '../files/contentTypes.js';
import { readFileContent } from '../files/fileContent.js';
import { selectUserUploads } from '../files/files.repository.js';
import { assemblePdf } from '../files/pdfAssembly.js';

const MAX_SUBMISSION_BYTES = 50 * 1024 * 1024;

function assertSubmissionSize(byteCount) {
  if (byteCount > MAX_SUBMISSION_BYTES) {
    throw new ContentTooLargeError(
      'submission_too_large',
      `fileKeys: ${byteCount} bytes exceed the limit of ${MAX_SUBMISSION_BYTES} bytes`,
    );
  }
}

async function getUploadsInOrder(db, { userId, fileKeys }) {
  const uploads = await selectUserUploads(db, { userId, fileKeys });
  const uploadsByKey = keyBy(uploads, (upload) => upload.fileKey);
  const missingKey = fileKeys.find((fileKey) => !uploadsByKey[fileKey]);
  if (missingKey) {
    throw new NotFoundError(`fileKeys: file ${missingKey} not found`, 'file_not_found');
  }
  return fileKeys.map((fileKey) => uploadsByKey[fileKey]);
}

/**
 * Returns the key of one attached PDF that holds the uploads. A single PDF is used as it is.
 * Merged uploads are not attached, so they expire like any other unused upload.
 */
export async function attachSubmissionFile(dependencies, { uploader, fileKeys, title }) {
  const uploads = await getUploadsInOrder(dependencies.db, { userId: uploader.userId, fileKeys });
  if (uploads.length === 1 && uploads[0].contentType === PDF_CONTENT_TYPE) {
    await attachPdf(dependencies.db, { uploader, fileKey: fileKeys[0] });
    return fileKeys[0];
  }

  // The first check refuses an oversized submission before any content is read.
  assertSubmissionSize(sumBy(uploads, (upload) => upload.byteCount));
  const files = await Promise.all(
    uploads.map(async ({ fileKey, contentType }) => ({
      contentType,
      content: await readFileContent(dependencies, { fileKey }),
    })),
  );
  const mergedPdf = await assemblePdf({ files });
  assertSubmissionSize(mergedPdf.content.length);
  return storeGeneratedPdf(dependencies, { ...mergedPdf, uploader, title });
}

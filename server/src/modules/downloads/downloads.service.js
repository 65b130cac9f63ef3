import { Readable } from 'node:stream';
import { NotFoundError, requireRecord } from '../../errors.js';
import { queuePdfRequest } from '../../http/pdfQueue.js';
import { IMAGE_CONTENT_TYPES } from '../files/contentTypes.js';
import { openFileContent } from '../files/fileContent.js';
import { findFile, findLogoFile } from '../files/files.repository.js';
import { verifySignedUrl } from '../files/signedUrls.js';
import { renderReceiptPdf } from '../receipts/receiptPdf.js';
import { findReceiptByFile } from '../receipts/receipts.repository.js';

async function openThumbnail(dependencies, { fileKey, name, contentType }) {
  if (!IMAGE_CONTENT_TYPES.includes(contentType)) {
    throw new NotFoundError(`a file of type ${contentType} has no thumbnail`);
  }
  const stream = await openFileContent(dependencies, { fileKey, variant: 'thumbnail' });
  return { stream, name, contentType };
}

export async function openOriginal(dependencies, file) {
  const { fileKey } = file;
  const receipt = await findReceiptByFile(dependencies.db, { fileKey });
  if (!receipt) return { ...file, stream: await openFileContent(dependencies, { fileKey }) };

  // A signed URL identifies no user, so only the limit of the whole queue applies.
  const content = await queuePdfRequest({}, () => renderReceiptPdf(dependencies, receipt));
  return { ...file, byteCount: content.length, stream: Readable.from(content) };
}

export async function openSignedDownload(dependencies, { fileKey, variant, expires, signature }) {
  verifySignedUrl(dependencies, { fileKey, expires, signature });
  const file = requireRecord(await findFile(dependencies.db, { fileKey }), 'file');

  if (variant === 'thumbnail') return openThumbnail(dependencies, file);
  return openOriginal(dependencies, file);
}

export async function openLogoDownload(dependencies, { fileKey }) {
  const file = requireRecord(await findLogoFile(dependencies.db, { fileKey }), 'logo');
  return { ...(await openThumbnail(dependencies, file)), isPublic: true };
}

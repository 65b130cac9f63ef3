import { keyBy } from 'es-toolkit';
import { computeSha256 } from '../../crypto.js';
import { NotFoundError, requireRecord, ValidationError } from '../../errors.js';
import { STORED_CONTENT_TYPES } from './contentTypes.js';
import { writeFileContent } from './fileContent.js';
import {
  findLandlordFile,
  findUserFile,
  insertFile,
  markFilesAttached,
} from './files.repository.js';
import { presentFile } from './signedUrls.js';

/**
 * Stores an unattached file and returns its summary. The row is committed first, outside any
 * transaction, so that content left by a failed write or a rollback is deleted as unattached.
 * `uploader` is `{ landlordId, userId }`, without `userId` for the landlord and the server.
 */
export async function storeFile(dependencies, { uploader, content, thumbnail, ...metadata }) {
  const summary = await insertFile(dependencies.autocommitDb, {
    ...metadata,
    landlordId: uploader.landlordId,
    uploaderUserId: uploader.userId,
    byteCount: content.length,
    sha256: computeSha256(content).toString('hex'),
    createdAt: dependencies.clock.getCurrentTime(),
  });

  const { fileKey } = summary;
  await writeFileContent(dependencies, { fileKey, content });
  if (thumbnail) {
    await writeFileContent(dependencies, { fileKey, variant: 'thumbnail', content: thumbnail });
  }
  return summary;
}

/**
 * Marks files of `uploader` as part of a record, and returns their summaries in the given order.
 * `field` is the request field that errors name.
 */
export async function attachFiles(
  transaction,
  { uploader, fileKeys, contentTypes = STORED_CONTENT_TYPES, field },
) {
  const summaries = await markFilesAttached(transaction, { uploader, fileKeys });
  const summariesByKey = keyBy(summaries, (summary) => summary.fileKey);

  return fileKeys.map((fileKey) => {
    const summary = summariesByKey[fileKey];
    if (!summary) throw new NotFoundError(`${field}: file ${fileKey} not found`, 'file_not_found');
    if (!contentTypes.includes(summary.contentType)) {
      const message = `file ${fileKey} is ${summary.contentType}, expected ${contentTypes.join(' or ')}`;
      throw new ValidationError([{ field, message }]);
    }
    return summary;
  });
}

export async function getUserFile(dependencies, { userId, fileKey }) {
  const summary = await findUserFile(dependencies.db, { userId, fileKey });
  return presentFile(dependencies, requireRecord(summary, 'file'));
}

export async function getLandlordFile(dependencies, { landlordId, fileKey }) {
  const summary = await findLandlordFile(dependencies.db, { landlordId, fileKey });
  return presentFile(dependencies, requireRecord(summary, 'file'));
}

import { runInTransaction } from '../../db/transaction.js';
import { deleteFiles } from '../files/fileDeletion.js';
import { storeFile } from '../files/files.service.js';
import { presentFile } from '../files/signedUrls.js';
import { insertExport, lockOlderExportKeys } from './exports.repository.js';

// More than one, so that an export still open on another device can be saved.
const MAX_EXPORT_COUNT_PER_USER = 5;

/**
 * Stores `file` as an unattached upload of `tenant`, so that nobody else can read it and it is
 * deleted after a day. Returns the API's File.
 */
export async function storeExport(dependencies, { tenant, ...file }) {
  const summary = await storeFile(dependencies, { ...file, uploader: tenant });

  await runInTransaction(dependencies.db, async (transaction) => {
    await insertExport(transaction, summary);
    const fileKeys = await lockOlderExportKeys(transaction, {
      userId: tenant.userId,
      keptCount: MAX_EXPORT_COUNT_PER_USER,
    });
    await deleteFiles(transaction, { fileKeys });
  });
  return presentFile(dependencies, summary);
}

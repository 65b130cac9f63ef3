import { ConflictError, requireRecord } from '../../errors.js';
import { deleteUnreferencedFiles } from '../files/fileDeletion.js';
import { withdrawNotifications } from '../notifications/notifications.service.js';
import { getNotificationTarget, notifyReaders, recordDocumentChange } from './documentEvents.js';
import { selectReaderIds } from './documentReads.repository.js';
import { deleteDocumentRow, lockDocumentRow, saveDocument } from './documents.repository.js';
import { insertAwaitedSigners, selectSignatures } from './signatures.repository.js';

/**
 * Serializes the changes to a document, and returns the stored document that the other functions
 * here take. To avoid deadlocks, lock its lease or application before it, never after.
 */
export async function lockDocument(transaction, { landlordId, documentId }) {
  return requireRecord(await lockDocumentRow(transaction, { landlordId, documentId }), 'document');
}

export async function assertHasNoSignature(db, document) {
  const signatures = await selectSignatures(db, { documentId: document.id });
  if (signatures.length > 0) {
    throw new ConflictError('document_frozen', 'document has a signature and is read-only');
  }
}

export function assertHasSigners({ leaseId, signerCount }) {
  if (signerCount === 0) {
    throw new ConflictError('no_signers', `lease ${leaseId} has no tenant to sign the document`);
  }
}

async function awaitSignaturesOfReaders(transaction, { id: documentId, leaseId }) {
  const userIds = await selectReaderIds(transaction, { documentId });
  assertHasSigners({ leaseId, signerCount: userIds.length });
  await insertAwaitedSigners(transaction, { documentId, userIds });
}

/** Sends a new document or file to its readers, who become the signers of one that is to sign. */
export async function publishDocument(transaction, document) {
  if (document.status === 'to_sign') await awaitSignaturesOfReaders(transaction, document);
  await recordDocumentChange(transaction, document, { type: 'document.published' });
  await notifyReaders(transaction, document, { event: document.status });
}

/** Saves `document` with an attached `fileKey` in place of its file, and publishes it again. */
export async function republishDocument(transaction, document, { fileKey }) {
  const updatedDocument = { ...document, fileKey, publishedAt: document.updatedAt };
  await saveDocument(transaction, updatedDocument);
  await deleteUnreferencedFiles(transaction, { fileKeys: [document.fileKey] });
  await withdrawDocumentNotifications(transaction, document);
  await publishDocument(transaction, updatedDocument);
}

async function withdrawDocumentNotifications(transaction, document) {
  // The notifications of an application also concern its other pieces.
  if (document.applicationId) return;
  await withdrawNotifications(transaction, getNotificationTarget(document));
}

/** Deletes a locked document that is not fully signed, with its files and notifications. */
export async function removeDocument(transaction, document, { deletedAt }) {
  if (document.status === 'signed') {
    throw new ConflictError('document_frozen', 'document is fully signed and cannot be deleted');
  }
  const signatures = await selectSignatures(transaction, { documentId: document.id });
  const fileKeys = [document.fileKey, ...signatures.map((signature) => signature.imageKey)];

  // The readers are known only while the row exists.
  await recordDocumentChange(
    transaction,
    { ...document, updatedAt: deletedAt },
    { type: 'document.deleted' },
  );
  await withdrawDocumentNotifications(transaction, document);
  await deleteDocumentRow(transaction, { documentId: document.id });
  await deleteUnreferencedFiles(transaction, { fileKeys });
}

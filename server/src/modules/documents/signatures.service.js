import { runInTransaction } from '../../db/transaction.js';
import { ConflictError } from '../../errors.js';
import { findFileDigest } from '../files/files.repository.js';
import { acknowledgeDocument, notifyReaders, recordDocumentChange } from './documentEvents.js';
import { lockDocument } from './documentLifecycle.js';
import { lockDocumentsAwaitingSigner, saveDocument } from './documents.repository.js';
import { getUserDocument } from './documents.service.js';
import { attachSignatureImage } from './signatureImage.js';
import {
  deleteAwaitedSigner,
  insertSignature,
  selectAwaitedSignerIds,
  selectSignatures,
} from './signatures.repository.js';
import { storeSignedCopy } from './signedCopy.js';

async function assertCanSign(dependencies, { userId, documentId, docHash }) {
  const { status, signatures, fileKey } = await getUserDocument(dependencies, {
    userId,
    documentId,
  });
  if (signatures.some((signature) => signature.userId === userId)) {
    throw new ConflictError('already_signed', 'user has already signed the document');
  }
  if (status !== 'to_sign') {
    throw new ConflictError('document_not_signable', `status is "${status}", expected "to_sign"`);
  }

  const { sha256 } = await findFileDigest(dependencies.db, { fileKey });
  if (docHash !== sha256) {
    throw new ConflictError('document_changed', 'docHash differs from the hash of the stored file');
  }
}

async function completeDocument(dependencies, { document, signatures, userId }) {
  const signedDocument = {
    ...document,
    status: 'signed',
    signedAt: document.updatedAt,
    signedFileKey: await storeSignedCopy(dependencies, { document, signatures }),
  };
  await saveDocument(dependencies.db, signedDocument);
  await recordDocumentChange(dependencies.db, signedDocument, { type: 'document.signed' });
  await notifyReaders(dependencies.db, signedDocument, { event: 'signed', excludedUserId: userId });
}

/** Stops awaiting `userId`, and completes the locked `document` when no other signer is awaited. */
async function removeAwaitedSigner(dependencies, { document, userId, activityType }) {
  const { db: transaction } = dependencies;
  const documentId = document.id;
  await deleteAwaitedSigner(transaction, { documentId, userId });
  await saveDocument(transaction, document);
  await acknowledgeDocument(transaction, document, { userId });
  await recordDocumentChange(transaction, document, { type: activityType, userId });

  const awaitedSignerIds = await selectAwaitedSignerIds(transaction, { documentId });
  const signatures = await selectSignatures(transaction, { documentId });
  if (awaitedSignerIds.length === 0 && signatures.length > 0) {
    await completeDocument(dependencies, { document, signatures, userId });
  }
}

/** @param {{ landlordId, userId, documentId, imageKey, docHash, remarks? }} signature */
export function signDocument(dependencies, signature) {
  const { landlordId, userId, documentId, imageKey } = signature;
  return runInTransaction(dependencies.db, async (transaction) => {
    const transactionDependencies = { ...dependencies, db: transaction };
    // Under the lock, exactly one of two simultaneous signers is the last one.
    const document = await lockDocument(transaction, { landlordId, documentId });
    await assertCanSign(transactionDependencies, signature);
    await attachSignatureImage(transactionDependencies, {
      uploader: { landlordId, userId },
      imageKey,
    });

    const signedAt = dependencies.clock.getCurrentTime();
    await insertSignature(transaction, { ...signature, signedAt });
    await removeAwaitedSigner(transactionDependencies, {
      document: { ...document, updatedAt: signedAt },
      userId,
      activityType: 'document.signature_added',
    });
    return getUserDocument(transactionDependencies, { userId, documentId });
  });
}

/**
 * Stops awaiting the user's signature on the shared documents of `leaseId`, or on every document
 * without `leaseId`. A document that all its other signers have signed becomes signed.
 */
export function stopAwaitingSigner(dependencies, { userId, leaseId }) {
  return runInTransaction(dependencies.db, async (transaction) => {
    const transactionDependencies = { ...dependencies, db: transaction };
    const documents = await lockDocumentsAwaitingSigner(transaction, { userId, leaseId });
    for (const document of documents) {
      await removeAwaitedSigner(transactionDependencies, {
        document: { ...document, updatedAt: dependencies.clock.getCurrentTime() },
        userId,
        activityType: 'document.signer_removed',
      });
    }
  });
}

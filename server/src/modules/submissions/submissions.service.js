import { runInTransaction } from '../../db/transaction.js';
import { ConflictError } from '../../errors.js';
import {
  assertIsNotDeclined,
  lockApplication,
  markIncompleteUnlessDecided,
  markSubmittedIfComplete,
} from '../applications/applicationStatus.js';
import {
  acknowledgeDocument,
  notifyReaders,
  recordDocumentChange,
} from '../documents/documentEvents.js';
import { validateExpiryDate } from '../documents/documentExpiry.js';
import { lockDocument } from '../documents/documentLifecycle.js';
import { saveDocument } from '../documents/documents.repository.js';
import { getDocument, getUserDocument } from '../documents/documents.service.js';
import { deleteUnreferencedFiles } from '../files/fileDeletion.js';
import { attachSubmissionFile } from './submissionFile.js';

const SUBMITTABLE_STATUSES = ['requested', 'submitted'];

/** `application` is null for a document that is not the piece of an application. */
async function lockDocumentWithApplication(dependencies, { landlordId, documentId }) {
  const { db: transaction } = dependencies;
  const { applicationId } = await getDocument(dependencies, { landlordId, documentId });
  const application =
    applicationId && (await lockApplication(transaction, { landlordId, applicationId }));
  return { application, document: await lockDocument(transaction, { landlordId, documentId }) };
}

async function assertCanSubmit(dependencies, { userId, documentId, application }) {
  const { status } = await getUserDocument(dependencies, { userId, documentId });
  if (!SUBMITTABLE_STATUSES.includes(status)) {
    throw new ConflictError(
      'document_not_requested',
      `status is "${status}", expected "requested" or "submitted"`,
    );
  }
  if (application) assertIsNotDeclined(application);
}

async function saveSubmission(transaction, document, { userId, fileKey, submittedAt }) {
  const submittedDocument = {
    ...document,
    status: 'submitted',
    fileKey,
    rejectionNote: null,
    rejectedAt: null,
    submittedAt,
    updatedAt: submittedAt,
  };
  await saveDocument(transaction, submittedDocument);
  await deleteUnreferencedFiles(transaction, { fileKeys: [document.fileKey] });
  await acknowledgeDocument(transaction, submittedDocument, { userId });
  await recordDocumentChange(transaction, submittedDocument, {
    type: 'document.submitted',
    userId,
  });
}

export function submitDocument(dependencies, { landlordId, userId, documentId, fileKeys }) {
  return runInTransaction(dependencies.db, async (transaction) => {
    const transactionDependencies = { ...dependencies, db: transaction };
    const { document, application } = await lockDocumentWithApplication(transactionDependencies, {
      landlordId,
      documentId,
    });
    await assertCanSubmit(transactionDependencies, { userId, documentId, application });

    const fileKey = await attachSubmissionFile(transactionDependencies, {
      uploader: { landlordId, userId },
      fileKeys,
      title: document.title,
    });
    const submittedAt = dependencies.clock.getCurrentTime();
    await saveSubmission(transaction, document, { userId, fileKey, submittedAt });
    if (application) {
      await markSubmittedIfComplete(transaction, application, { changedAt: submittedAt });
    }
    return getUserDocument(transactionDependencies, { userId, documentId });
  });
}

function reviewSubmission(dependencies, { landlordId, documentId, event, changes }) {
  return runInTransaction(dependencies.db, async (transaction) => {
    const transactionDependencies = { ...dependencies, db: transaction };
    const { document, application } = await lockDocumentWithApplication(transactionDependencies, {
      landlordId,
      documentId,
    });
    if (document.status !== 'submitted') {
      throw new ConflictError(
        'document_not_submitted',
        `status is "${document.status}", expected "submitted"`,
      );
    }

    const updatedAt = dependencies.clock.getCurrentTime();
    const rejectedAt = changes.rejectionNote ? updatedAt : null;
    const reviewedDocument = { ...document, ...changes, rejectedAt, updatedAt };
    validateExpiryDate(reviewedDocument);
    await saveDocument(transaction, reviewedDocument);
    await recordDocumentChange(transaction, reviewedDocument, { type: `document.${event}` });
    await notifyReaders(transaction, reviewedDocument, { event });
    if (application && changes.status === 'requested') {
      await markIncompleteUnlessDecided(transaction, application, { changedAt: updatedAt });
    }
    return getDocument(transactionDependencies, { landlordId, documentId });
  });
}

export function acceptSubmission(dependencies, { landlordId, documentId, changes }) {
  return reviewSubmission(dependencies, {
    landlordId,
    documentId,
    event: 'accepted',
    changes: { ...changes, status: 'available' },
  });
}

export function rejectSubmission(dependencies, { landlordId, documentId, note, isFinal }) {
  return reviewSubmission(dependencies, {
    landlordId,
    documentId,
    event: 'rejected',
    changes: { status: isFinal ? 'rejected' : 'requested', rejectionNote: note },
  });
}

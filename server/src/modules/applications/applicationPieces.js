import { ValidationError } from '../../errors.js';
import { recordDocumentChange } from '../documents/documentEvents.js';
import { lockDocument, removeDocument } from '../documents/documentLifecycle.js';
import { insertDocument, saveDocument } from '../documents/documents.repository.js';
import { withdrawNotifications } from '../notifications/notifications.service.js';
import { notifyApplicant } from './applicationStatus.js';

const SIGNING_STATUSES = ['to_sign', 'signed'];

function createPieceDocument(transaction, application, { piece, createdAt }) {
  return insertDocument(transaction, {
    ...piece,
    landlordId: application.landlordId,
    ownerUserId: application.userId,
    personalUserId: application.userId,
    applicationId: application.id,
    title: piece.label,
    createdAt,
  });
}

async function linkPieceDocument(transaction, application, { piece, createdAt }) {
  const { id: applicationId, landlordId, userId } = application;
  const document = await lockDocument(transaction, { landlordId, documentId: piece.documentId });
  const isInUse = document.applicationId || SIGNING_STATUSES.includes(document.status);
  if (document.personalUserId !== userId || isInUse) {
    const message = `${document.id} must be the applicant's personal document, outside any application or signing`;
    throw new ValidationError([{ field: 'requiredPieces.documentId', message }]);
  }

  const linkedDocument = { ...document, applicationId, title: piece.label, updatedAt: createdAt };
  await saveDocument(transaction, linkedDocument);
  // The notifications of a piece target its application.
  await withdrawNotifications(transaction, { targetId: document.id });
  return linkedDocument;
}

/** Adds `pieces` with one notification for the missing ones, and returns how many are missing. */
export async function savePieces(transaction, application, { pieces, createdAt }) {
  const missingLabels = [];
  for (const piece of pieces) {
    const savePieceDocument = piece.documentId ? linkPieceDocument : createPieceDocument;
    const document = await savePieceDocument(transaction, application, { piece, createdAt });
    await recordDocumentChange(transaction, document, { type: 'document.published' });
    if (document.status === 'requested') missingLabels.push(piece.label);
  }

  if (missingLabels.length > 0) {
    const title = missingLabels.length === 1 ? missingLabels[0] : application.listingTitle;
    const details = { event: 'requested', title };
    await notifyApplicant(transaction, application, { kind: 'document', details, createdAt });
  }
  return missingLabels.length;
}

export async function removePiece(transaction, { landlordId, documentId, deletedAt }) {
  const document = await lockDocument(transaction, { landlordId, documentId });
  await removeDocument(transaction, document, { deletedAt });
}

import { publishEvent } from '../../realtime/events.js';
import { recordActivity } from '../activity/activity.service.js';
import { acknowledgeTarget, notifyUsers } from '../notifications/notifications.service.js';
import { selectReaderIds } from './documentReads.repository.js';

/** The record whose screen shows `document`. */
export function getNotificationTarget({ id, applicationId, inspectionId }) {
  if (applicationId) return { targetType: 'application', targetId: applicationId };
  if (inspectionId) return { targetType: 'inspection', targetId: inspectionId };
  return { targetType: 'document', targetId: id };
}

/** Adds `type` to the landlord's feed, and tells the document's readers to refetch it. */
export async function recordDocumentChange(transaction, document, { type, userId }) {
  const { id: documentId, applicationId, inspectionId } = document;
  await recordActivity(transaction, {
    landlordId: document.landlordId,
    type,
    subjectId: documentId,
    leaseId: document.leaseId,
    userId: userId ?? document.personalUserId,
    details: { status: document.status, applicationId, inspectionId },
    createdAt: document.updatedAt,
  });

  const userIds = await selectReaderIds(transaction, { documentId });
  await publishEvent(transaction, { userIds, type: 'document.updated', data: { documentId } });
  if (applicationId) {
    await publishEvent(transaction, {
      userIds,
      type: 'application.updated',
      data: { applicationId },
    });
  }
}

export async function notifyReaders(transaction, document, { event, excludedUserId }) {
  const readerIds = await selectReaderIds(transaction, { documentId: document.id });
  await notifyUsers(transaction, {
    ...getNotificationTarget(document),
    userIds: readerIds.filter((userId) => userId !== excludedUserId),
    leaseId: document.leaseId,
    kind: 'document',
    details: { event, title: document.title },
    createdAt: document.updatedAt,
  });
}

export function acknowledgeDocument(transaction, document, { userId }) {
  const { targetId } = getNotificationTarget(document);
  return acknowledgeTarget(transaction, { userId, targetId, readAt: document.updatedAt });
}

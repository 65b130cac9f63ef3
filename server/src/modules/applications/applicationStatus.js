import { ConflictError, requireRecord } from '../../errors.js';
import { publishEvent } from '../../realtime/events.js';
import { recordActivity } from '../activity/activity.service.js';
import { notifyUsers } from '../notifications/notifications.service.js';
import {
  findApplication,
  lockApplicationRow,
  saveApplicationStatus,
} from './applications.repository.js';

const STATUSES_AWAITING_LANDLORD = ['submitted', 'under_review'];

/** Serializes the changes to an application and its pieces, and returns it with `landlordId`. */
export async function lockApplication(transaction, { landlordId, applicationId }) {
  await lockApplicationRow(transaction, { landlordId, applicationId });
  // A separate statement sees the pieces that the lock's previous holder committed.
  const application = await findApplication(transaction, { landlordId, applicationId });
  return { ...requireRecord(application, 'application'), landlordId };
}

export function assertIsNotDeclined({ status }) {
  if (status === 'declined') {
    throw new ConflictError('application_declined', 'application status is "declined"');
  }
}

export async function recordApplicationChange(transaction, application, { type, changedAt }) {
  const { id: applicationId, landlordId, userId, status } = application;
  await recordActivity(transaction, {
    landlordId,
    type,
    subjectId: applicationId,
    userId,
    details: { status },
    createdAt: changedAt,
  });
  await publishEvent(transaction, {
    userIds: [userId],
    type: 'application.updated',
    data: { applicationId },
  });
}

export function notifyApplicant(transaction, application, { kind, details, createdAt }) {
  return notifyUsers(transaction, {
    userIds: [application.userId],
    kind,
    targetType: 'application',
    targetId: application.id,
    details,
    createdAt,
  });
}

export async function changeApplicationStatus(transaction, application, { status, changedAt }) {
  await saveApplicationStatus(transaction, { applicationId: application.id, status, changedAt });
  await recordApplicationChange(
    transaction,
    { ...application, status },
    { type: 'application.status_changed', changedAt },
  );
  await notifyApplicant(transaction, application, {
    kind: 'status',
    details: { status, title: application.listingTitle },
    createdAt: changedAt,
  });
}

/** Call it after a piece of the locked `application` was requested. A decision stays as it is. */
export async function markIncompleteUnlessDecided(transaction, application, { changedAt }) {
  if (STATUSES_AWAITING_LANDLORD.includes(application.status)) {
    await changeApplicationStatus(transaction, application, { status: 'incomplete', changedAt });
  }
}

/** Call it after a missing piece of the locked `application` arrived or was removed. */
export async function markSubmittedIfComplete(transaction, application, { changedAt }) {
  const { status, missingPieceCount } = await findApplication(transaction, {
    landlordId: application.landlordId,
    applicationId: application.id,
  });
  if (status === 'incomplete' && missingPieceCount === 0) {
    await changeApplicationStatus(transaction, application, { status: 'submitted', changedAt });
  }
}

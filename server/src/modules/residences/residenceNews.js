import { publishEvent } from '../../realtime/events.js';
import { recordActivity } from '../activity/activity.service.js';
import { notifyRecipients } from '../notifications/notifications.service.js';
import { findResidence, selectResidents } from './residences.repository.js';

/** Sends `residence.updated` to the residence's current tenants, or to those of `leaseId` only. */
export async function publishResidenceUpdate(transaction, { residenceId, leaseId }) {
  const residents = await selectResidents(transaction, { residenceId, leaseId });
  const userIds = residents.map((resident) => resident.userId);
  await publishEvent(transaction, { userIds, type: 'residence.updated', data: { residenceId } });
}

/** Reports a change to `subject`, an announcement or an event, to the landlord and open apps. */
export async function recordNewsChange(transaction, { landlordId, type, subject, createdAt }) {
  const { id: subjectId, residenceId, leaseId } = subject;
  await recordActivity(transaction, { landlordId, type, subjectId, leaseId, createdAt });
  await publishResidenceUpdate(transaction, { residenceId, leaseId });
}

/** Notifies the current tenants who can see `target`, an announcement or an event. */
export async function notifyResidents(transaction, { landlordId, targetType, target, createdAt }) {
  const { residenceId, leaseId, title } = target;
  const residence = await findResidence(transaction, { landlordId, residenceId });
  await notifyRecipients(transaction, {
    recipients: await selectResidents(transaction, { residenceId, leaseId }),
    kind: 'announcement',
    targetType,
    targetId: target.id,
    details: { title, residenceName: residence.name },
    createdAt,
  });
}

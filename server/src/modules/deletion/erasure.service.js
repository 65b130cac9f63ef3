import { ConflictError } from '../../errors.js';
import { deleteSignInCodeWithoutAccount } from '../auth/auth.repository.js';
import { getNotificationTarget } from '../documents/documentEvents.js';
import { stopAwaitingSigner } from '../documents/signatures.service.js';
import { deleteUnreferencedFiles } from '../files/fileDeletion.js';
import { selectTenantIds } from '../leases/leases.repository.js';
import { lockLease } from '../leases/leases.service.js';
import { withdrawNotifications } from '../notifications/notifications.service.js';
import { findPendingPayment } from '../payments/payments.repository.js';
import { endUserSessions } from '../sessions/sessions.service.js';
import { publishAccountUpdate } from '../users/accountEvents.js';
import {
  deleteDraftInspectionsOfVacantLease,
  deleteUnreadableDocuments,
  deleteUnreadableReceipts,
  selectLeaseFileKeys,
} from './leaseErasure.repository.js';
import {
  clearSignerEmail,
  clearVisitDetails,
  deleteProfileActivities,
  deleteUser,
  deleteUserIdempotencyKeys,
  detachUploadsFromThreads,
  lockUserForDeletion,
  selectUserFileKeys,
  selectUserLeaseIds,
} from './userErasure.repository.js';

/** The lock stops a payment from starting before the commit. */
async function lockLeaseWithoutPendingPayment(transaction, { landlordId, leaseId }) {
  await lockLease(transaction, { landlordId, leaseId });
  const payment = await findPendingPayment(transaction, { leaseId });
  if (payment) throw new ConflictError('payment_in_progress', `payment ${payment.id} is pending`);
}

async function eraseUser(transaction, { landlordId, userId }) {
  const { email } = await lockUserForDeletion(transaction, { userId });
  const fileKeys = await selectUserFileKeys(transaction, { userId });

  await endUserSessions(transaction, { userId });
  await publishAccountUpdate(transaction, { userIds: [userId] });
  await detachUploadsFromThreads(transaction, { userId });
  await clearVisitDetails(transaction, { userId });
  await clearSignerEmail(transaction, { userId });
  await deleteUser(transaction, { userId });

  // No foreign key leads to these rows.
  await deleteSignInCodeWithoutAccount(transaction, { email });
  await deleteProfileActivities(transaction, { landlordId, userId });
  await deleteUserIdempotencyKeys(transaction, { landlordId, userId });
  await deleteUnreferencedFiles(transaction, { fileKeys });
}

/** A co-tenant keeps every record, and a removed tenant those from before their removal. */
async function eraseUnreadableLeaseRecords(transaction, { leaseId }) {
  const fileKeys = await selectLeaseFileKeys(transaction, { leaseId });

  const documents = await deleteUnreadableDocuments(transaction, { leaseId });
  for (const document of documents) {
    await withdrawNotifications(transaction, getNotificationTarget(document));
  }
  await deleteDraftInspectionsOfVacantLease(transaction, { leaseId });
  await deleteUnreadableReceipts(transaction, { leaseId });
  await deleteUnreferencedFiles(transaction, { fileKeys });
}

/** `dependencies.db` is a transaction. A job deletes the stored files after it commits. */
export async function eraseAccount(dependencies, { landlordId, userId }) {
  const { db: transaction } = dependencies;
  const leaseIds = await selectUserLeaseIds(transaction, { userId });
  for (const leaseId of leaseIds) {
    await lockLeaseWithoutPendingPayment(transaction, { landlordId, leaseId });
  }

  await stopAwaitingSigner(dependencies, { userId });
  await eraseUser(transaction, { landlordId, userId });
  for (const leaseId of leaseIds) {
    await eraseUnreadableLeaseRecords(transaction, { leaseId });
    const userIds = await selectTenantIds(transaction, { leaseId });
    await publishAccountUpdate(transaction, { userIds, data: { leaseId } });
  }
}

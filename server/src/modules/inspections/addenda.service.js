import { uniq } from 'es-toolkit';
import { ConflictError } from '../../errors.js';
import { recordActivity } from '../activity/activity.service.js';
import { IMAGE_CONTENT_TYPES } from '../files/contentTypes.js';
import { attachFiles } from '../files/files.service.js';
import { findLeaseAccess } from '../leases/leases.repository.js';
import { assertLeaseIsActive, publishLeaseEvent } from '../leases/leases.service.js';
import { insertAddendum, insertAddendumPhotos } from './addenda.repository.js';
import { runWithLockedInspection } from './inspectionEditing.service.js';
import { getUserInspection } from './inspections.service.js';

const MAX_ADDENDUM_COUNT_PER_TENANT = 20;

async function assertCanAddAddendum(db, { inspection, userId }) {
  const { status } = await findLeaseAccess(db, { userId, leaseId: inspection.leaseId });
  assertLeaseIsActive(status);

  if (!inspection.canAddAddendum) {
    throw new ConflictError(
      'addendum_period_closed',
      `kind is "${inspection.kind}" and addendumDeadline is ${inspection.addendumDeadline}`,
    );
  }

  const userAddenda = inspection.addenda.filter((addendum) => addendum.userId === userId);
  if (userAddenda.length >= MAX_ADDENDUM_COUNT_PER_TENANT) {
    throw new ConflictError(
      'addendum_limit_reached',
      `a tenant can add at most ${MAX_ADDENDUM_COUNT_PER_TENANT} addenda to an inspection`,
    );
  }
}

async function saveAddendumPhotos(transaction, { addendumId, landlordId, userId, photoKeys }) {
  const fileKeys = uniq(photoKeys);
  await attachFiles(transaction, {
    uploader: { landlordId, userId },
    fileKeys,
    contentTypes: IMAGE_CONTENT_TYPES,
    field: 'photoKeys',
  });
  await insertAddendumPhotos(transaction, { addendumId, userId, fileKeys });
}

export function createAddendum(dependencies, fields) {
  const { landlordId, userId, inspectionId } = fields;
  return runWithLockedInspection(dependencies, fields, async (transactionDependencies) => {
    const { db: transaction, clock } = transactionDependencies;
    const inspection = await getUserInspection(transactionDependencies, { userId, inspectionId });
    await assertCanAddAddendum(transaction, { inspection, userId });

    const createdAt = clock.getCurrentTime();
    const { id: addendumId } = await insertAddendum(transaction, { ...fields, createdAt });
    await saveAddendumPhotos(transaction, { ...fields, addendumId });

    const { leaseId, documentId } = inspection;
    await recordActivity(transaction, {
      landlordId,
      type: 'inspection.addendum_added',
      subjectId: inspectionId,
      leaseId,
      userId,
      details: { addendumId },
      createdAt,
    });
    await publishLeaseEvent(transaction, {
      leaseId,
      type: 'document.updated',
      data: { documentId },
    });

    const { addenda } = await getUserInspection(transactionDependencies, { userId, inspectionId });
    return addenda.find((addendum) => addendum.id === addendumId);
  });
}

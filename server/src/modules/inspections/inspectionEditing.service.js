import { runInTransaction } from '../../db/transaction.js';
import { ConflictError } from '../../errors.js';
import { recordActivity } from '../activity/activity.service.js';
import {
  assertHasNoSignature,
  lockDocument,
  removeDocument,
} from '../documents/documentLifecycle.js';
import { deleteUnreferencedFiles } from '../files/fileDeletion.js';
import { lockLease } from '../leases/leases.service.js';
import { listPhotoKeys, saveInspectionPhotos } from './inspectionPhotos.js';
import { publishReport, republishReport } from './inspectionReport.js';
import { deleteInspectionRow, insertInspection, saveInspection } from './inspections.repository.js';
import { getInspection } from './inspections.service.js';

function recordInspectionActivity({ db, clock }, { id: subjectId, landlordId, leaseId }, type) {
  const createdAt = clock.getCurrentTime();
  return recordActivity(db, { landlordId, type, subjectId, leaseId, createdAt });
}

/**
 * Runs `operation(transactionDependencies, { inspection, document })` under the lock of the lease,
 * which also keeps the signers unchanged. `document` is locked, or null for a draft.
 */
export function runWithLockedInspection(dependencies, { landlordId, inspectionId }, operation) {
  return runInTransaction(dependencies.db, async (transaction) => {
    const transactionDependencies = { ...dependencies, db: transaction };
    const { leaseId } = await getInspection(transactionDependencies, { landlordId, inspectionId });
    await lockLease(transaction, { landlordId, leaseId });

    // The second read sees what the lock's previous holder committed.
    const inspection = await getInspection(transactionDependencies, { landlordId, inspectionId });
    const { documentId } = inspection;
    const document = documentId && (await lockDocument(transaction, { landlordId, documentId }));
    return operation(transactionDependencies, {
      inspection: { ...inspection, landlordId },
      document,
    });
  });
}

export function createInspection(dependencies, { status, ...fields }) {
  const { landlordId, leaseId } = fields;
  return runInTransaction(dependencies.db, async (transaction) => {
    const transactionDependencies = { ...dependencies, db: transaction };
    await lockLease(transaction, { landlordId, leaseId });

    const createdAt = dependencies.clock.getCurrentTime();
    const { id } = await insertInspection(transaction, { ...fields, createdAt });
    const inspection = { ...fields, id };
    await saveInspectionPhotos(transaction, inspection);
    await recordInspectionActivity(transactionDependencies, inspection, 'inspection.created');
    if (status === 'to_sign') await publishReport(transactionDependencies, inspection);
    return getInspection(transactionDependencies, { landlordId, inspectionId: id });
  });
}

function assertHasNoAddendum({ addenda }) {
  if (addenda.length > 0) {
    throw new ConflictError(
      'inspection_has_addenda',
      'inspection has addenda, so it cannot be deleted and kind must stay "move_in"',
    );
  }
}

export function updateInspection(dependencies, { changes, ...ids }) {
  return runWithLockedInspection(dependencies, ids, async (transactionDependencies, records) => {
    const { db: transaction } = transactionDependencies;
    const { document } = records;
    if (document) await assertHasNoSignature(transaction, document);

    const inspection = { ...records.inspection, ...changes };
    if (inspection.kind !== 'move_in') assertHasNoAddendum(inspection);
    await saveInspection(transaction, inspection);
    await saveInspectionPhotos(transaction, inspection);
    await recordInspectionActivity(transactionDependencies, inspection, 'inspection.updated');
    if (document) await republishReport(transactionDependencies, { inspection, document });
    return getInspection(transactionDependencies, ids);
  });
}

export function publishInspection(dependencies, ids) {
  return runWithLockedInspection(dependencies, ids, async (transactionDependencies, records) => {
    const { inspection } = records;
    if (inspection.status !== 'draft') {
      throw new ConflictError(
        'inspection_already_published',
        `status is "${inspection.status}", expected "draft"`,
      );
    }
    await publishReport(transactionDependencies, inspection);
    return getInspection(transactionDependencies, ids);
  });
}

export function deleteInspection(dependencies, ids) {
  return runWithLockedInspection(dependencies, ids, async (transactionDependencies, records) => {
    const { db: transaction, clock } = transactionDependencies;
    const { inspection, document } = records;
    assertHasNoAddendum(inspection);
    if (document) {
      await removeDocument(transaction, document, { deletedAt: clock.getCurrentTime() });
    }
    await deleteInspectionRow(transaction, { inspectionId: inspection.id });
    await deleteUnreferencedFiles(transaction, { fileKeys: listPhotoKeys(inspection) });
    await recordInspectionActivity(transactionDependencies, inspection, 'inspection.deleted');
  });
}

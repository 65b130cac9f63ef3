import { runInTransaction } from '../../db/transaction.js';
import { ConflictError, requireRecord } from '../../errors.js';
import { buildPage } from '../../http/pagination.js';
import { recordActivity } from '../activity/activity.service.js';
import { deleteUnreferencedFiles } from '../documents/documentFiles.js';
import {
  assertHasNoSignature,
  lockDocument,
  removeDocument,
} from '../documents/documentLifecycle.js';
import { signDocument } from '../documents/signatures.service.js';
import { lockLease } from '../leases/leases.service.js';
import { listPhotoKeys, saveInspectionPhotos } from './inspectionPhotos.js';
import { presentInspection } from './inspectionPresenter.js';
import {
  findInspection,
  findUserInspection,
  selectInspections,
  selectUserInspections,
} from './inspectionQueries.js';
import { publishReport, republishReport } from './inspectionReport.js';
import { deleteInspectionRow, insertInspection, saveInspection } from './inspections.repository.js';

function buildInspectionPage(dependencies, rows, page) {
  const inspections = rows.map((row) => presentInspection(dependencies, row));
  return buildPage(inspections, page);
}

export async function getInspection(dependencies, { landlordId, inspectionId }) {
  const row = await findInspection(dependencies.db, { landlordId, inspectionId });
  return presentInspection(dependencies, requireRecord(row, 'inspection'));
}

export async function getUserInspection(dependencies, { userId, inspectionId }) {
  const currentTime = dependencies.clock.getCurrentTime();
  const row = await findUserInspection(dependencies.db, { userId, inspectionId, currentTime });
  return presentInspection(dependencies, requireRecord(row, 'inspection'));
}

export async function listInspections(dependencies, parameters) {
  const rows = await selectInspections(dependencies.db, parameters);
  return buildInspectionPage(dependencies, rows, parameters);
}

export async function listUserInspections(dependencies, parameters) {
  const currentTime = dependencies.clock.getCurrentTime();
  const rows = await selectUserInspections(dependencies.db, { ...parameters, currentTime });
  return buildInspectionPage(dependencies, rows, parameters);
}

export async function signInspection(dependencies, { inspectionId, ...signature }) {
  const { userId } = signature;
  const { documentId } = await getUserInspection(dependencies, { userId, inspectionId });
  await signDocument(dependencies, { ...signature, documentId });
  return getUserInspection(dependencies, { userId, inspectionId });
}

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
    if (document)
      await removeDocument(transaction, document, { deletedAt: clock.getCurrentTime() });
    await deleteInspectionRow(transaction, { inspectionId: inspection.id });
    await deleteUnreferencedFiles(transaction, { fileKeys: listPhotoKeys(inspection) });
    await recordInspectionActivity(transactionDependencies, inspection, 'inspection.deleted');
  });
}

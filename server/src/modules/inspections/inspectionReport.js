import { storeGeneratedPdf } from '../documents/documentFiles.js';
import {
  assertHasSigners,
  publishDocument,
  republishDocument,
} from '../documents/documentLifecycle.js';
import { insertDocument } from '../documents/documents.repository.js';
import { runFileTask } from '../files/fileWorker.js';
import { loadLetterhead } from '../landlords/landlordPdf.js';
import { findLeaseParties } from '../leases/leases.repository.js';
import { readPrintablePhotos } from './inspectionPhotos.js';
import { saveInspection } from './inspections.repository.js';
import { getInspection } from './inspections.service.js';

const REPORT_WORKER_URL = new URL('./inspectionPdf.worker.js', import.meta.url);

async function storeReport(dependencies, inspection) {
  const { landlordId, leaseId } = inspection;
  const { dwelling, tenantNames } = await findLeaseParties(dependencies.db, { leaseId });
  // Publication checks this too, but only after the costly rendering.
  assertHasSigners({ leaseId, signerCount: tenantNames.length });

  const { comparison } = await getInspection(dependencies, {
    landlordId,
    inspectionId: inspection.id,
  });
  const report = await runFileTask(REPORT_WORKER_URL, {
    inspection: { ...inspection, comparison },
    dwelling,
    tenantNames,
    letterhead: await loadLetterhead(dependencies, { landlordId }),
    photosByKey: await readPrintablePhotos(dependencies, inspection),
    createdAt: dependencies.clock.getCurrentTime(),
  });
  const fileKey = await storeGeneratedPdf(dependencies, { ...report, uploader: { landlordId } });
  return { fileKey, title: report.title };
}

/** Renders the report of a draft and sends it for signature. `dependencies.db` is a transaction. */
export async function publishReport(dependencies, inspection) {
  const { db: transaction, clock } = dependencies;
  const document = await insertDocument(transaction, {
    ...(await storeReport(dependencies, inspection)),
    landlordId: inspection.landlordId,
    leaseId: inspection.leaseId,
    type: 'inspection',
    status: 'to_sign',
    createdAt: clock.getCurrentTime(),
  });
  await saveInspection(transaction, { ...inspection, documentId: document.id });
  await publishDocument(transaction, { ...document, inspectionId: inspection.id });
}

/** Replaces the file of the locked `document` with the report of the corrected inspection. */
export async function republishReport(dependencies, { inspection, document }) {
  const { fileKey, title } = await storeReport(dependencies, inspection);
  const updatedAt = dependencies.clock.getCurrentTime();
  await republishDocument(dependencies.db, { ...document, title, updatedAt }, { fileKey });
}

import { requireRecord } from '../../errors.js';
import { buildPage } from '../../http/pagination.js';
import { signDocument } from '../documents/signatures.service.js';
import { presentInspection } from './inspectionPresenter.js';
import {
  findInspection,
  findUserInspection,
  selectInspections,
  selectUserInspections,
} from './inspectionReads.repository.js';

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

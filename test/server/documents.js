import { readFile } from 'node:fs/promises';
import { buildScanPdf } from '../../server/test/support/scanPdf';

async function uploadPdf(client, path, content) {
  const file = { name: 'document.pdf', content: content ?? (await buildScanPdf()) };
  const { fileKey } = await client.upload(path, file);
  return fileKey;
}

async function uploadImage(client, path) {
  const content = await readFile('assets/images/icon.png');
  const { fileKey } = await client.upload(path, { name: 'image.png', content });
  return fileKey;
}

/** Sends an amendment to sign unless `fields` say otherwise. `content` is its PDF. */
export async function sendDocument({ admin, lease, userId }, { content, ...fields } = {}) {
  const fileKey = await uploadPdf(admin, '/admin/files', content);
  const defaults = { type: 'amendment', title: 'Parking amendment', status: 'to_sign', fileKey };
  return admin.post('/admin/documents', {
    ...defaults,
    ownerUserId: userId,
    leaseId: lease.id,
    ...fields,
  });
}

export async function replaceDocumentFile({ admin }, documentId) {
  const fileKey = await uploadPdf(admin, '/admin/files');
  return admin.patch(`/admin/documents/${documentId}`, { fileKey });
}

export function requestDocument({ admin, userId }, fields) {
  return admin.post('/admin/documents', {
    ownerUserId: userId,
    type: 'certificate',
    title: 'Home insurance',
    status: 'requested',
    ...fields,
  });
}

export async function submitDocument({ api }, documentId) {
  const fileKeys = [await uploadPdf(api, '/files')];
  return api.post(`/documents/${documentId}/submission`, { fileKeys });
}

/** Signs the document or inspection at `path` as `user`, without the app. */
export async function signRecord({ api }, path, fields) {
  const { fileHash: docHash } = await api.get(path);
  const imageKey = await uploadImage(api, '/files');
  return api.post(`${path}/signatures`, { imageKey, docHash, ...fields });
}

export async function publishInspection({ admin, lease }, fields) {
  const photoKeys = [await uploadImage(admin, '/admin/files')];
  return admin.post('/admin/inspections', {
    leaseId: lease.id,
    kind: 'move_in',
    date: '2024-09-01',
    status: 'to_sign',
    rooms: [{ room: 'Kitchen', condition: 'worn', notes: 'Limescale on the tap.', photoKeys }],
    meterReadings: [{ type: 'cold_water', value: 1412.68, unit: 'm3' }],
    keys: [{ label: 'Front door', count: 2 }],
    ...fields,
  });
}

export function createApplication({ admin, userId }, fields) {
  return admin.post('/admin/applications', {
    userId,
    listingTitle: 'Two rooms with balcony',
    requiredPieces: [{ label: 'Identity card', type: 'identity' }, { label: 'Tax notice' }],
    ...fields,
  });
}

export async function downloadFile({ url }) {
  const response = await fetch(url);
  return Buffer.from(await response.arrayBuffer());
}

/** A one-page PDF for `phone.mediaPicker.queueFiles`. */
export async function createPdfFile(name) {
  return { name, contentType: 'application/pdf', content: await buildScanPdf() };
}

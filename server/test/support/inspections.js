import { createRecord, getBody } from './client.js';
import { buildSignatureBody } from './documents.js';
import { uploadLandlordFile } from './files.js';

/** Creates a published move-in inspection of one room with one photo, unless `fields` differ. */
export async function createInspection({ landlord, lease }, fields) {
  const { fileKey } = await uploadLandlordFile(landlord);
  return createRecord(landlord.api, '/admin/inspections', {
    leaseId: lease.id,
    kind: 'move_in',
    date: '2025-09-01',
    status: 'to_sign',
    rooms: [
      { room: 'Kitchen', condition: 'worn', notes: 'Limescale on the tap.', photoKeys: [fileKey] },
    ],
    meterReadings: [{ type: 'cold_water', value: 1284.5, unit: 'm3' }],
    keys: [{ label: 'Front door', count: 2 }],
    ...fields,
  });
}

/** Returns the response, whatever its status. */
export async function postInspectionSignature(tenant, inspection, remarks) {
  const body = await buildSignatureBody(tenant, inspection);
  return tenant.api.post(`/inspections/${inspection.id}/signatures`).send({ ...body, remarks });
}

export async function signInspection(tenant, inspection, remarks) {
  const response = await postInspectionSignature(tenant, inspection, remarks);
  if (response.status !== 201) throw new Error(`signature answered ${response.text}`);
  return response.body;
}

export function getInspection(tenant, inspection) {
  return getBody(tenant.api, `/inspections/${inspection.id}`);
}

export function postAddendum(tenant, inspection, fields) {
  return tenant.api
    .post(`/inspections/${inspection.id}/addenda`)
    .send({ text: 'The blind sticks.', ...fields });
}

import { createRecord } from './client.js';
import { uploadUserFile } from './files.js';

export async function buildIncidentBody(tenant, fields) {
  const { fileKey } = await uploadUserFile(tenant);
  return {
    category: 'plumbing',
    room: 'kitchen',
    text: 'Leak under the sink',
    photoKeys: [fileKey],
    ...fields,
  };
}

export async function createIncident(tenant, fields) {
  return createRecord(tenant.api, '/incidents', await buildIncidentBody(tenant, fields));
}

/** Returns the response, whatever its status. */
export function setIncidentStatus(landlord, incident, status) {
  return landlord.api.patch(`/admin/incidents/${incident.id}`).send({ status });
}

export async function createResolvedIncident(tenant, fields) {
  const incident = await createIncident(tenant, fields);
  const response = await setIncidentStatus(tenant.landlord, incident, 'resolved').expect(200);
  return response.body;
}

/** Returns the response, whatever its status. */
export function postRating(tenant, incident, rating) {
  return tenant.api.post(`/incidents/${incident.id}/rating`).send(rating);
}

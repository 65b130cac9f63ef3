import { range } from 'es-toolkit/math';
import { createPhotoFile } from '../app/sampleFiles';

/** Creates an incident as the tenant, then has the landlord move it to `status`. */
export async function reportIncident({ api, admin }, { status, photoCount = 1, ...fields } = {}) {
  const photos = await Promise.all(
    range(photoCount).map(() => api.upload('/files', createPhotoFile())),
  );
  const incident = await api.post('/incidents', {
    category: 'plumbing',
    room: 'kitchen',
    text: 'Leak under the sink',
    photoKeys: photos.map((photo) => photo.fileKey),
    ...fields,
  });
  return status ? admin.patch(`/admin/incidents/${incident.id}`, { status }) : incident;
}

import { renderImage } from '../renderImage.js';
import { renderTextPdf } from './renderTextPdf.js';

/** `text` is the argument of `renderTextPdf`. */
export async function sendDocument({ admin, lease }, { text, ...fields }) {
  const { fileKey } = await admin.upload('/admin/files', await renderTextPdf(text));
  return admin.post('/admin/documents', { ...fields, leaseId: lease.id, fileKey });
}

/** Signs the document or the inspection at `path` with `images/signature-<userName>.svg`. */
export async function signRecord(users, { userName, path, remarks }) {
  const user = users[userName];
  const { fileHash: docHash } = await user.get(path);
  const image = await user.upload('/files', await renderImage(`signature-${userName}`, 'png'));
  await user.post(`${path}/signatures`, { imageKey: image.fileKey, docHash, remarks });
}

export async function markNotificationRead(user, { targetId }) {
  const { items } = await user.get('/notifications');
  const notification = items.find((item) => item.targetId === targetId);
  await user.post(`/notifications/${notification.id}/read`);
}

export async function submitDocument(user, { documentId, upload }) {
  const { fileKey } = await user.upload('/files', upload);
  await user.post(`/documents/${documentId}/submission`, { fileKeys: [fileKey] });
}

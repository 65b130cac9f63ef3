import { useRef, useState } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { findRefusalCode } from '../services/uploader';

/** The uploading half of `useAttachments`. Its state is not stored: a restart ends every upload. */
export function useAttachmentUploads({ onUploaded }) {
  const { uploader } = useServices();
  const [statusesById, setStatusesById] = useState({});
  const pendingUploadsRef = useRef(new Map());

  function setStatus(id, status) {
    setStatusesById((statuses) => ({ ...statuses, [id]: status }));
  }

  async function runUpload(attachment) {
    const { id } = attachment;
    setStatus(id, { progress: 0 });
    try {
      const file = await uploader.uploadFile(attachment, (progress) => setStatus(id, { progress }));
      onUploaded(id, file.fileKey);
      setStatus(id, {});
      return file.fileKey;
    } catch (error) {
      setStatus(id, { errorCode: error.code ?? 'unknown' });
      throw error;
    } finally {
      pendingUploadsRef.current.delete(id);
    }
  }

  /** Resolves to the file key. A file that is uploaded or uploading is not sent a second time. */
  async function uploadAttachment(attachment) {
    if (attachment.fileKey) return attachment.fileKey;

    const pendingUploads = pendingUploadsRef.current;
    if (!pendingUploads.has(attachment.id)) {
      pendingUploads.set(attachment.id, runUpload(attachment));
    }
    return pendingUploads.get(attachment.id);
  }

  function addUploadStatus(attachment) {
    const idleStatus = { progress: null, errorCode: findRefusalCode(attachment) };
    return { ...attachment, ...idleStatus, ...statusesById[attachment.id] };
  }

  return { uploadAttachment, addUploadStatus };
}

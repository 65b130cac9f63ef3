import { clamp } from 'es-toolkit/math';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { useServices } from '../contexts/ServicesContext';
import { showToast } from '../utils/feedback';
import { useAttachmentPicker } from './useAttachmentPicker';
import { useAttachmentUploads } from './useAttachmentUploads';
import { useDraft } from './useDraft';

const EMPTY_DRAFT = { attachments: [] };

function moveItem(items, id, offset) {
  const index = items.findIndex((item) => item.id === id);
  const reorderedItems = items.filter((item) => item.id !== id);
  reorderedItems.splice(clamp(index + offset, 0, reorderedItems.length), 0, items[index]);
  return reorderedItems;
}

/**
 * The files of a draft, from picking to upload. Nothing leaves the phone before `uploadAll` or
 * `retryAttachment`. An attachment is `{ id, uri, name, contentType, byteCount, fileKey, progress,
 * errorCode }`, where `progress` is 0 to 1 during an upload and null otherwise.
 */
export function useAttachments({ draftName, maxCount, acceptsPdf = false }) {
  const { t } = useTranslation('uploads');
  const { fileTransfer } = useServices();
  const { draft, updateDraft, deleteDraft } = useDraft(`${draftName}:attachments`, EMPTY_DRAFT);
  const attachments = draft.attachments.map((attachment) => ({
    ...attachment,
    uri: fileTransfer.resolveAttachmentUri(attachment.uri),
  }));
  const remainingCount = maxCount - attachments.length;

  function updateAttachments(transform) {
    updateDraft((current) => ({ attachments: transform(current.attachments) }));
  }

  function changeAttachment(id, changes) {
    updateAttachments((items) =>
      items.map((item) => (item.id === id ? { ...item, ...changes } : item)),
    );
  }

  function deleteFiles(files) {
    for (const file of files) fileTransfer.deleteFile(file.uri);
  }

  function addFiles(files, replaceId) {
    const added = files.map((file) => ({ ...file, id: randomUUID(), fileKey: null }));
    if (added.length === 0) return;

    const replaced = attachments.find((item) => item.id === replaceId);
    if (replaced) {
      changeAttachment(replaceId, added[0]);
      deleteFiles([replaced]);
      return;
    }

    updateAttachments((items) => [...items, ...added.slice(0, remainingCount)]);
    deleteFiles(added.slice(remainingCount));
    if (added.length > remainingCount) showToast('info', t('limitReached', { maxCount }));
  }

  const picker = useAttachmentPicker({
    draftName,
    maxCount,
    remainingCount,
    acceptsPdf,
    onPicked: addFiles,
  });
  const { uploadAttachment, addUploadStatus } = useAttachmentUploads({
    onUploaded: (id, fileKey) => changeAttachment(id, { fileKey }),
  });

  function removeAttachment(id) {
    updateAttachments((items) => items.filter((item) => item.id !== id));
    deleteFiles(attachments.filter((item) => item.id === id));
  }

  /** It never rejects: a failure becomes the attachment's `errorCode`. */
  async function retryAttachment(id) {
    await Promise.allSettled(attachments.filter((item) => item.id === id).map(uploadAttachment));
  }

  /** Resolves to the file keys in order, or rejects with the first error once all have settled. */
  async function uploadAll() {
    const uploads = attachments.map(uploadAttachment);
    await Promise.allSettled(uploads);
    return Promise.all(uploads);
  }

  /** Makes the next send upload again, since the server deletes unattached uploads after a day. */
  function resetUploads() {
    updateAttachments((items) => items.map((item) => ({ ...item, fileKey: null })));
  }

  function clearAttachments() {
    deleteDraft();
    deleteFiles(attachments);
  }

  return {
    ...picker,
    attachments: attachments.map(addUploadStatus),
    maxCount,
    canAdd: remainingCount > 0,
    moveAttachment: (id, offset) => updateAttachments((items) => moveItem(items, id, offset)),
    removeAttachment,
    retryAttachment,
    uploadAll,
    resetUploads,
    clearAttachments,
  };
}

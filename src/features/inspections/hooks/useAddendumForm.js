import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { isFileRefused } from '../../../components/attachments/uploadErrors';
import { useServices } from '../../../contexts/ServicesContext';
import { useAttachments } from '../../../hooks/useAttachments';
import { useDraft } from '../../../hooks/useDraft';
import { useErrorMessages } from '../../../hooks/useErrorMessages';
import { useIdempotencyKey } from '../../../hooks/useIdempotencyKey';
import { refetchAfterEvent } from '../../../services/queryCache';
import { playSuccessHaptic, showToast } from '../../../utils/feedback';
import { ADDENDUM_LIMITS } from '../addendumRules';

const EMPTY_DRAFT = { text: '' };

/** The inspection's draft addendum, and the mutation that sends it. */
export function useAddendumForm(inspectionId) {
  const { t } = useTranslation('inspections');
  const { inspectionsApi, queryClient } = useServices();
  const { showErrorToast } = useErrorMessages();

  const draftName = `addendum:${inspectionId}`;
  const { draft, updateDraft, deleteDraft } = useDraft(draftName, EMPTY_DRAFT);
  const photos = useAttachments({ draftName, maxCount: ADDENDUM_LIMITS.maxPhotoCount });
  const { getIdempotencyKey, clearIdempotencyKey } = useIdempotencyKey(draftName);

  async function createAddendum() {
    const body = { text: draft.text.trim(), photoKeys: await photos.uploadAll() };
    const idempotencyKey = getIdempotencyKey(body);
    return inspectionsApi.createAddendum(inspectionId, { body, idempotencyKey });
  }

  async function handleSuccess() {
    await refetchAfterEvent(queryClient, 'document.updated');
    deleteDraft();
    photos.clearAttachments();
    clearIdempotencyKey();
    playSuccessHaptic();
    showToast('success', t('addendum.sent'));
  }

  async function handleError(error) {
    if (error.status === 409) await refetchAfterEvent(queryClient, 'document.updated');
    if (error.code === 'file_not_found') photos.resetUploads();
    if (!isFileRefused(error.code)) showErrorToast(error);
  }

  const mutationKey = [draftName];
  const { mutate } = useMutation({
    mutationKey,
    mutationFn: createAddendum,
    onSuccess: handleSuccess,
    onError: handleError,
  });

  return {
    text: draft.text,
    setText: (text) => updateDraft({ text }),
    photos,
    isSending: useIsMutating({ mutationKey }) > 0,
    sendAddendum: (callbacks) => mutate(undefined, callbacks),
  };
}

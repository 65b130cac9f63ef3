import { useNavigation } from '@react-navigation/native';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../contexts/ServicesContext';
import { useAttachments } from '../../../hooks/useAttachments';
import { useErrorMessages } from '../../../hooks/useErrorMessages';
import { useIdempotencyKey } from '../../../hooks/useIdempotencyKey';
import { refetchAfterEvent } from '../../../services/queryCache';
import { playSuccessHaptic, showToast } from '../../../utils/feedback';

export const MAX_PAGE_COUNT = 20;

/** The draft `pages` of a requested document, and their sending, which closes the screen. */
export function useSubmission(documentId) {
  const { t } = useTranslation('documents');
  const navigation = useNavigation();
  const { documentsApi, queryClient } = useServices();
  const { showErrorToast } = useErrorMessages();
  const draftName = `submission:${documentId}`;
  const pages = useAttachments({ draftName, maxCount: MAX_PAGE_COUNT, acceptsPdf: true });
  const { getIdempotencyKey, clearIdempotencyKey } = useIdempotencyKey(draftName);

  async function submitDocument() {
    const fileKeys = await pages.uploadAll();
    const idempotencyKey = getIdempotencyKey(fileKeys);
    return documentsApi.submitDocument(documentId, { fileKeys, idempotencyKey });
  }

  async function closeDraft() {
    await refetchAfterEvent(queryClient, 'document.updated');
    pages.clearAttachments();
    clearIdempotencyKey();
  }

  async function handleSuccess() {
    await closeDraft();
    playSuccessHaptic();
    showToast('success', t('submit.succeeded'));
    if (navigation.isFocused()) navigation.goBack();
  }

  async function handleError(error) {
    // The form never opens again after a decision, so nothing else deletes its files.
    const isDecided = ['document_not_requested', 'application_declined'].includes(error.code);
    if (isDecided) await closeDraft();
    if (error.code === 'file_not_found') pages.resetUploads();
    showErrorToast(error);
  }

  const mutationKey = [draftName];
  const { mutate } = useMutation({
    mutationKey,
    mutationFn: submitDocument,
    onSuccess: handleSuccess,
    onError: handleError,
  });
  return { pages, isSending: useIsMutating({ mutationKey }) > 0, sendPages: () => mutate() };
}

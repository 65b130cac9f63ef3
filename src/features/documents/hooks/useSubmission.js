import { useNavigation } from '@react-navigation/native';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../contexts/ServicesContext';
import { useErrorMessages } from '../../../hooks/useErrorMessages';
import { refetchAfterEvent } from '../../../services/queryCache';
import { playSuccessHaptic, showToast } from '../../../utils/feedback';
import { useSubmissionDraft } from './useSubmissionDraft';

/** The draft `pages` of a requested document, and their sending, which closes the screen. */
export function useSubmission(documentId) {
  const { t } = useTranslation('documents');
  const navigation = useNavigation();
  const { documentsApi, queryClient } = useServices();
  const { showErrorToast } = useErrorMessages();
  const { draftName, pages, getIdempotencyKey, deleteDraft } = useSubmissionDraft(documentId);

  async function submitDocument() {
    const fileKeys = await pages.uploadAll();
    const idempotencyKey = getIdempotencyKey(fileKeys);
    return documentsApi.submitDocument(documentId, { fileKeys, idempotencyKey });
  }

  async function handleSuccess() {
    await refetchAfterEvent(queryClient, 'document.updated');
    deleteDraft();
    playSuccessHaptic();
    showToast('success', t('submit.succeeded'));
    if (navigation.isFocused()) navigation.goBack();
  }

  async function handleError(error) {
    if (error.status === 409) await refetchAfterEvent(queryClient, 'document.updated');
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

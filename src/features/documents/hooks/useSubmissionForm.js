import { isBefore } from 'date-fns/isBefore';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../contexts/ServicesContext';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { useErrorMessages } from '../../../hooks/useErrorMessages';
import { useSendDraftMutation } from '../../../hooks/useSendDraftMutation';
import { isConflictError } from '../../../services/apiError';
import { refetchAfterEvent } from '../../../services/queryCache';
import { confirmSuccess } from '../../../utils/feedback';
import { useSubmissionDraft } from './useSubmissionDraft';

/** The draft `pages` of a requested document, and their sending, which closes the screen. */
export function useSubmissionForm({ id: documentId, rejectedAt }) {
  const { t } = useTranslation('documents');
  const closeScreen = useCloseScreen();
  const { documentsApi, queryClient } = useServices();
  const { showErrorToast } = useErrorMessages();
  const { draftName, pages } = useSubmissionDraft(documentId);

  async function sendRequest(request) {
    const { submittedAt } = await documentsApi.submitDocument(documentId, request);
    // A retry gets the first result, even when the landlord has since rejected that submission.
    if (rejectedAt && isBefore(submittedAt, rejectedAt)) {
      const idempotencyKey = `${request.idempotencyKey}:${rejectedAt}`;
      await documentsApi.submitDocument(documentId, { ...request, idempotencyKey });
    }
    await refetchAfterEvent(queryClient, 'document.updated');
  }

  const { isSending, sendDraft } = useSendDraftMutation({
    draftName,
    files: pages,
    buildBody: (fileKeys) => ({ fileKeys }),
    // A submission replaces the previous one, so changed pages are never a duplicate.
    isEdit: () => false,
    sendRequest,
    onSuccess() {
      confirmSuccess(t('submit.succeeded'));
      closeScreen();
    },
    async onError(error) {
      if (isConflictError(error)) await refetchAfterEvent(queryClient, 'document.updated');
      showErrorToast(error);
    },
  });

  return { pages, isSending, sendPages: sendDraft };
}

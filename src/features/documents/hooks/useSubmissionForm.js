import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../contexts/ServicesContext';
import { useErrorMessages } from '../../../hooks/useErrorMessages';
import { useSendDraftMutation } from '../../../hooks/useSendDraftMutation';
import { isConflictError } from '../../../services/apiError';
import { refetchAfterEvent } from '../../../services/queryCache';
import { confirmSuccess } from '../../../utils/feedback';
import { useSubmissionDraft } from './useSubmissionDraft';

/** The draft `pages` of a requested document, and their sending, which closes the screen. */
export function useSubmissionForm(documentId) {
  const { t } = useTranslation('documents');
  const navigation = useNavigation();
  const { documentsApi, queryClient } = useServices();
  const { showErrorToast } = useErrorMessages();
  const { draftName, pages } = useSubmissionDraft(documentId);

  const { isSending, sendDraft } = useSendDraftMutation({
    draftName,
    files: pages,
    buildBody: (fileKeys) => ({ fileKeys }),
    // A submission replaces the previous one, so changed pages are never a duplicate.
    isEdit: () => false,
    async sendRequest(request) {
      await documentsApi.submitDocument(documentId, request);
      await refetchAfterEvent(queryClient, 'document.updated');
    },
    onSuccess() {
      confirmSuccess(t('submit.succeeded'));
      if (navigation.isFocused()) navigation.goBack();
    },
    async onError(error) {
      if (isConflictError(error)) await refetchAfterEvent(queryClient, 'document.updated');
      showErrorToast(error);
    },
  });

  return { pages, isSending, sendPages: sendDraft };
}

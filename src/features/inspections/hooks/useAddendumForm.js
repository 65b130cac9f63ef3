import { useTranslation } from 'react-i18next';
import { useServices } from '../../../contexts/ServicesContext';
import { useAttachments } from '../../../hooks/useAttachments';
import { useDraft } from '../../../hooks/useDraft';
import { useErrorMessages } from '../../../hooks/useErrorMessages';
import { useSendDraftMutation } from '../../../hooks/useSendDraftMutation';
import { isConflictError, isKeyReusedError } from '../../../services/apiError';
import { refetchAfterEvent } from '../../../services/queryCache';
import { confirmSuccess } from '../../../utils/feedback';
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

  const { isSending, sendDraft } = useSendDraftMutation({
    draftName,
    files: photos,
    buildBody: (photoKeys) => ({ text: draft.text.trim(), photoKeys }),
    async sendRequest(request) {
      await inspectionsApi.createAddendum(inspectionId, request);
      await refetchAfterEvent(queryClient, 'document.updated');
    },
    onSuccess() {
      deleteDraft();
      confirmSuccess(t('addendum.sent'));
    },
    async onError(error) {
      if (isConflictError(error)) await refetchAfterEvent(queryClient, 'document.updated');
      // An addendum cannot be edited or withdrawn, so the user decides whether to add another.
      if (isKeyReusedError(error)) updateDraft({ isFirstVersionStored: true });
      else showErrorToast(error);
    },
  });

  return {
    text: draft.text,
    setText: (text) => updateDraft({ text }),
    photos,
    isFirstVersionStored: Boolean(draft.isFirstVersionStored),
    isSending,
    sendAddendum: sendDraft,
  };
}

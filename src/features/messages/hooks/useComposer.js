import { difference } from 'es-toolkit/array';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../contexts/ServicesContext';
import { useAttachments } from '../../../hooks/useAttachments';
import { useDraft } from '../../../hooks/useDraft';
import { useErrorMessages } from '../../../hooks/useErrorMessages';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useSendDraftMutation } from '../../../hooks/useSendDraftMutation';
import { playSuccessHaptic, showToast } from '../../../utils/feedback';
import { countCharacters } from '../../../utils/text';
import { listUnsentAttachmentKeys } from '../unsentAttachments';
import { useMessageSender } from './useMessageSender';

export const MAX_CHARACTER_COUNT = 4000;
const MAX_ATTACHMENT_COUNT = 5;
const EMPTY_DRAFT = { text: '' };

/**
 * The thread's draft. Text alone goes to `onSendText` at once. A draft with attachments stays here
 * until it is stored, so that a refused file can be removed and a failed upload retried.
 */
export function useComposer({ thread, acceptsPdf, isThreadLoaded, onSendText, onSent }) {
  const { t } = useTranslation('messages');
  const { messagesApi } = useServices();
  const draftName = `message:${thread.id}`;
  const isOffline = useIsOffline();
  const { showErrorToast } = useErrorMessages();
  const sendMessage = useMessageSender(thread);
  const { draft, updateDraft, deleteDraft } = useDraft(draftName, EMPTY_DRAFT);
  const files = useAttachments({ draftName, maxCount: MAX_ATTACHMENT_COUNT, acceptsPdf });

  async function sendEdit({ body, idempotencyKey: clientId }, { body: storedBody }) {
    const text = body.text === storedBody.text ? '' : body.text;
    const attachmentKeys = await listUnsentAttachmentKeys(messagesApi, {
      thread,
      clientId,
      attachmentKeys: difference(body.attachmentKeys, storedBody.attachmentKeys),
    });
    if (!text && attachmentKeys.length === 0) return 'alreadySent';

    await sendMessage({ text, attachmentKeys, clientId });
    return 'editSent';
  }

  const { isSending, hasUnconfirmedRequest, clearRequest, sendDraft } = useSendDraftMutation({
    draftName,
    files,
    buildBody: (attachmentKeys) => ({ text: draft.text.trim(), attachmentKeys }),
    sendRequest: ({ body, idempotencyKey }) => sendMessage({ ...body, clientId: idempotencyKey }),
    sendEdit,
    onSuccess(outcome) {
      if (outcome === 'alreadySent') showToast('info', t('composer.alreadySent'));
      else playSuccessHaptic();
      deleteDraft();
      onSent();
    },
    onError: showErrorToast,
  });

  const hasAttachments = files.attachments.length > 0;
  const characterCount = countCharacters(draft.text);
  const isEmpty = characterCount === 0 && !hasAttachments;
  const isValid = !isEmpty && characterCount <= MAX_CHARACTER_COUNT;

  // What follows an emptied composer is a new message, even with the same text.
  useEffect(() => {
    if (isEmpty && hasUnconfirmedRequest) clearRequest();
  }, [isEmpty, hasUnconfirmedRequest, clearRequest]);

  function submitDraft() {
    if (isOffline) {
      showErrorToast({ code: 'offline' });
    } else if (hasAttachments || hasUnconfirmedRequest) {
      sendDraft();
    } else {
      onSendText(draft.text.trim());
      deleteDraft();
      onSent();
    }
  }

  return {
    text: draft.text,
    setText: (text) => updateDraft({ text }),
    characterCount,
    files,
    // An unloaded thread could not show the message. Offline, Send stays on to give its reason.
    canSubmit: isValid && !files.isPicking && (isThreadLoaded || isOffline),
    isSending,
    submitDraft,
  };
}

import { difference } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { useLease } from '../../../contexts/AccountContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useAttachments } from '../../../hooks/useAttachments';
import { useDraft } from '../../../hooks/useDraft';
import { useErrorMessages } from '../../../hooks/useErrorMessages';
import { useSendDraftMutation } from '../../../hooks/useSendDraftMutation';
import { refetchAfterEvent } from '../../../services/queryCache';
import { confirmSuccess } from '../../../utils/feedback';
import { listUnsentAttachmentKeys } from '../../messages/unsentAttachments';
import { INCIDENT_LIMITS, validateIncident } from '../incidentRules';
import { buildEditReply, isReportEdit } from '../reportEdit';

const EMPTY_DRAFT = {
  category: 'other',
  room: 'other',
  text: '',
  isUrgent: false,
  isEntryAllowed: null,
  availability: '',
};

/** The lease's draft report, its validation errors, and the mutation that sends it. */
export function useIncidentForm() {
  const { t } = useTranslation('incidents');
  const { incidentsApi, messagesApi, queryClient } = useServices();
  const { showErrorToast } = useErrorMessages();
  const { id: leaseId } = useLease();

  const draftName = `newIncident:${leaseId}`;
  const { draft, updateDraft, deleteDraft } = useDraft(draftName, EMPTY_DRAFT);
  const photos = useAttachments({ draftName, maxCount: INCIDENT_LIMITS.maxPhotoCount });

  async function sendEdit({ body: report, idempotencyKey: clientId }, storedRequest) {
    const { body: storedReport, record: incident, earlierEdits } = storedRequest;
    const thread = { type: 'incident', id: incident.id };
    const attachmentKeys = await listUnsentAttachmentKeys(messagesApi, {
      thread,
      clientId,
      attachmentKeys: difference(report.photoKeys, storedReport.photoKeys),
    });
    const reply = buildEditReply({ report, storedReport, earlierEdits, attachmentKeys }, t);
    if (!reply) return 'alreadySent';

    await messagesApi.sendMessage({ ...reply, thread, clientId });
    refetchAfterEvent(queryClient, 'message.created');
    return 'editSent';
  }

  const { isSending, sendDraft } = useSendDraftMutation({
    draftName,
    files: photos,
    buildBody: (photoKeys) => ({ ...draft, text: draft.text.trim(), photoKeys }),
    isEdit: isReportEdit,
    async sendRequest(request) {
      const incident = await incidentsApi.createIncident(leaseId, request);
      await refetchAfterEvent(queryClient, 'incident.updated');
      return incident;
    },
    sendEdit,
    onSuccess(outcome) {
      deleteDraft();
      confirmSuccess(t(`form.${outcome}`));
    },
    onError: showErrorToast,
  });

  return {
    draft,
    updateDraft,
    photos,
    errors: validateIncident({ ...draft, photoCount: photos.attachments.length }),
    isSending,
    sendReport: sendDraft,
  };
}

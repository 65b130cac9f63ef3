import { useTranslation } from 'react-i18next';
import { isFileRefused } from '../../../components/attachments/uploadErrors';
import { useLease } from '../../../contexts/AccountContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useAttachments } from '../../../hooks/useAttachments';
import { useDraft } from '../../../hooks/useDraft';
import { useErrorMessages } from '../../../hooks/useErrorMessages';
import { useSendDraftMutation } from '../../../hooks/useSendDraftMutation';
import { refetchAfterEvent } from '../../../services/queryCache';
import { confirmSuccess } from '../../../utils/feedback';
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
    async sendEdit({ body, idempotencyKey }, { body: storedReport, record, earlierEdits }) {
      const reply = buildEditReply({ report: body, storedReport, earlierEdits }, t);
      if (!reply) return 'alreadySent';

      const thread = { type: 'incident', id: record.id };
      await messagesApi.sendMessage({ ...reply, thread, clientId: idempotencyKey });
      refetchAfterEvent(queryClient, 'message.created');
      return 'editSent';
    },
    onSuccess(outcome) {
      deleteDraft();
      confirmSuccess(t(`form.${outcome}`));
    },
    onError(error) {
      // A refused photo has its reason under the field.
      if (!isFileRefused(error.code)) showErrorToast(error);
    },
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

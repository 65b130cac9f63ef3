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
  const { incidentsApi, queryClient } = useServices();
  const { showErrorToast } = useErrorMessages();
  const { id: leaseId } = useLease();

  const draftName = `newIncident:${leaseId}`;
  const { draft, updateDraft, deleteDraft } = useDraft(draftName, EMPTY_DRAFT);
  const photos = useAttachments({ draftName, maxCount: INCIDENT_LIMITS.maxPhotoCount });

  const { isSending, sendDraft } = useSendDraftMutation({
    draftName,
    files: photos,
    buildBody: (photoKeys) => ({ ...draft, text: draft.text.trim(), photoKeys }),
    async sendRequest(request) {
      await incidentsApi.createIncident(leaseId, request);
      await refetchAfterEvent(queryClient, 'incident.updated');
    },
    onSuccess() {
      deleteDraft();
      confirmSuccess(t('form.sent'));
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

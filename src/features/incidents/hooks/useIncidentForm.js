import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { isFileRefused } from '../../../components/attachments/uploadErrors';
import { useLease } from '../../../contexts/AccountContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useAttachments } from '../../../hooks/useAttachments';
import { useDraft } from '../../../hooks/useDraft';
import { useErrorMessages } from '../../../hooks/useErrorMessages';
import { useIdempotencyKey } from '../../../hooks/useIdempotencyKey';
import { refetchAfterEvent } from '../../../services/queryCache';
import { playSuccessHaptic, showToast } from '../../../utils/feedback';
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
  const { getIdempotencyKey, clearIdempotencyKey } = useIdempotencyKey(draftName);

  async function createIncident() {
    const body = { ...draft, text: draft.text.trim(), photoKeys: await photos.uploadAll() };
    return incidentsApi.createIncident({ leaseId, body, idempotencyKey: getIdempotencyKey(body) });
  }

  async function handleSuccess() {
    await refetchAfterEvent(queryClient, 'incident.updated');
    deleteDraft();
    photos.clearAttachments();
    clearIdempotencyKey();
    playSuccessHaptic();
    showToast('success', t('form.sent'));
  }

  function handleError(error) {
    if (error.code === 'file_not_found') photos.resetUploads();
    // A refused photo has its reason under the field.
    if (!isFileRefused(error.code)) showErrorToast(error);
  }

  const mutationKey = [draftName];
  const { mutate } = useMutation({
    mutationKey,
    mutationFn: createIncident,
    onSuccess: handleSuccess,
    onError: handleError,
  });
  // Counted by key, because the form can be closed and opened again during a send.
  const isSending = useIsMutating({ mutationKey }) > 0;

  return {
    draft,
    updateDraft,
    photos,
    errors: validateIncident({ ...draft, photoCount: photos.attachments.length }),
    isSending,
    sendReport: (callbacks) => mutate(undefined, callbacks),
  };
}

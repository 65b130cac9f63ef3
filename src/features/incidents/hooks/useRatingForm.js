import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../contexts/ServicesContext';
import { useDraft } from '../../../hooks/useDraft';
import { useErrorMessages } from '../../../hooks/useErrorMessages';
import { refetchAfterEvent } from '../../../services/queryCache';
import { confirmSuccess } from '../../../utils/feedback';
import { countCharacters } from '../../../utils/text';
import { RATING_LIMITS } from '../incidentRules';

const EMPTY_DRAFT = { comment: null };

/** The comment is a draft, so it is still there after leaving the screen. */
export function useRatingForm({ incidentId, ...initialRating }) {
  const { t } = useTranslation('incidents', { keyPrefix: 'rating' });
  const { incidentsApi, queryClient } = useServices();
  const { showErrorToast } = useErrorMessages();
  const [score, setScore] = useState(initialRating.score);
  const { draft, updateDraft, deleteDraft } = useDraft(`rating:${incidentId}`, EMPTY_DRAFT);
  const comment = draft.comment ?? initialRating.comment;
  const isCommentTooLong = countCharacters(comment) > RATING_LIMITS.maxCommentLength;

  const { mutate, isPending } = useMutation({
    mutationFn: () => incidentsApi.rateIncident(incidentId, { score, comment }),
    async onSuccess() {
      await refetchAfterEvent(queryClient, 'incident.updated');
      deleteDraft();
      confirmSuccess(t('sent'));
    },
    onError: showErrorToast,
  });

  return {
    score,
    setScore,
    comment,
    setComment: (text) => updateDraft({ comment: text }),
    commentError: isCommentTooLong ? t('commentTooLong', RATING_LIMITS) : null,
    isSending: isPending,
    sendRating: (callbacks) => mutate(undefined, callbacks),
  };
}

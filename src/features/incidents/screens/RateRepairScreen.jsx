import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { FormLayout } from '../../../components/FormLayout';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { TextField } from '../../../components/TextField';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { RatingCard } from '../components/RatingCard';
import { useRatingForm } from '../hooks/useRatingForm';
import { RATING_LIMITS } from '../incidentRules';

export function RateRepairScreen({ route }) {
  const { t } = useTranslation('incidents', { keyPrefix: 'rating' });
  const closeScreen = useCloseScreen();
  const form = useRatingForm(route.params);
  const sendButton = (
    <Button
      label={t('send')}
      isBusy={form.isSending}
      disabled={form.commentError !== null}
      onPress={() => form.sendRating({ onSuccess: closeScreen })}
    />
  );

  return (
    <Screen title={t('title')} exit="close">
      <FormLayout footer={sendButton}>
        <RatingCard
          title={t('question')}
          score={form.score}
          caption={t(`scores.${form.score}`)}
          onChange={form.setScore}
        />
        <TextField
          label={t('comment')}
          placeholder={t('commentPlaceholder')}
          value={form.comment}
          onChangeText={form.setComment}
          error={form.commentError}
          characterLimit={RATING_LIMITS.maxCommentLength}
          readOnly={form.isSending}
          multiline
        />
        <Notice message={t('notice')} tone="neutral" />
      </FormLayout>
    </Screen>
  );
}

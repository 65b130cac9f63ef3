import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { FormLayout } from '../../../components/FormLayout';
import { Icon } from '../../../components/Icon';
import { LabeledRowGroup } from '../../../components/LabeledRowGroup';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { TextField } from '../../../components/TextField';
import { useAccount } from '../../../contexts/AccountContext';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { showToast } from '../../../utils/feedback';
import { DiscardChangesGuard } from '../components/DiscardChangesGuard';
import { useProfileForm } from '../hooks/useProfileForm';

export function ProfileScreen() {
  const { t } = useTranslation('settings', { keyPrefix: 'profile' });
  const { email } = useAccount();
  const { getFieldProps, saveProfile, hasEdits, isSaving, isSaved } = useProfileForm();
  const phoneInputRef = useRef(null);
  const closeScreen = useCloseScreen();

  const handleSaved = useEffectEvent(() => {
    showToast('success', t('saved'));
    closeScreen();
  });

  // An effect runs after the render that turns the guard off, so leaving asks no question.
  useEffect(() => {
    if (isSaved) handleSaved();
  }, [isSaved]);

  return (
    <Screen title={t('title')} exit="back">
      <FormLayout
        footer={
          <Button label={t('save')} disabled={!hasEdits} isBusy={isSaving} onPress={saveProfile} />
        }
      >
        <TextField
          {...getFieldProps('fullName')}
          autoComplete="name"
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => phoneInputRef.current.focus()}
        />
        <TextField
          {...getFieldProps('phone')}
          ref={phoneInputRef}
          placeholder={t('phone.placeholder')}
          inputMode="tel"
          autoComplete="tel"
          onSubmitEditing={saveProfile}
        />
        <LabeledRowGroup label={t('email.label')}>
          <ListRow
            title={email}
            subtitle={t('email.hint')}
            trailing={<Icon name="lock-outline" color="tertiaryText" />}
          />
        </LabeledRowGroup>
      </FormLayout>
      <DiscardChangesGuard hasUnsavedChanges={hasEdits && !isSaved} />
    </Screen>
  );
}

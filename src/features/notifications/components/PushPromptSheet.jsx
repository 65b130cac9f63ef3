import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { StateMessage } from '../../../components/StateMessage';
import { useServices } from '../../../contexts/ServicesContext';
import { usePushPermission } from '../hooks/usePushPermission';

/** Gives the reason for the system's permission dialog, once per installation. */
export function PushPromptSheet() {
  const { t } = useTranslation('notifications');
  const { preferencesStore } = useServices();
  const hasAnswered = useStore(preferencesStore, (state) => state.hasAnsweredPushPrompt);
  const { permission, requestPermission } = usePushPermission();

  function handleClose() {
    preferencesStore.setState({ hasAnsweredPushPrompt: true });
  }

  function handleAccept() {
    handleClose();
    requestPermission();
  }

  return (
    <BottomSheet
      label={t('prompt.title')}
      isVisible={permission === 'undetermined' && !hasAnswered}
      onClose={handleClose}
    >
      <StateMessage
        icon="bell-ring-outline"
        title={t('prompt.title')}
        message={t('prompt.message')}
      >
        <Button label={t('prompt.accept')} onPress={handleAccept} />
        <Button label={t('common:notNow')} variant="text" onPress={handleClose} />
      </StateMessage>
    </BottomSheet>
  );
}

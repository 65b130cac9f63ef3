import { useMutation } from '@tanstack/react-query';
import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { IconButton } from '../../../components/IconButton';
import { useLease } from '../../../contexts/AccountContext';
import { useServices } from '../../../contexts/ServicesContext';
import { showToast } from '../../../utils/feedback';
import { buildCalendarEvent } from '../eventSchedule';

export function AddToCalendarButton({ event, style }) {
  const { t } = useTranslation('residence', { keyPrefix: 'calendar' });
  const { openCalendarForm } = useServices();
  const lease = useLease();
  const mutation = useMutation({
    mutationFn: () => openCalendarForm(buildCalendarEvent(event, lease)),
    onSuccess(result) {
      if (result === 'saved') showToast('success', t('saved'));
    },
    onError: () => showToast('error', t('unavailable')),
  });

  return (
    <>
      <IconButton
        icon="calendar-plus-outline"
        label={t('add', { title: event.title })}
        color="brandText"
        isBusy={mutation.isPending}
        onPress={() => mutation.mutate()}
        style={style}
      />
      <ConfirmationSheet
        icon="calendar-lock-outline"
        title={t('denied.title')}
        message={t('denied.message')}
        confirmLabel={t('denied.openSettings')}
        isVisible={mutation.data === 'denied'}
        onConfirm={openSettings}
        onClose={mutation.reset}
      />
    </>
  );
}

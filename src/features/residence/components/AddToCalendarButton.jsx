import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { IconButton } from '../../../components/IconButton';
import { useLease } from '../../../contexts/AccountContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useOpenSystemSettings } from '../../../hooks/useOpenSystemSettings';
import { showToast } from '../../../utils/feedback';
import { buildCalendarEvent } from '../eventSchedule';

export function AddToCalendarButton({ event, style }) {
  const { t } = useTranslation('residence');
  const { openCalendarForm } = useServices();
  const lease = useLease();
  const openSystemSettings = useOpenSystemSettings();
  const mutation = useMutation({
    mutationFn: () => openCalendarForm(buildCalendarEvent(event, lease)),
    onSuccess(result) {
      if (result === 'saved') showToast('success', t('calendar.saved'));
    },
    onError: () => showToast('error', t('calendar.unavailable')),
  });

  return (
    <>
      <IconButton
        icon="calendar-plus-outline"
        label={t('calendar.add', { title: event.title })}
        color="brandText"
        isBusy={mutation.isPending}
        onPress={() => mutation.mutate()}
        style={style}
      />
      <ConfirmationSheet
        icon="calendar-lock-outline"
        title={t('calendar.denied.title')}
        message={t('calendar.denied.message')}
        confirmLabel={t('common:openSettings')}
        isVisible={mutation.data === 'denied'}
        onConfirm={openSystemSettings}
        onClose={mutation.reset}
      />
    </>
  );
}

import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { useServices } from '../../../contexts/ServicesContext';
import { useErrorMessages } from '../../../hooks/useErrorMessages';
import { confirmSuccess } from '../../../utils/feedback';
import { useDataExport } from '../hooks/useDataExport';

export function RequestDeletionButton() {
  const { t } = useTranslation('settings', { keyPrefix: 'deletion' });
  const { accountApi, sessionManager } = useServices();
  const { showErrorToast } = useErrorMessages();
  // The request signs the user out, which would discard a download in progress.
  const { isExporting } = useDataExport();
  const [isConfirming, setIsConfirming] = useState(false);
  const mutation = useMutation({
    mutationFn: accountApi.requestDeletion,
    onSuccess: handleSuccess,
    onError: showErrorToast,
  });

  function handleSuccess() {
    confirmSuccess(t('sent'));
    // The server has already ended every session of the account.
    return sessionManager.clearLocalSession();
  }

  return (
    <>
      <Button
        label={t('request')}
        variant="danger"
        isBusy={mutation.isPending}
        disabled={isExporting}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        icon="trash-can-outline"
        title={t('confirmation.title')}
        message={t('confirmation.message')}
        confirmLabel={t('confirmation.confirm')}
        cancelLabel={t('confirmation.cancel')}
        isDestructive
        isVisible={isConfirming}
        onConfirm={() => mutation.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

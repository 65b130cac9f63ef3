import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../contexts/AccountContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useErrorMessages } from '../../../hooks/useErrorMessages';
import { ApiError } from '../../../services/apiError';
import { showToast } from '../../../utils/feedback';

/** Downloads the user's archive to a temporary file, then opens the share sheet. */
export function useDataExport() {
  const { t } = useTranslation('settings');
  const { accountApi, fileTransfer, sessionStore } = useServices();
  const { showErrorToast } = useErrorMessages();
  const { id: userId } = useAccount();

  async function exportData() {
    const { token } = sessionStore.getState();
    const { url, name } = await accountApi.createDataExport();
    const uri = await fileTransfer.downloadFile({ url, name, isKeptOffline: false });

    // A download that outlasts its session must not be offered to the phone's next user.
    if (sessionStore.getState().token === token) await fileTransfer.shareFile(uri);
    else await fileTransfer.deleteFile(uri);
  }

  function handleError(error) {
    if (error instanceof ApiError) showErrorToast(error);
    else showToast('error', t('dataExport.failed'));
  }

  // Counted by key, because the download continues after its screen closes.
  const mutationKey = ['dataExport', userId];
  const isExporting = useIsMutating({ mutationKey }) > 0;
  const { mutate } = useMutation({ mutationKey, mutationFn: exportData, onError: handleError });
  return { isExporting, startExport: () => mutate() };
}

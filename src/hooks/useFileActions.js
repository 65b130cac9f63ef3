import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../contexts/ServicesContext';
import { showToast } from '../utils/feedback';
import { useErrorMessages } from './useErrorMessages';

/** Returns the button props of Download and Share for `{ fileKey, isKeptOffline }`. */
export function useFileActions(file) {
  const { t } = useTranslation('files');
  const { fileLibrary, fileTransfer } = useServices();
  const { showErrorToast } = useErrorMessages();

  const downloadMutation = useMutation({
    mutationFn: async () => fileTransfer.saveFile(await fileLibrary.getLocalUri(file)),
    onSuccess(isSaved) {
      if (isSaved) showToast('success', t('saved'));
    },
    onError: showErrorToast,
  });
  const shareMutation = useMutation({
    mutationFn: async () => fileTransfer.shareFile(await fileLibrary.getLocalUri(file)),
    onError: showErrorToast,
  });

  return [
    {
      icon: 'tray-arrow-down',
      label: t('download'),
      isBusy: downloadMutation.isPending,
      onPress: () => downloadMutation.mutate(),
    },
    {
      icon: 'share-variant-outline',
      label: t('share'),
      isBusy: shareMutation.isPending,
      onPress: () => shareMutation.mutate(),
    },
  ];
}

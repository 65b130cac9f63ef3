import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useLease } from '../../../contexts/AccountContext';
import { useErrorMessages } from '../../../hooks/useErrorMessages';

/** `startExport(fields)` calls `createFile`, and opens a resulting PDF under `title`. */
export function useExportMutation({ title, createFile }) {
  const navigation = useNavigation();
  const { id: leaseId } = useLease();
  const { showErrorToast } = useErrorMessages();
  const mutation = useMutation({
    mutationFn: (fields) => createFile({ leaseId, ...fields }),
    onError: showErrorToast,
  });

  function openIfPdf({ fileKey, contentType }) {
    if (contentType === 'application/pdf') navigation.navigate('Pdf', { title, file: { fileKey } });
  }

  // A callback passed to `mutate` is skipped once the user has left the screen.
  const startExport = (fields) => mutation.mutate(fields, { onSuccess: openIfPdf });
  return { ...mutation, startExport };
}

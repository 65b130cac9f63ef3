import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { queryKeys } from '../../../config/queryKeys';
import { useServices } from '../../../contexts/ServicesContext';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { isConflictError } from '../../../services/apiError';
import { refetchAfterEvent } from '../../../services/queryCache';
import { confirmSuccess } from '../../../utils/feedback';
import { renderSignatureImage } from '../signatureImage';
import { useRemarksDraft } from './useRemarksDraft';

/** Its variables are `{ document, signature, docHash }`. It closes the screen on success. */
export function useSignMutation(documentId) {
  const { t } = useTranslation('documents');
  const closeScreen = useCloseScreen();
  const { documentsApi, inspectionsApi, uploader, fileLibrary, queryClient } = useServices();
  const { remarks, deleteRemarks } = useRemarksDraft(documentId);

  async function signDocument({ document: { inspection }, signature, docHash }) {
    const { fileKey: imageKey } = await uploader.uploadBase64({
      base64: await renderSignatureImage(signature),
      name: 'signature.png',
      contentType: 'image/png',
    });
    if (inspection) {
      await inspectionsApi.signInspection(inspection.id, { imageKey, docHash, remarks });
    } else {
      await documentsApi.signDocument(documentId, { imageKey, docHash });
    }
  }

  async function handleSuccess() {
    await refetchAfterEvent(queryClient, 'document.updated');
    deleteRemarks();
    confirmSuccess(t('sign.succeeded'));
    closeScreen();
  }

  async function handleError(error, { document: { fileKey } }) {
    if (isConflictError(error)) await refetchAfterEvent(queryClient, 'document.updated');
    if (error.code === 'document_changed') {
      // The phone's copy is outdated or damaged, and would give the same hash again.
      await fileLibrary.deleteKeptFile(fileKey);
      await queryClient.resetQueries({ queryKey: queryKeys.fileContent(fileKey) });
    }
  }

  return useMutation({ mutationFn: signDocument, onSuccess: handleSuccess, onError: handleError });
}

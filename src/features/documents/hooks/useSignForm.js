import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessages } from '../../../hooks/useErrorMessages';
import { useFileContentQuery } from '../../../hooks/useFileContentQuery';
import { getDocumentFile } from '../documentFile';

const BLANK_SIGNATURE = { isTyped: false, typedName: '', drawing: null };

function validateSignature({ isTyped, typedName, drawing }, t) {
  if (isTyped) return typedName.trim() ? null : t('sign.errors.typedName');
  return drawing ? null : t('sign.errors.drawing');
}

export function useSignForm({ document, signMutation }) {
  const { t } = useTranslation('documents');
  const { getErrorMessage, showErrorToast } = useErrorMessages();
  const contentQuery = useFileContentQuery(getDocumentFile(document));
  const [signature, setSignature] = useState(BLANK_SIGNATURE);
  const [errors, setErrors] = useState({});
  // Both name a file, so that neither carries over when the landlord replaces it.
  const [displayedFileKey, setDisplayedFileKey] = useState(null);
  const [confirmedFileKey, setConfirmedFileKey] = useState(null);

  const isDisplayed = displayedFileKey === document.fileKey && contentQuery.isSuccess;
  const isConfirmed = confirmedFileKey === document.fileKey;
  const isConfirmationOutdated = confirmedFileKey !== null && !isConfirmed;

  function changeConfirmation(isChecked) {
    setConfirmedFileKey(isChecked ? document.fileKey : null);
    setErrors({ ...errors, confirmation: null });
  }

  function changeSignature(value) {
    setSignature(value);
    setErrors({ ...errors, signature: null });
  }

  function validateConfirmation() {
    if (!isDisplayed) return t('sign.errors.notDisplayed');
    return isConfirmed ? null : t('sign.errors.confirmation');
  }

  function handleError(error) {
    if (error.code === 'document_changed') {
      setConfirmedFileKey(null);
      setErrors({ confirmation: getErrorMessage(error) });
    } else if (error.code === 'signature_blank') {
      setErrors({ signature: getErrorMessage(error) });
    } else {
      showErrorToast(error);
    }
  }

  function submitForm() {
    const newErrors = {
      confirmation: validateConfirmation(),
      signature: validateSignature(signature, t),
    };
    setErrors(newErrors);
    if (newErrors.confirmation || newErrors.signature) return;

    const docHash = contentQuery.data.sha256;
    signMutation.mutate({ document, signature, docHash }, { onError: handleError });
  }

  return {
    previewProps: {
      contentQuery,
      isDisplayed,
      onDisplay: () => setDisplayedFileKey(document.fileKey),
    },
    confirmationProps: {
      isChecked: isConfirmed,
      error: isConfirmationOutdated ? t('errors:document_changed') : errors.confirmation,
      onChange: changeConfirmation,
    },
    signatureProps: { signature, error: errors.signature, onChange: changeSignature },
    submitForm,
  };
}

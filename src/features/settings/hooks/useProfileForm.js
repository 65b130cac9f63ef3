import { omit } from 'es-toolkit/object';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../contexts/AccountContext';
import { useErrorMessages } from '../../../hooks/useErrorMessages';
import { useUpdateAccountMutation } from './useUpdateAccountMutation';

/** A blank phone number removes the stored one. */
function buildAccountChanges(edits) {
  return edits.phone?.trim() === '' ? { ...edits, phone: null } : edits;
}

/** The server validates the fields. Only the edited ones are sent. */
export function useProfileForm() {
  const { t } = useTranslation('settings');
  const { fullName, formattedPhone } = useAccount();
  const { showErrorToast } = useErrorMessages();
  const [edits, setEdits] = useState({});
  const [invalidFields, setInvalidFields] = useState([]);
  const mutation = useUpdateAccountMutation({ onError: handleError });

  const savedValues = { fullName, phone: formattedPhone ?? '' };
  const hasEdits = Object.keys(edits).length > 0;

  function handleError(error) {
    if (error.invalidFields?.length > 0) setInvalidFields(error.invalidFields);
    else showErrorToast(error);
  }

  function editField(field, text) {
    setEdits((current) =>
      text === savedValues[field] ? omit(current, [field]) : { ...current, [field]: text },
    );
    setInvalidFields((current) => current.filter((invalidField) => invalidField !== field));
  }

  function getFieldProps(field) {
    return {
      label: t(`profile.${field}.label`),
      value: edits[field] ?? savedValues[field],
      error: invalidFields.includes(field) ? t(`profile.${field}.invalid`) : null,
      readOnly: mutation.isPending,
      onChangeText: (text) => editField(field, text),
    };
  }

  function saveProfile() {
    if (hasEdits && !mutation.isPending) mutation.mutate(buildAccountChanges(edits));
  }

  return {
    getFieldProps,
    saveProfile,
    hasEdits,
    isSaving: mutation.isPending,
    isSaved: mutation.isSuccess,
  };
}

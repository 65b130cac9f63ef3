import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/TextField';
import { ENTRY_OPTIONS } from '../incidentOptions';
import { ChoiceField } from './ChoiceField';

export function VisitFields({ draft, availabilityError, readOnly, onChange }) {
  const { t } = useTranslation('incidents');
  const entryOptions = ENTRY_OPTIONS.map(({ value, name }) => ({
    value,
    label: t(`entry.${name}.choice`),
  }));

  return (
    <>
      <ChoiceField
        label={t('form.entry')}
        options={entryOptions}
        value={draft.isEntryAllowed}
        onChange={(isEntryAllowed) => onChange({ isEntryAllowed })}
      />
      <TextField
        label={t('form.availability')}
        placeholder={t('form.availabilityPlaceholder')}
        value={draft.availability}
        onChangeText={(availability) => onChange({ availability })}
        error={availabilityError}
        readOnly={readOnly}
        returnKeyType="done"
      />
    </>
  );
}

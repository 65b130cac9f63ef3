import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { PermissionSheet } from '../../../components/attachments/PermissionSheet';
import { PhotosField } from '../../../components/attachments/PhotosField';
import { Button } from '../../../components/Button';
import { FormLayout } from '../../../components/FormLayout';
import { RowGroup } from '../../../components/RowGroup';
import { Screen } from '../../../components/Screen';
import { SwitchRow } from '../../../components/SwitchRow';
import { TextField } from '../../../components/TextField';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { ChoiceField } from '../components/ChoiceField';
import { EmergencyContacts } from '../components/EmergencyContacts';
import { VisitFields } from '../components/VisitFields';
import { useIncidentForm } from '../hooks/useIncidentForm';
import { useIncidentLabels } from '../hooks/useIncidentLabels';
import { CATEGORY_ICONS, ROOMS } from '../incidentOptions';
import { INCIDENT_LIMITS } from '../incidentRules';

export function NewIncidentScreen() {
  const { t } = useTranslation('incidents');
  const closeScreen = useCloseScreen();
  const { getCategoryLabel, getRoomLabel } = useIncidentLabels();
  const { draft, updateDraft, photos, errors, isSending, sendReport } = useIncidentForm();
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const scrollViewRef = useRef(null);
  const textOffsetRef = useRef(0);

  const categoryOptions = Object.entries(CATEGORY_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: getCategoryLabel(value),
  }));
  const roomOptions = ROOMS.map((value) => ({ value, label: getRoomLabel(value) }));

  function getFieldError(fieldName) {
    if (!areErrorsShown || !errors[fieldName]) return null;
    return t(`form.errors.${errors[fieldName]}`, INCIDENT_LIMITS);
  }

  function handleChange(changes) {
    if (!isSending) updateDraft(changes);
  }

  function handleTextLayout({ nativeEvent }) {
    textOffsetRef.current = nativeEvent.layout.y;
  }

  function scrollToText() {
    scrollViewRef.current?.scrollTo({ y: textOffsetRef.current });
  }

  function scrollToEnd() {
    scrollViewRef.current?.scrollToEnd();
  }

  function handleUrgencyChange(isUrgent) {
    handleChange({ isUrgent });
    if (!isUrgent) return;
    // The contacts appear under the switch, which the keyboard or the footer would hide.
    KeyboardController.dismiss().then(() => requestAnimationFrame(scrollToText));
  }

  function handleSubmit() {
    const isValid = Object.values(errors).every((error) => error === null);
    setAreErrorsShown(!isValid);

    if (!isValid && !errors.photos) {
      // The error lengthens the form, so the scroll waits for the next layout.
      requestAnimationFrame(errors.text ? scrollToText : scrollToEnd);
      return;
    }
    // The photos, at the top, show either their error or the progress of their uploads.
    KeyboardController.dismiss().then(() => scrollViewRef.current?.scrollTo({ y: 0 }));
    if (isValid) sendReport({ onSuccess: closeScreen });
  }

  return (
    <Screen title={t('newIncident')} exit="close">
      <FormLayout
        ref={scrollViewRef}
        footer={
          <Button
            label={t('form.send')}
            isBusy={isSending}
            disabled={photos.isPicking}
            onPress={handleSubmit}
          />
        }
      >
        <PhotosField photos={photos} error={getFieldError('photos')} disabled={isSending} />
        <ChoiceField
          label={t('form.category')}
          options={categoryOptions}
          value={draft.category}
          onChange={(category) => handleChange({ category })}
        />
        <ChoiceField
          label={t('form.room')}
          options={roomOptions}
          value={draft.room}
          onChange={(room) => handleChange({ room })}
        />
        <View onLayout={handleTextLayout}>
          <TextField
            label={t('form.text')}
            placeholder={t('form.textPlaceholder')}
            value={draft.text}
            onChangeText={(text) => handleChange({ text })}
            error={getFieldError('text')}
            characterLimit={INCIDENT_LIMITS.maxTextLength}
            readOnly={isSending}
            multiline
          />
        </View>
        <RowGroup>
          <SwitchRow
            title={t('form.urgent')}
            isOn={draft.isUrgent}
            onChange={handleUrgencyChange}
          />
        </RowGroup>
        {draft.isUrgent && <EmergencyContacts isAlert />}
        <VisitFields
          draft={draft}
          availabilityError={getFieldError('availability')}
          readOnly={isSending}
          onChange={handleChange}
        />
      </FormLayout>
      <PermissionSheet {...photos.permissionSheetProps} />
    </Screen>
  );
}

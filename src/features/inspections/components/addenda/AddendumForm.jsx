import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { PermissionSheet } from '../../../../components/attachments/PermissionSheet';
import { PhotosField } from '../../../../components/attachments/PhotosField';
import { Button } from '../../../../components/Button';
import { FormLayout } from '../../../../components/FormLayout';
import { Notice } from '../../../../components/Notice';
import { TextField } from '../../../../components/TextField';
import { useFormatters } from '../../../../hooks/useFormatters';
import { ADDENDUM_LIMITS, findAddendumTextError } from '../../addendumRules';
import { useAddendumForm } from '../../hooks/useAddendumForm';

/** It stays on screen after the deadline, so that the user can copy an unsent text. */
export function AddendumForm({ inspection: { id, addendumDeadline, canAddAddendum }, onSent }) {
  const { t } = useTranslation('inspections');
  const { formatLongDate } = useFormatters();
  const { text, setText, photos, isFirstVersionStored, isSending, sendAddendum } =
    useAddendumForm(id);
  const [isErrorShown, setIsErrorShown] = useState(false);
  const scrollViewRef = useRef(null);
  const [textOffset, setTextOffset] = useState(0);
  const textError = findAddendumTextError(text);
  const textErrorMessage = textError && t(`addendum.errors.${textError}`, ADDENDUM_LIMITS);

  useEffect(() => {
    // The notice lengthens the form, so the scroll waits for the next layout.
    if (isFirstVersionStored) requestAnimationFrame(() => scrollViewRef.current?.scrollToEnd());
  }, [isFirstVersionStored]);

  function handleSubmit() {
    setIsErrorShown(textError !== null);
    if (textError) {
      scrollViewRef.current.scrollTo({ y: textOffset });
      return;
    }
    // The photos, at the end, show the progress of their uploads.
    KeyboardController.dismiss().then(() => scrollViewRef.current?.scrollToEnd());
    sendAddendum({ onSuccess: onSent });
  }

  return (
    <>
      <FormLayout
        ref={scrollViewRef}
        footer={
          <Button
            label={t(isFirstVersionStored ? 'addendum.sendAnother' : 'addendum.send')}
            isBusy={isSending}
            disabled={!canAddAddendum || photos.isPicking}
            onPress={handleSubmit}
          />
        }
      >
        {canAddAddendum ? (
          <Notice
            icon="calendar-clock-outline"
            message={t('addendum.explanation', { date: formatLongDate(addendumDeadline) })}
          />
        ) : (
          <Notice
            tone="warning"
            icon="calendar-remove-outline"
            message={t('addendum.closed')}
            isAlert
          />
        )}
        <View onLayout={(event) => setTextOffset(event.nativeEvent.layout.y)}>
          <TextField
            label={t('addendum.text')}
            placeholder={t('addendum.textPlaceholder')}
            value={text}
            onChangeText={setText}
            error={isErrorShown ? textErrorMessage : null}
            characterLimit={ADDENDUM_LIMITS.maxTextLength}
            readOnly={isSending}
            multiline
          />
        </View>
        <PhotosField photos={photos} disabled={isSending || !canAddAddendum} />
        {isFirstVersionStored && (
          <Notice tone="warning" message={t('addendum.alreadySent')} isAlert />
        )}
      </FormLayout>
      <PermissionSheet {...photos.permissionSheetProps} />
    </>
  );
}

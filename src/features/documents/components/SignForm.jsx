import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Checkbox } from '../../../components/Checkbox';
import { FormLayout } from '../../../components/FormLayout';
import { SectionLabel } from '../../../components/SectionLabel';
import { CARD_GAP } from '../../../styles/metrics';
import { useRemarksDraft } from '../hooks/useRemarksDraft';
import { useSignForm } from '../hooks/useSignForm';
import { DocumentPreview } from './DocumentPreview';
import { SignatureField } from './SignatureField';

export function SignForm({ document, signMutation }) {
  const { t } = useTranslation('documents');
  const scrollViewRef = useRef(null);
  const [checkboxOffset, setCheckboxOffset] = useState(0);
  const remarks = useRemarksDraft(document.id).remarks.trim();
  const { previewProps, confirmationProps, signatureProps, submitForm } = useSignForm({
    document,
    signMutation,
  });

  // A new error changes the content's size, and a repeated one comes with a press.
  function scrollToErrors() {
    const scrollView = scrollViewRef.current;
    if (confirmationProps.error) scrollView.scrollTo({ y: checkboxOffset - CARD_GAP });
    else if (signatureProps.error) scrollView.scrollToEnd();
  }

  function handleSubmit() {
    submitForm();
    scrollToErrors();
  }

  return (
    <FormLayout
      ref={scrollViewRef}
      onContentSizeChange={scrollToErrors}
      footer={
        <Button
          label={t('sign.submit')}
          icon="draw-pen"
          isBusy={signMutation.isPending || signMutation.isSuccess}
          onPress={handleSubmit}
        />
      }
    >
      <DocumentPreview document={document} {...previewProps} />
      {remarks !== '' && (
        <View>
          <SectionLabel label={t('inspections:remarks.label')} />
          <Card>
            <AppText color="secondaryText">{remarks}</AppText>
          </Card>
        </View>
      )}
      <View onLayout={(event) => setCheckboxOffset(event.nativeEvent.layout.y)}>
        <Checkbox label={t('sign.confirmation')} {...confirmationProps} />
      </View>
      <SignatureField {...signatureProps} />
    </FormLayout>
  );
}

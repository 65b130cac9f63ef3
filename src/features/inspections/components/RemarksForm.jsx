import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../../components/Button';
import { FormLayout } from '../../../components/FormLayout';
import { TextField } from '../../../components/TextField';
import { countCharacters } from '../../../utils/text';
import { useRemarksDraft } from '../../documents/hooks/useRemarksDraft';

const MAX_REMARKS_LENGTH = 1000;

/** Follows the report, given as `children`, with the user's remarks and the way to Sign. */
export function RemarksForm({ documentId, refreshControl, children }) {
  const { t } = useTranslation('inspections');
  const navigation = useNavigation();
  const scrollViewRef = useRef(null);
  const { remarks, setRemarks } = useRemarksDraft(documentId);
  const isTooLong = countCharacters(remarks) > MAX_REMARKS_LENGTH;

  function handleContinue() {
    if (isTooLong) {
      scrollViewRef.current.scrollToEnd();
      return;
    }
    Keyboard.dismiss();
    navigation.navigate('Sign', { documentId });
  }

  return (
    <FormLayout
      ref={scrollViewRef}
      refreshControl={refreshControl}
      footer={<Button label={t('documents:action.sign')} onPress={handleContinue} />}
    >
      {children}
      <TextField
        label={t('remarks.label')}
        placeholder={t('remarks.placeholder')}
        value={remarks}
        onChangeText={setRemarks}
        error={isTooLong ? t('remarks.tooLong', { maxLength: MAX_REMARKS_LENGTH }) : null}
        characterLimit={MAX_REMARKS_LENGTH}
        multiline
      />
    </FormLayout>
  );
}

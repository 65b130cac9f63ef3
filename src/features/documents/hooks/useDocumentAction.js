import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { canSubmitDocument } from '../documentStatus';

/** Returns the Button props of the document's main action, or null when it has none. */
export function useDocumentAction(document) {
  const { t } = useTranslation('documents');
  const navigation = useNavigation();
  const { id: documentId, status, inspection } = document;

  if (inspection) {
    const onPress = () => navigation.navigate('Inspection', { inspectionId: inspection.id });
    if (status === 'to_sign') {
      return { label: t('action.reviewAndSign'), icon: 'draw-pen', onPress };
    }
    return { label: t('action.openInspection'), variant: 'tonal', onPress };
  }
  if (status === 'to_sign') {
    const onPress = () => navigation.navigate('Sign', { documentId });
    return { label: t('action.sign'), icon: 'draw-pen', onPress };
  }
  if (canSubmitDocument(document)) {
    const onPress = () => navigation.navigate('SubmitDocument', { documentId });
    if (status === 'requested') {
      return { label: t('action.upload'), icon: 'tray-arrow-up', onPress };
    }
    return { label: t('action.replace'), icon: 'file-replace-outline', variant: 'tonal', onPress };
  }
  return null;
}

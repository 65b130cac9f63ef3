import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { FileActionButtons } from './FileActionButtons';

export function ReceiptActions({ receipt }) {
  const { t } = useTranslation('payments');
  const navigation = useNavigation();
  const file = { fileKey: receipt.fileKey, isKeptOffline: true };

  return (
    <>
      <Button
        label={t('receipt.view')}
        icon="receipt-text-outline"
        onPress={() => navigation.navigate('Pdf', { title: t('receipt.title'), file })}
      />
      <FileActionButtons file={file} />
    </>
  );
}

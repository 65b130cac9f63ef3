import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';

export function MessageLandlordButton() {
  const { t } = useTranslation('application');
  const navigation = useNavigation();
  return (
    <Button
      label={t('messageLandlord')}
      icon="message-text-outline"
      variant="tonal"
      onPress={() => navigation.popTo('Tabs', { screen: 'Messages' })}
    />
  );
}

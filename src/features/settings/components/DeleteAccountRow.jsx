import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { useAccount } from '../../../contexts/AccountContext';

export function DeleteAccountRow() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { deletionRequest } = useAccount();
  const title = t(deletionRequest ? 'deletion.requested' : 'deletion.title');

  return (
    <ListRow
      aria-label={title}
      leading={<Icon name="trash-can-outline" color="dangerText" />}
      title={title}
      titleColor="dangerText"
      hasChevron={Boolean(deletionRequest)}
      onPress={() => navigation.navigate('DeleteAccount')}
    />
  );
}

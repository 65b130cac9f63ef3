import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';

export function BankTransferRow() {
  const { t } = useTranslation('payments');
  const navigation = useNavigation();

  return (
    <RowGroup>
      <ListRow
        aria-label={t('transfer.open')}
        leading={<Icon name="bank-outline" color="brandText" />}
        title={t('transfer.open')}
        hasChevron
        onPress={() => navigation.navigate('BankTransfer')}
      />
    </RowGroup>
  );
}

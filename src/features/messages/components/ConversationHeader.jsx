import { useTranslation } from 'react-i18next';
import { LandlordLogo } from '../../../components/LandlordLogo';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { useAccount } from '../../../contexts/AccountContext';

export function ConversationHeader() {
  const { t } = useTranslation('messages');
  const { landlord } = useAccount();

  return (
    <RowGroup>
      <ListRow
        leading={<LandlordLogo landlord={landlord} />}
        title={landlord.name}
        subtitle={t('privacy')}
      />
    </RowGroup>
  );
}

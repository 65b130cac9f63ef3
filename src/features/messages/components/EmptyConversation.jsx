import { useTranslation } from 'react-i18next';
import { AsOfTag } from '../../../components/AsOfTag';
import { CenteredContent } from '../../../components/CenteredContent';
import { StateMessage } from '../../../components/StateMessage';
import { useAccount } from '../../../contexts/AccountContext';

export function EmptyConversation({ query }) {
  const { t } = useTranslation('messages');
  const { landlord } = useAccount();

  return (
    <CenteredContent tabIndex={0}>
      <StateMessage
        icon="message-text-outline"
        title={t('empty.title')}
        message={t('empty.message', { name: landlord.name })}
      />
      <AsOfTag query={query} />
    </CenteredContent>
  );
}

import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/Screen';
import { useAccount, useLease } from '../../../contexts/AccountContext';
import { RAISED_TAB_CLEARANCE } from '../../../styles/metrics';
import { ConversationHeader } from '../components/ConversationHeader';
import { Thread } from '../components/Thread';

export function MessagesScreen() {
  const { t } = useTranslation();
  const account = useAccount();
  const hasRaisedHomeTab = useLease() !== null;

  return (
    <Screen title={t('tabs.Messages')}>
      <Thread
        threadType="direct"
        threadId={account.id}
        header={<ConversationHeader />}
        bottomInset={hasRaisedHomeTab ? RAISED_TAB_CLEARANCE : 0}
      />
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/Screen';
import { useAccount, useLease } from '../../../contexts/AccountContext';
import { useContentPadding } from '../../../hooks/useContentPadding';
import { SCREEN_PADDING } from '../../../styles/metrics';
import { ConversationHeader } from '../components/ConversationHeader';
import { Thread } from '../components/Thread';

export function MessagesScreen() {
  const { t } = useTranslation();
  const account = useAccount();
  const hasRaisedHomeTab = useLease() !== null;
  const raisedTabClearance = useContentPadding().paddingBottom - SCREEN_PADDING;

  return (
    <Screen title={t('tabs.Messages')}>
      <Thread
        threadType="direct"
        threadId={account.id}
        header={<ConversationHeader />}
        bottomInset={hasRaisedHomeTab ? raisedTabClearance : 0}
      />
    </Screen>
  );
}

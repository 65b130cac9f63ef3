import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { StateMessage } from '../../../components/StateMessage';
import { useAccount, useLease } from '../../../contexts/AccountContext';
import { MessageLandlordButton } from './MessageLandlordButton';

const DECISION_STYLES = {
  accepted: { icon: 'key-variant', tone: 'success' },
  declined: { icon: 'home-search-outline', tone: 'neutral' },
};

/** Renders nothing until the landlord has decided. */
export function DecisionCard({ status }) {
  const { t } = useTranslation('application');
  const { landlord } = useAccount();
  const context = useLease() ? 'tenant' : undefined;
  if (!DECISION_STYLES[status]) return null;

  return (
    <Card style={styles.card}>
      <StateMessage
        {...DECISION_STYLES[status]}
        title={t(`${status}.title`)}
        message={t(`${status}.message`, { landlordName: landlord.name, context })}
      >
        <MessageLandlordButton />
      </StateMessage>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 24 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount } from '../../../components/Amount';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { SkeletonBlock } from '../../../components/Skeleton';
import { PayButton } from './PayButton';

export function BalanceSummary({ homeQuery }) {
  const { t } = useTranslation('payments');
  const home = homeQuery.data;

  if (homeQuery.isPending) {
    return (
      <Card style={styles.skeleton}>
        <SkeletonBlock width={90} />
        <SkeletonBlock width={150} height={28} />
      </Card>
    );
  }
  if (!home) return null;

  return (
    <Card style={styles.card}>
      <View accessible style={styles.balance}>
        <AppText variant="caption" color="tertiaryText">
          {t(home.balanceCents < 0 ? 'credit' : 'balanceDue')}
        </AppText>
        <Amount variant="title" cents={Math.abs(home.balanceCents)} />
      </View>
      <PayButton home={home} style={styles.button} />
    </Card>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: 10 },
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 12 },
  // The balance takes the spare width, and a button that wraps takes its whole line.
  balance: { flexGrow: 1000, maxWidth: '100%' },
  button: { flexGrow: 1, minWidth: 104, maxWidth: '100%' },
});

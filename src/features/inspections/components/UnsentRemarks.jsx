import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { CARD_GAP } from '../../../styles/metrics';
import { useRemarksDraft } from '../../documents/hooks/useRemarksDraft';

/** Draft remarks that no signature can carry, such as an edit made after a lost response. */
export function UnsentRemarks({ inspection: { documentId, needsAction, tenantRemarks } }) {
  const { t } = useTranslation('inspections');
  const { remarks, deleteRemarks } = useRemarksDraft(documentId);
  const text = remarks.trim();
  if (needsAction || !text || text === tenantRemarks) return null;

  return (
    <Card style={styles.card}>
      <Notice tone="warning" message={t('unsentRemarks.explanation')} />
      <AppText selectable>{text}</AppText>
      <Button label={t('unsentRemarks.discard')} variant="tonal" onPress={deleteRemarks} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: CARD_GAP },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { Card } from '../../../../components/Card';
import { PhotoGrid } from '../../../../components/PhotoGrid';
import { StatusChip } from '../../../../components/StatusChip';
import { useAccount } from '../../../../contexts/AccountContext';
import { useHasLargeText } from '../../../../hooks/useHasLargeText';
import { IncidentStatusChip } from '../IncidentStatusChip';
import { StatusProgress } from './StatusProgress';
import { VisitDetails } from './VisitDetails';

const PHOTO_SIZE = 75;

export function ReportCard({ incident }) {
  const { t } = useTranslation('incidents');
  const { photos, reporterName } = incident;
  const isByCoTenant = incident.userId !== useAccount().id && reporterName !== null;
  const hasLargeText = useHasLargeText();
  const isPhotoBesideText = photos.length === 1 && !hasLargeText;

  return (
    <Card style={styles.card}>
      <View style={[styles.report, isPhotoBesideText && styles.sideBySide]}>
        <PhotoGrid photos={photos} photoSize={PHOTO_SIZE} />
        <View style={styles.description}>
          <View style={styles.chips}>
            <IncidentStatusChip status={incident.status} />
            {incident.isUrgent && (
              <StatusChip label={t('urgent')} icon="alert-outline" tone="danger" />
            )}
          </View>
          <AppText selectable>{incident.text}</AppText>
          {isByCoTenant && (
            <AppText variant="caption" color="tertiaryText">
              {t('thread.reportedBy', { name: reporterName })}
            </AppText>
          )}
        </View>
      </View>
      <VisitDetails incident={incident} />
      <StatusProgress status={incident.status} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 18 },
  report: { gap: 12 },
  sideBySide: { flexDirection: 'row' },
  description: { flexShrink: 1, gap: 8 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});

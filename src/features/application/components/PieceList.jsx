import { partition } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ProgressBar } from '../../../components/ProgressBar';
import { RowGroup } from '../../../components/RowGroup';
import { PieceRow } from './PieceRow';

/** Missing pieces come first. A declined application lists only those that were sent. */
export function PieceList({ application: { status, requiredPieces } }) {
  const { t } = useTranslation('application');
  const [missingPieces, sentPieces] = partition(
    requiredPieces,
    (piece) => piece.status === 'requested',
  );
  const isDeclined = status === 'declined';
  const pieces = isDeclined ? sentPieces : [...missingPieces, ...sentPieces];
  if (pieces.length === 0) return null;

  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <AppText role="heading" variant="section">
          {t('pieces')}
        </AppText>
        {!isDeclined && (
          <AppText variant="caption" weight="semiBold" color="tertiaryText">
            {t('progress', { sentCount: sentPieces.length, totalCount: pieces.length })}
          </AppText>
        )}
      </View>
      {!isDeclined && <ProgressBar fraction={sentPieces.length / pieces.length} />}
      <RowGroup style={styles.rows}>
        {pieces.map((piece) => (
          <PieceRow key={piece.documentId} piece={piece} />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8, paddingTop: 2 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    paddingHorizontal: 2,
  },
  rows: { paddingTop: 6 },
});

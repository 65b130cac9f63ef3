import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { PhotoThumbnail } from '../../../components/PhotoThumbnail';
import { StatusChip } from '../../../components/StatusChip';

const CONDITION_TONES = { new: 'info', good: 'success', worn: 'warning', damaged: 'danger' };
const PHOTO_SIZE = 72;

/** @param {{ room: import('../../../services/apiTypes').InspectionRoom }} props */
export function RoomCard({ room: { room: name, condition, notes, photos } }) {
  const { t } = useTranslation('inspections');

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText role="heading" variant="section" weight="bold" style={styles.name}>
          {name}
        </AppText>
        <StatusChip label={t(`condition.${condition}`)} tone={CONDITION_TONES[condition]} />
      </View>
      {notes !== null && <AppText color="secondaryText">{notes}</AppText>}
      {photos.length > 0 && (
        <View style={styles.photos}>
          {photos.map((_photo, index) => (
            <PhotoThumbnail key={index} files={photos} index={index} size={PHOTO_SIZE} />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    rowGap: 4,
  },
  name: { flexGrow: 1, flexShrink: 1 },
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingTop: 4 },
});

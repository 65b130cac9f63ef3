import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { PhotoThumbnail } from '../../../components/PhotoThumbnail';

const PHOTO_SIZE = 72;

/** The notes and photos of a room or of an addendum. */
export function Observation({ notes, photos }) {
  return (
    <>
      {notes !== null && <AppText color="secondaryText">{notes}</AppText>}
      {photos.length > 0 && (
        <View style={styles.photos}>
          {photos.map((_photo, index) => (
            <PhotoThumbnail key={index} files={photos} index={index} size={PHOTO_SIZE} />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingTop: 4 },
});

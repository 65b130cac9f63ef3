import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { PhotoGrid } from '../../../components/PhotoGrid';

const PHOTO_SIZE = 72;

/** The notes and photos of a room or of an addendum. */
export function Observation({ notes, photos }) {
  return (
    <>
      {notes !== null && <AppText color="secondaryText">{notes}</AppText>}
      <PhotoGrid photos={photos} photoSize={PHOTO_SIZE} style={styles.photos} />
    </>
  );
}

const styles = StyleSheet.create({
  photos: { paddingTop: 4 },
});

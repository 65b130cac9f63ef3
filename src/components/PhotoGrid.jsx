import { StyleSheet, View } from 'react-native';
import { PhotoThumbnail } from './PhotoThumbnail';

export function PhotoGrid({ photos, photoSize, style }) {
  if (photos.length === 0) return null;

  return (
    <View style={[styles.grid, style]}>
      {photos.map((_photo, index) => (
        <PhotoThumbnail key={index} files={photos} index={index} size={photoSize} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});

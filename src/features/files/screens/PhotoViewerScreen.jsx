import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gallery } from 'react-native-zoom-toolkit';
import { SCREEN_PADDING } from '../../../styles/metrics';
import { FIXED_COLORS } from '../../../styles/palette';
import { FullScreenPhoto } from '../components/FullScreenPhoto';
import { PhotoControls } from '../components/PhotoControls';

const MAX_ZOOM_SCALE = 4;
// The current photo and its two neighbors.
const MOUNTED_PHOTO_COUNT = 3;

export function PhotoViewerScreen({ navigation, route }) {
  const { files, initialIndex } = route.params;
  const { t } = useTranslation('files');
  const galleryRef = useRef(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [failuresByIndex, setFailuresByIndex] = useState({});
  const [retryCount, setRetryCount] = useState(0);

  function showPhoto(index) {
    galleryRef.current.setIndex(index);
    setCurrentIndex(index);
  }

  function setFailure(index, hasFailed) {
    setFailuresByIndex((failures) => ({ ...failures, [index]: hasFailed }));
  }

  function renderPhoto(file, index) {
    const label = t('photoPosition', { photoNumber: index + 1, photoCount: files.length });
    return (
      <FullScreenPhoto
        key={retryCount}
        file={file}
        label={label}
        isCurrent={index === currentIndex}
        onFailureChange={(hasFailed) => setFailure(index, hasFailed)}
      />
    );
  }

  return (
    // View flattening would mount the children outside the view that takes VoiceOver's escape.
    <View
      collapsable={false}
      style={styles.screen}
      onAccessibilityEscape={() => navigation.goBack()}
    >
      <StatusBar style="light" />
      <NavigationBar style="light" />
      <Gallery
        ref={galleryRef}
        data={files}
        keyExtractor={(file) => file.fileKey}
        renderItem={renderPhoto}
        initialIndex={initialIndex}
        onIndexChange={setCurrentIndex}
        maxScale={MAX_ZOOM_SCALE}
        windowSize={MOUNTED_PHOTO_COUNT}
        gap={SCREEN_PADDING}
        tapOnEdgeToItem={false}
      />
      <PhotoControls
        index={currentIndex}
        photoCount={files.length}
        canRetry={failuresByIndex[currentIndex]}
        onIndexChange={showPhoto}
        onRetry={() => setRetryCount(retryCount + 1)}
        onClose={() => navigation.goBack()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: FIXED_COLORS.black },
});

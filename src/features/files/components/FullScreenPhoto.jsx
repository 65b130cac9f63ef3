import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { StoredImage } from '../../../components/StoredImage';
import { SCREEN_PADDING } from '../../../styles/metrics';

/** The cached thumbnail lies under the original, so that a photo opens at once, offline too. */
export function FullScreenPhoto({ file, label, isCurrent, onFailureChange }) {
  const { t } = useTranslation('files');
  const size = fitContainer(file.width / file.height, useWindowDimensions());
  const unavailableMessage = (
    <View style={styles.message}>
      <Icon name="image-off-outline" size={38} color="white" />
      <AppText color="white" align="center">
        {t('photoUnavailable')}
      </AppText>
    </View>
  );

  return (
    <View aria-hidden={!isCurrent} style={size}>
      <StoredImage file={file} fallback={unavailableMessage} style={styles.thumbnail} />
      <StoredImage
        file={file}
        variant="original"
        label={label}
        fallback={false}
        onFailureChange={onFailureChange}
        style={styles.original}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', gap: 8, padding: SCREEN_PADDING },
  thumbnail: { position: 'absolute', inset: 0, backgroundColor: 'transparent' },
  original: { flex: 1, backgroundColor: 'transparent' },
});

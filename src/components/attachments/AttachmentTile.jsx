import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../contexts/ThemeContext';
import { RADII, TOUCH_TARGET_SIZE } from '../../styles/metrics';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { UploadOverlay } from './UploadOverlay';

function AttachmentPreview({ attachment: { uri, name, contentType, progress, errorCode } }) {
  const styles = useStyles(createStyles);
  const [failedUri, setFailedUri] = useState(null);
  const hasOverlay = progress !== null || Boolean(errorCode);

  if (contentType.startsWith('image/') && failedUri !== uri) {
    return (
      <Image
        accessible
        accessibilityLabel={name}
        source={{ uri }}
        // The disk cache would keep a copy of an identity paper after it is sent.
        cachePolicy="none"
        onError={() => setFailedUri(uri)}
        style={StyleSheet.absoluteFill}
      />
    );
  }
  return (
    <View accessible role="img" aria-label={name} style={styles.file}>
      {!hasOverlay && (
        <>
          <Icon name="file-document-outline" size={26} color="brandText" />
          <AppText
            variant="chip"
            color="brandText"
            numberOfLines={1}
            allowFontScaling={false}
            style={styles.name}
          >
            {name}
          </AppText>
        </>
      )}
    </View>
  );
}

/** A picked file with its upload state. Without `onRemove`, and during an upload, it is fixed. */
export function AttachmentTile({ attachment, size, onRemove, onRetry }) {
  const { t } = useTranslation('uploads');
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.tile, { width: size, height: size }]}>
      <AttachmentPreview attachment={attachment} />
      <UploadOverlay attachment={attachment} onRetry={onRetry} />
      {onRemove && attachment.progress === null && (
        <Touchable
          aria-label={t('remove', { name: attachment.name })}
          onPress={() => onRemove(attachment.id)}
          style={styles.removeButton}
        >
          <View style={styles.removeIcon}>
            <Icon name="close" size={16} color="white" />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    tile: { overflow: 'hidden', borderRadius: RADII.tile, backgroundColor: colors.brandTint },
    file: { flex: 1, alignItems: 'flex-start', justifyContent: 'flex-end', gap: 2, padding: 6 },
    name: { alignSelf: 'stretch', paddingLeft: 3 },
    removeButton: {
      position: 'absolute',
      top: 0,
      right: 0,
      alignItems: 'flex-end',
      width: TOUCH_TARGET_SIZE,
      height: TOUCH_TARGET_SIZE,
      padding: 5,
    },
    removeIcon: { padding: 4, borderRadius: RADII.pill, backgroundColor: colors.overlay },
  });

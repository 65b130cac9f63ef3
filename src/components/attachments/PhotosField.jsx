import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SCREEN_PADDING } from '../../styles/metrics';
import { FieldError } from '../FieldError';
import { SectionLabel } from '../SectionLabel';
import { AddPhotoTile } from './AddPhotoTile';
import { AttachmentErrors } from './AttachmentErrors';
import { AttachmentTile } from './AttachmentTile';

const PHOTO_SOURCES = ['camera', 'gallery'];
const COLUMN_COUNT = 3;
const TILE_GAP = 10;
const MAX_TILE_SIZE = 132;

function computeTileSize(windowWidth) {
  const availableWidth = windowWidth - 2 * SCREEN_PADDING - (COLUMN_COUNT - 1) * TILE_GAP;
  return Math.min(Math.floor(availableWidth / COLUMN_COUNT), MAX_TILE_SIZE);
}

/** `photos` is the result of `useAttachments`. */
export function PhotosField({ photos, error, disabled }) {
  const { t } = useTranslation('uploads', { keyPrefix: 'photosField' });
  const tileSize = computeTileSize(useWindowDimensions().width);
  const { attachments } = photos;

  return (
    <View>
      <SectionLabel
        label={t('label')}
        note={t('count', { photoCount: attachments.length, maxPhotoCount: photos.maxCount })}
      />
      <View style={styles.tiles}>
        {attachments.map((attachment) => (
          <AttachmentTile
            key={attachment.id}
            attachment={attachment}
            size={tileSize}
            onRemove={disabled ? undefined : photos.removeAttachment}
            onRetry={photos.retryAttachment}
          />
        ))}
        {photos.canAdd &&
          PHOTO_SOURCES.map((source) => (
            <AddPhotoTile
              key={source}
              source={source}
              size={tileSize}
              isBusy={photos.isPicking}
              disabled={disabled}
              onPress={() => photos.pickFrom(source)}
            />
          ))}
      </View>
      <AttachmentErrors attachments={attachments} />
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
});

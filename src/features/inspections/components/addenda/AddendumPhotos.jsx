import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AttachmentErrors } from '../../../../components/attachments/AttachmentErrors';
import { AttachmentTile } from '../../../../components/attachments/AttachmentTile';
import { SectionLabel } from '../../../../components/SectionLabel';
import { AddPhotoTile } from '../../../incidents/components/AddPhotoTile';
import { ADDENDUM_LIMITS } from '../../addendumRules';

const TILE_SIZE = 112;

/** `photos` is the result of `useAttachments`. */
export function AddendumPhotos({ photos, disabled }) {
  const { t } = useTranslation('incidents');
  const { attachments, pickFrom } = photos;
  const addTileProps = { size: TILE_SIZE, isBusy: photos.isPicking, disabled };

  return (
    <View>
      <SectionLabel
        label={t('form.photos')}
        note={t('form.photoCount', { photoCount: attachments.length, ...ADDENDUM_LIMITS })}
      />
      <View style={styles.tiles}>
        {attachments.map((attachment) => (
          <AttachmentTile
            key={attachment.id}
            attachment={attachment}
            size={TILE_SIZE}
            onRemove={disabled ? undefined : photos.removeAttachment}
            onRetry={photos.retryAttachment}
          />
        ))}
        {photos.canAdd && (
          <>
            <AddPhotoTile {...addTileProps} source="camera" onPress={() => pickFrom('camera')} />
            <AddPhotoTile {...addTileProps} source="gallery" onPress={() => pickFrom('gallery')} />
          </>
        )}
      </View>
      <AttachmentErrors attachments={attachments} />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
});

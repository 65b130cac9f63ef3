import { ScrollView, StyleSheet, View } from 'react-native';
import { AttachmentErrors } from '../../../components/attachments/AttachmentErrors';
import { AttachmentTile } from '../../../components/attachments/AttachmentTile';
import { SCREEN_PADDING } from '../../../styles/metrics';

const TILE_SIZE = 80;

/** `files` is the result of `useAttachments`. */
export function ComposerAttachments({ files, disabled }) {
  if (files.attachments.length === 0) return null;

  return (
    <View>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tiles}
      >
        {files.attachments.map((attachment) => (
          <AttachmentTile
            key={attachment.id}
            attachment={attachment}
            size={TILE_SIZE}
            onRemove={disabled ? undefined : files.removeAttachment}
            onRetry={files.retryAttachment}
          />
        ))}
      </ScrollView>
      <View style={styles.errors}>
        <AttachmentErrors attachments={files.attachments} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: 8, paddingHorizontal: SCREEN_PADDING },
  errors: { paddingHorizontal: SCREEN_PADDING },
});

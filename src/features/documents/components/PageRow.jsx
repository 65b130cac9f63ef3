import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { AttachmentErrors } from '../../../components/attachments/AttachmentErrors';
import { AttachmentTile } from '../../../components/attachments/AttachmentTile';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { RADII } from '../../../styles/metrics';
import { FIXED_COLORS } from '../../../styles/palette';

const TILE_SIZE = 76;

export function PageRow({ page, index, pages, disabled, onPreview }) {
  const { t } = useTranslation('documents');
  const { id, name, isImage } = page;
  const hasOverlay = page.progress !== null || Boolean(page.errorCode);

  const actions = [
    {
      icon: 'arrow-up',
      label: t('submit.moveUp', { name }),
      disabled: index === 0,
      onPress: () => pages.moveAttachment(id, -1),
    },
    {
      icon: 'arrow-down',
      label: t('submit.moveDown', { name }),
      disabled: index === pages.attachments.length - 1,
      onPress: () => pages.moveAttachment(id, 1),
    },
    {
      icon: isImage ? 'camera-retake-outline' : 'file-replace-outline',
      label: t(isImage ? 'submit.retake' : 'submit.replaceFile', { name }),
      onPress: () => pages.pickFrom(isImage ? 'camera' : 'files', { replaceId: id }),
    },
    {
      icon: 'trash-can-outline',
      label: t('uploads:remove', { name }),
      color: 'dangerText',
      onPress: () => pages.removeAttachment(id),
    },
  ];

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View>
          <AttachmentTile attachment={page} size={TILE_SIZE} onRetry={pages.retryAttachment} />
          {!hasOverlay && (
            <Touchable
              aria-label={t('submit.preview', { name })}
              onPress={onPreview}
              style={StyleSheet.absoluteFill}
            >
              <View style={styles.previewIcon}>
                <Icon name="magnify-plus-outline" size={16} color="white" />
              </View>
            </Touchable>
          )}
        </View>
        <View style={styles.body}>
          <AppText weight="semiBold" numberOfLines={2} style={styles.name}>
            {name}
          </AppText>
          <View style={styles.actions}>
            {actions.map((action) => (
              <IconButton
                key={action.icon}
                color="secondaryText"
                {...action}
                disabled={disabled || action.disabled}
              />
            ))}
          </View>
        </View>
      </View>
      <AttachmentErrors attachments={[page]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { padding: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  previewIcon: {
    alignSelf: 'flex-end',
    margin: 4,
    padding: 3,
    borderRadius: RADII.pill,
    backgroundColor: FIXED_COLORS.scrim,
  },
  body: { flex: 1 },
  name: { paddingLeft: 12, paddingTop: 6 },
  actions: { flexDirection: 'row', justifyContent: 'space-between' },
});

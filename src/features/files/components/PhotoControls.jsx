import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { useStyles } from '../../../contexts/ThemeContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { RADII, SCREEN_PADDING, TOUCH_TARGET_SIZE } from '../../../styles/metrics';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '../../../styles/typography';

// Clears the pager.
const RETRY_BUTTON_OFFSET = TOUCH_TARGET_SIZE + 2 * SCREEN_PADDING;

/** They lie over the gallery, whose gesture handler takes every touch on a photo. */
export function PhotoControls({ index, photoCount, canRetry, onIndexChange, onRetry, onClose }) {
  const { t } = useTranslation('files');
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const position = t('photoPosition', { photoNumber: index + 1, photoCount });
  useAnnouncement(position);

  return (
    <>
      <IconButton
        icon="close"
        label={t('common:close')}
        color="white"
        onPress={onClose}
        style={[styles.floating, styles.close, { top: insets.top + SCREEN_PADDING }]}
      />
      {canRetry && (
        <Button
          label={t('common:retry')}
          icon="refresh"
          variant="tonal"
          isSmall
          onPress={onRetry}
          style={[styles.retry, { bottom: insets.bottom + RETRY_BUTTON_OFFSET }]}
        />
      )}
      {photoCount > 1 && (
        <View style={[styles.floating, styles.pager, { bottom: insets.bottom + SCREEN_PADDING }]}>
          <IconButton
            icon="chevron-left"
            label={t('previousPhoto')}
            color="white"
            disabled={index === 0}
            onPress={() => onIndexChange(index - 1)}
          />
          <AppText
            variant="label"
            color="white"
            maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
            style={styles.position}
          >
            {position}
          </AppText>
          <IconButton
            icon="chevron-right"
            label={t('nextPhoto')}
            color="white"
            disabled={index === photoCount - 1}
            onPress={() => onIndexChange(index + 1)}
          />
        </View>
      )}
    </>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    floating: { position: 'absolute', borderRadius: RADII.pill, backgroundColor: colors.overlay },
    close: { left: SCREEN_PADDING },
    retry: { position: 'absolute', alignSelf: 'center' },
    pager: { flexDirection: 'row', alignItems: 'center', alignSelf: 'center', gap: 4 },
    position: { fontVariant: ['tabular-nums'] },
  });

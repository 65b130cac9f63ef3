import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { useStyles } from '../../../contexts/ThemeContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { RADII, SCREEN_PADDING } from '../../../styles/metrics';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '../../../styles/typography';

export function PhotoControls({ index, photoCount, onIndexChange, onClose }) {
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
    pager: { flexDirection: 'row', alignItems: 'center', alignSelf: 'center', gap: 4 },
    position: { fontVariant: ['tabular-nums'] },
  });

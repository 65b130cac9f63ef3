import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII, SCREEN_PADDING } from '../../styles/metrics';
import { FIXED_COLORS } from '../../styles/palette';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '../../styles/typography';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

const ZOOM_FACTOR = 1.5;

export function PdfControls({ position, bottomInset, onZoom }) {
  const { t } = useTranslation('files');
  const { pageNumber, pageCount } = position;

  return (
    <View style={[styles.controls, { bottom: SCREEN_PADDING + bottomInset }]}>
      <IconButton
        icon="minus"
        color="white"
        label={t('zoomOut')}
        onPress={() => onZoom(1 / ZOOM_FACTOR)}
      />
      <AppText variant="label" color="white" maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}>
        {t('pagePosition', { pageNumber, pageCount })}
      </AppText>
      <IconButton
        icon="plus"
        color="white"
        label={t('zoomIn')}
        onPress={() => onZoom(ZOOM_FACTOR)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 4,
    borderRadius: RADII.pill,
    backgroundColor: FIXED_COLORS.overlay,
  },
});

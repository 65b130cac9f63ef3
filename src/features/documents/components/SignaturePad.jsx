import { Canvas, Path } from '@shopify/react-native-skia';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/FieldError';
import { SectionLabel } from '../../../components/SectionLabel';
import { useStyles } from '../../../contexts/ThemeContext';
import { RADII, SCREEN_PADDING } from '../../../styles/metrics';
import { FIXED_COLORS, PALETTES } from '../../../styles/palette';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '../../../styles/typography';
import { useDrawingGesture } from '../hooks/useDrawingGesture';
import { STROKE_WIDTH } from '../signatureImage';

const PAD_HEIGHT = 180;

/** `drawing` is `{ svgPath, width, height }`, or null while the pad is blank. */
export function SignaturePad({ drawing, error, onChange }) {
  const { t } = useTranslation('documents');
  const styles = useStyles(createStyles);
  const size = { width: useWindowDimensions().width - 2 * SCREEN_PADDING, height: PAD_HEIGHT };
  const svgPath = useSharedValue(drawing?.svgPath ?? '');
  const gesture = useDrawingGesture({
    svgPath,
    onStrokeEnd: (finishedPath) => onChange({ ...size, svgPath: finishedPath }),
  });

  function handleClear() {
    svgPath.set('');
    onChange(null);
  }

  return (
    <View>
      <View style={styles.heading}>
        <SectionLabel label={t('sign.signature')} style={styles.label} />
        <Button label={t('sign.clear')} variant="text" isSmall onPress={handleClear} />
      </View>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('sign.pad')}
          accessibilityHint={t('sign.padHint')}
          style={[styles.paper, size, error && styles.invalid]}
        >
          <View style={styles.baseline}>
            <AppText
              variant="caption"
              maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
              style={styles.prompt}
            >
              {t('sign.prompt')}
            </AppText>
          </View>
          <Canvas style={StyleSheet.absoluteFill}>
            <Path
              path={svgPath}
              color={FIXED_COLORS.ink}
              style="stroke"
              strokeWidth={STROKE_WIDTH}
              strokeCap="round"
              strokeJoin="round"
            />
          </Canvas>
        </View>
      </GestureDetector>
      <FieldError message={error} />
    </View>
  );
}

// The pad keeps the light palette in dark mode, because it shows what the PDF will print.
const createStyles = ({ colors }) =>
  StyleSheet.create({
    heading: { flexDirection: 'row', alignItems: 'center', marginTop: -10, marginRight: -12 },
    label: { flex: 1, paddingTop: 10 },
    paper: {
      justifyContent: 'flex-end',
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: RADII.card,
      backgroundColor: colors.white,
    },
    invalid: { borderColor: colors.dangerText },
    baseline: {
      marginHorizontal: 24,
      marginBottom: 16,
      paddingTop: 6,
      borderTopWidth: 1,
      borderTopColor: PALETTES.light.controlBorder,
    },
    prompt: { color: PALETTES.light.tertiaryText },
  });

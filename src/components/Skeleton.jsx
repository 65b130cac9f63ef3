import { range } from 'es-toolkit/math';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '../contexts/ThemeContext';
import { CARD_GAP, CARD_PADDING, RADII, SCREEN_PADDING } from '../styles/metrics';
import { RowGroup } from './RowGroup';

const PULSE_DURATION_MS = 800;
const PULSE_MIN_OPACITY = 0.55;

/** Pulses its placeholder shapes. `isInline` omits the screen padding. */
export function Skeleton({ isInline, style, children }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.skeleton, !isInline && styles.screen, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ width = '100%', height = 14, radius = 8, style }) {
  const { colors } = useTheme();
  return (
    <View style={[{ width, height, borderRadius: radius, backgroundColor: colors.track }, style]} />
  );
}

export function SkeletonRows({ rowCount = 6, tileSize = 40 }) {
  return (
    <RowGroup>
      {range(rowCount).map((index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={tileSize} height={tileSize} radius={RADII.tile} />
          <View style={styles.lines}>
            <SkeletonBlock width="75%" />
            <SkeletonBlock width="42%" height={10} />
          </View>
          <SkeletonBlock width={62} />
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: CARD_GAP },
  screen: { flex: 1, padding: SCREEN_PADDING, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 12,
  },
  lines: { flex: 1, gap: 8 },
});

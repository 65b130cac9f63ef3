import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useStyles } from '../contexts/ThemeContext';
import { ANIMATION_DURATION_MS, RADII } from '../styles/metrics';
import { ListRow } from './ListRow';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;

/** The whole row is the switch, so that its label is part of the touch target. */
export function SwitchRow({ title, isOn, onChange }) {
  const styles = useStyles(createStyles);
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: ANIMATION_DURATION_MS }) },
    ],
  }));

  return (
    <ListRow
      role="switch"
      aria-label={title}
      aria-checked={isOn}
      title={title}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.checkedTrack]}>
          <Animated.View style={[styles.thumb, isOn && styles.checkedThumb, thumbPosition]} />
        </View>
      }
    />
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    track: {
      padding: 2,
      borderWidth: 1,
      borderColor: colors.controlBorder,
      borderRadius: RADII.pill,
      backgroundColor: colors.controlBorder,
    },
    checkedTrack: { borderColor: colors.brandBorder, backgroundColor: colors.brand },
    thumb: {
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      marginRight: THUMB_TRAVEL,
      borderRadius: RADII.pill,
      backgroundColor: colors.white,
    },
    checkedThumb: { backgroundColor: colors.onBrand },
  });

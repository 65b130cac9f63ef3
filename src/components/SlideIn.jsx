import { useEffect } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from '../styles/metrics';

const START_OFFSET = 160;

/** Slides up when it mounts. Reanimated skips the motion when the user has reduced it. */
export function SlideIn({ style, ...viewProps }) {
  const offset = useSharedValue(START_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(
      withTiming(0, { duration: ANIMATION_DURATION_MS, easing: Easing.out(Easing.cubic) }),
    );
  }, [offset]);

  return <Animated.View style={[style, slideStyle]} {...viewProps} />;
}

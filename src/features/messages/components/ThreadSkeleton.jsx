import { StyleSheet } from 'react-native';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { BUBBLE_RADIUS } from './MessageBubble';

/** The outline of a few bubbles, below `children`. */
export function ThreadSkeleton({ isInline, children }) {
  return (
    <Skeleton isInline={isInline}>
      {children}
      <SkeletonBlock width="72%" height={74} radius={BUBBLE_RADIUS} />
      <SkeletonBlock width="50%" height={54} radius={BUBBLE_RADIUS} style={styles.own} />
      <SkeletonBlock width="60%" height={54} radius={BUBBLE_RADIUS} />
      <SkeletonBlock width="68%" height={74} radius={BUBBLE_RADIUS} style={styles.own} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  own: { alignSelf: 'flex-end' },
});

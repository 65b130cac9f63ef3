import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonBlock, SkeletonRows } from '../../../components/Skeleton';

export function PaymentSkeleton() {
  return (
    <Skeleton>
      <View style={styles.hero}>
        <SkeletonBlock width={110} />
        <SkeletonBlock width={190} height={42} />
        <SkeletonBlock width={140} />
      </View>
      <SkeletonRows rowCount={3} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: 12, paddingVertical: 32 },
});

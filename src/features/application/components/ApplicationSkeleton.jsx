import { StyleSheet, View } from 'react-native';
import { BrandBackdrop } from '../../../components/BrandBackdrop';
import { Card } from '../../../components/Card';
import { ScrollContent } from '../../../components/ScrollContent';
import { Skeleton, SkeletonBlock, SkeletonRows } from '../../../components/Skeleton';
import { RADII } from '../../../styles/metrics';

const STEP_WIDTHS = ['35%', '55%', '42%', '30%'];

export function ApplicationSkeleton() {
  return (
    <ScrollContent scrollEnabled={false}>
      <BrandBackdrop />
      <Card style={styles.card}>
        <SkeletonBlock width={100} height={10} />
        <SkeletonBlock width="80%" height={20} />
        {STEP_WIDTHS.map((width) => (
          <View key={width} style={styles.step}>
            <SkeletonBlock width={24} height={24} radius={RADII.pill} />
            <SkeletonBlock width={width} />
          </View>
        ))}
      </Card>
      <Skeleton isInline>
        <SkeletonBlock width={110} height={18} />
        <SkeletonRows rowCount={4} />
      </Skeleton>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  card: { gap: 18 },
  step: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});

import { StyleSheet } from 'react-native';
import { BrandBackdrop } from '../../../components/BrandBackdrop';
import { Card } from '../../../components/Card';
import { ScrollContent } from '../../../components/ScrollContent';
import { Skeleton, SkeletonBlock, SkeletonRows } from '../../../components/Skeleton';
import { BUTTON_HEIGHT, RADII } from '../../../styles/metrics';

export function HomeSkeleton() {
  return (
    <ScrollContent scrollEnabled={false}>
      <BrandBackdrop />
      <Card style={styles.card}>
        <SkeletonBlock width={96} />
        <SkeletonBlock width={180} height={38} />
        <SkeletonBlock width="75%" />
        <SkeletonBlock height={BUTTON_HEIGHT} radius={RADII.button} />
      </Card>
      <Skeleton isInline>
        <SkeletonBlock width={130} height={18} />
        <SkeletonRows rowCount={2} />
        <SkeletonBlock width={110} height={18} />
        <SkeletonRows rowCount={1} />
      </Skeleton>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
});

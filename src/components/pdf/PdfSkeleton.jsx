import { StyleSheet } from 'react-native';
import { Card } from '../Card';
import { Skeleton, SkeletonBlock } from '../Skeleton';

const A4_ASPECT_RATIO = 210 / 297;
const LINE_WIDTHS = ['100%', '92%', '97%', '60%', '98%', '86%', '44%'];

export function PdfSkeleton() {
  return (
    <Skeleton>
      <Card style={styles.page}>
        <SkeletonBlock width="55%" height={22} style={styles.title} />
        {LINE_WIDTHS.map((width) => (
          <SkeletonBlock key={width} width={width} height={8} />
        ))}
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  page: { aspectRatio: A4_ASPECT_RATIO, gap: 14, padding: 28, borderRadius: 4 },
  title: { marginBottom: 12 },
});

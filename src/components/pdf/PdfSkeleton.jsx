import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { Card } from '../Card';
import { Skeleton, SkeletonBlock } from '../Skeleton';

const A4_ASPECT_RATIO = 210 / 297;
const LINE_WIDTHS = ['100%', '92%', '97%', '60%', '98%', '86%', '44%'];

export function PdfSkeleton() {
  const { colors } = useTheme();
  return (
    <View style={{ flex: 1, backgroundColor: colors.track }}>
      <Skeleton style={styles.skeleton}>
        <Card style={styles.page}>
          <SkeletonBlock width="55%" height={22} style={styles.title} />
          {LINE_WIDTHS.map((width) => (
            <SkeletonBlock key={width} width={width} height={8} />
          ))}
        </Card>
      </Skeleton>
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { padding: 10 },
  page: { aspectRatio: A4_ASPECT_RATIO, gap: 14, padding: 28, borderRadius: 4 },
  title: { marginBottom: 12 },
});

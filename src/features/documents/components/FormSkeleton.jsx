import { Skeleton, SkeletonBlock, SkeletonRows } from '../../../components/Skeleton';
import { BUTTON_HEIGHT, RADII } from '../../../styles/metrics';

/** A document's summary row above the cards of its form. */
export function FormSkeleton() {
  return (
    <Skeleton>
      <SkeletonRows rowCount={1} />
      <SkeletonBlock height={190} radius={RADII.card} />
      <SkeletonBlock height={BUTTON_HEIGHT} radius={RADII.card} />
      <SkeletonBlock height={160} radius={RADII.card} />
    </Skeleton>
  );
}

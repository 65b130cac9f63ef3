import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CARD_GAP } from '../styles/metrics';
import { Button } from './Button';
import { Skeleton, SkeletonRows } from './Skeleton';

/** Ends a paged list. The button serves when scrolling could not load the next page. */
export function NextPageFooter({ query }) {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;

  if (query.isFetchingNextPage) {
    return (
      <Skeleton isInline style={styles.footer}>
        <SkeletonRows rowCount={2} />
      </Skeleton>
    );
  }
  return (
    <Button
      label={t('showMore')}
      variant="text"
      onPress={() => query.fetchNextPage()}
      style={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: CARD_GAP },
});

import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { identity } from 'es-toolkit/function';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useContentStyle } from '../hooks/useContentStyle';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { getVisibleData } from '../services/queryCache';
import { CARD_GAP, SCREEN_PADDING } from '../styles/metrics';
import { AsOfTag } from './AsOfTag';
import { ErrorMessage } from './ErrorMessage';
import { NextPageFooter } from './NextPageFooter';
import { RowGroupCell } from './RowGroup';
import { SectionLabel } from './SectionLabel';
import { Skeleton, SkeletonRows } from './Skeleton';
import { StateMessage } from './StateMessage';

function loadNextPage(query) {
  if (query.hasNextPage && !query.isFetching && !query.isError) query.fetchNextPage();
}

function ListPlaceholder({ query, emptyState, isBelowHeader }) {
  const hasLargeText = useHasLargeText();
  const isCentered = !isBelowHeader && !hasLargeText;

  if (query.isPending) {
    return (
      <Skeleton isInline>
        <SkeletonRows />
      </Skeleton>
    );
  }
  return (
    <View style={[styles.placeholder, isCentered && styles.centeredPlaceholder]}>
      {getVisibleData(query) ? (
        <StateMessage {...emptyState} />
      ) : (
        <ErrorMessage error={query.error} onRetry={query.refetch} />
      )}
    </View>
  );
}

/**
 * The virtualized list of a `usePagedQuery` result, in each of its states. Consecutive items with
 * the same `getGroupLabel(item)` share a card. `emptyState` holds StateMessage props.
 */
export function GroupedList({
  query,
  sortItems = identity,
  getGroupLabel,
  renderRow,
  header,
  emptyState,
  refreshControl,
}) {
  const contentStyle = useContentStyle();
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const items = sortItems(getVisibleData(query)?.items ?? []);

  function getLabelAt(index) {
    return items[index] && getGroupLabel(items[index]);
  }

  function renderItem({ item, index }) {
    const label = getGroupLabel(item);
    const isFirst = label !== getLabelAt(index - 1);
    return (
      <View style={isFirst && index > 0 && styles.groupGap}>
        {isFirst && <SectionLabel label={label} />}
        <RowGroupCell isFirst={isFirst} isLast={label !== getLabelAt(index + 1)}>
          {renderRow(item)}
        </RowGroupCell>
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={renderItem}
      ListHeaderComponent={
        <>
          <AsOfTag query={query} style={styles.asOfTag} />
          {header}
        </>
      }
      ListEmptyComponent={
        <ListPlaceholder query={query} emptyState={emptyState} isBelowHeader={Boolean(header)} />
      }
      ListFooterComponent={<NextPageFooter query={query} />}
      onEndReached={() => loadNextPage(query)}
      refreshControl={refreshControl}
      // By default, a row added at the top would stay hidden above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { paddingHorizontal: SCREEN_PADDING, paddingTop: 28 },
  centeredPlaceholder: { paddingTop: '40%' },
  groupGap: { paddingTop: CARD_GAP },
  asOfTag: { marginBottom: CARD_GAP },
});

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { useAccount } from '../../../contexts/AccountContext';
import { useStyles } from '../../../contexts/ThemeContext';
import { RADII, SCREEN_PADDING } from '../../../styles/metrics';
import { useMessageHistory } from '../hooks/messageQueries';
import { useReadReceipt } from '../hooks/useReadReceipt';
import { findReadUntil, insertEvents } from '../messageHistory';
import { EmptyConversation } from './EmptyConversation';
import { OlderMessagesLoader } from './OlderMessagesLoader';
import { ThreadFooter } from './ThreadFooter';
import { TimelineRow } from './TimelineRow';

const INITIAL_ROW_COUNT = 15;
const MOUNTED_VIEWPORT_COUNT = 7;
const SCROLLED_BACK_OFFSET = 120;
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: SCROLLED_BACK_OFFSET };

/** The user's message keeps its row when the stored copy replaces the pending one. */
function getEntryKey(entry, userId) {
  return (entry.senderId === userId && entry.clientId) || entry.id;
}

/**
 * An inverted list stays on the newest message when the keyboard resizes it, and takes older pages
 * without moving. FlashList 2.0 cannot invert, so this is a FlatList.
 */
export function MessageList({ ref, thread, query, outbox, events, header, footer, onShowNewest }) {
  const { t } = useTranslation('messages');
  const styles = useStyles(createStyles);
  const { id: userId } = useAccount();
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const [isAnchored, setIsAnchored] = useState(false);
  const { history, loadOlderPage, olderPageError } = useMessageHistory(thread, query.data);
  useReadReceipt({ thread, messages: query.data.items, eventCount: events.length });

  const entries = outbox.pendingMessages.concat(insertEvents(history, events));
  const readUntil = findReadUntil(history);
  if (entries.length === 0) return <EmptyConversation query={query} />;

  function handleScroll({ nativeEvent }) {
    const isPastOffset = nativeEvent.contentOffset.y > SCROLLED_BACK_OFFSET;
    setIsScrolledBack(isPastOffset);
    // The anchor stays on, because iOS jumps to its stale position when it is turned on again.
    if (isPastOffset) setIsAnchored(true);
  }

  function renderItem({ item, index }) {
    return (
      <TimelineRow
        entry={item}
        previousEntry={entries[index + 1]}
        isRead={readUntil !== null && item.createdAt <= readUntil}
        onRetry={outbox.retryMessage}
        onDiscard={outbox.discardMessage}
      />
    );
  }

  const olderMessagesLoader = (
    <OlderMessagesLoader error={olderPageError} onRetry={loadOlderPage} />
  );
  const hasMessages = entries.some((entry) => !entry.isEvent);

  return (
    <View style={styles.container}>
      <FlatList
        ref={ref}
        testID="message-list"
        inverted
        data={entries}
        keyExtractor={(entry) => getEntryKey(entry, userId)}
        renderItem={renderItem}
        ListHeaderComponent={
          <ThreadFooter query={query} hasMessages={hasMessages}>
            {footer}
          </ThreadFooter>
        }
        ListFooterComponent={history.nextCursor ? olderMessagesLoader : header}
        onEndReached={olderPageError ? undefined : loadOlderPage}
        onScroll={handleScroll}
        // An arrival must not move the older messages that the user is reading.
        maintainVisibleContentPosition={isAnchored ? SCROLL_ANCHOR : undefined}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={MOUNTED_VIEWPORT_COUNT}
        // On Android, text cannot be selected in a list that clips its rows.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        contentContainerStyle={styles.content}
      />
      {isScrolledBack && (
        <IconButton
          icon="chevron-down"
          label={t('showNewest')}
          color="brandText"
          onPress={onShowNewest}
          style={styles.newestButton}
        />
      )}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    container: { flex: 1 },
    // The list is inverted, so flex-end starts a short thread at the top.
    content: { flexGrow: 1, justifyContent: 'flex-end', padding: SCREEN_PADDING },
    newestButton: {
      position: 'absolute',
      right: 12,
      bottom: 12,
      borderWidth: 1,
      borderColor: colors.controlBorder,
      borderRadius: RADII.pill,
      backgroundColor: colors.surface,
    },
  });

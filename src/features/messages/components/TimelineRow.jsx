import { isSameDay } from 'date-fns/isSameDay';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { StatusChip } from '../../../components/StatusChip';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/text';
import { FailedMessageActions } from './FailedMessageActions';
import { MessageBubble } from './MessageBubble';

/** A message or an event, under its date when `previousEntry` is from another day. */
export const TimelineRow = memo(function TimelineRow({
  entry,
  previousEntry,
  isRead,
  onRetry,
  onDiscard,
}) {
  const { formatRelativeDate, formatTime } = useFormatters();
  const isFirstOfDay = !previousEntry || !isSameDay(previousEntry.createdAt, entry.createdAt);
  const isContinuation =
    !isFirstOfDay && !entry.isEvent && previousEntry.senderId === entry.senderId;

  return (
    <View style={isContinuation ? styles.continuation : styles.row}>
      {isFirstOfDay && (
        <AppText
          role="heading"
          variant="caption"
          color="tertiaryText"
          align="center"
          style={styles.day}
        >
          {formatRelativeDate(entry.createdAt)}
        </AppText>
      )}
      {entry.isEvent ? (
        <StatusChip
          label={joinDetails(entry.label, formatTime(entry.createdAt))}
          style={styles.event}
        />
      ) : (
        <MessageBubble message={entry} isRead={isRead} isContinuation={isContinuation} />
      )}
      {entry.pendingStatus === 'failed' && (
        <FailedMessageActions onRetry={() => onRetry(entry)} onDiscard={() => onDiscard(entry)} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingTop: 14 },
  continuation: { paddingTop: 4 },
  day: { paddingBottom: 14 },
  event: { alignSelf: 'center' },
});

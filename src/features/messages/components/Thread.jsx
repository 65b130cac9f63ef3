import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Notice } from '../../../components/Notice';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { getVisibleData } from '../../../services/queryCache';
import { useNewestMessagesQuery } from '../hooks/messageQueries';
import { useOutbox } from '../hooks/useOutbox';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { ThreadPlaceholder } from './ThreadPlaceholder';

/**
 * A conversation with its composer. It must be a direct child of Screen, because the keyboard's
 * overlap is computed from its position in its parent.
 * @param {object} props
 * @param {'direct' | 'incident'} props.threadType
 * @param {import('react').ReactElement} props.header Shown above the first message.
 * @param {import('react').ReactElement} [props.footer] Shown under the newest message.
 * @param {{ id, label, createdAt }[]} [props.events] Shown between the messages. Oldest first.
 * @param {string} [props.notice] Shown above the composer, or instead of it without `canReply`.
 * @param {number} props.bottomInset Space under the composer, which the keyboard may cover.
 */
export function Thread({
  threadType,
  threadId,
  header,
  footer,
  events = [],
  notice,
  canReply = true,
  bottomInset,
}) {
  const thread = useMemo(() => ({ type: threadType, id: threadId }), [threadType, threadId]);
  const messagesQuery = useNewestMessagesQuery(thread);
  const isLoaded = Boolean(getVisibleData(messagesQuery));
  const outbox = useOutbox(thread, messagesQuery.data);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  function scrollToNewest() {
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.fill}
    >
      {isLoaded ? (
        <MessageList
          ref={listRef}
          thread={thread}
          query={messagesQuery}
          outbox={outbox}
          events={events}
          header={header}
          footer={footer}
          onShowNewest={scrollToNewest}
        />
      ) : (
        <ThreadPlaceholder query={messagesQuery} header={header} footer={footer} />
      )}
      {canReply ? (
        <Composer
          thread={thread}
          notice={notice}
          bottomInset={bottomInset}
          isThreadLoaded={isLoaded}
          onSendText={outbox.sendText}
          onSent={scrollToNewest}
        />
      ) : (
        <ScreenFooter>
          <Notice message={notice} icon="lock-outline" tone="neutral" />
        </ScreenFooter>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

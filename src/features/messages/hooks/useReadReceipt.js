import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount } from '../../../contexts/AccountContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useIsInForeground } from '../../../hooks/useIsInForeground';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { refetchAfterEvent } from '../../../services/queryCache';

/**
 * Marks `messages` and the thread's notifications as read while the user can see them. It repeats
 * when `eventCount` changes, because a status change notifies without adding a message.
 */
export function useReadReceipt({ thread, messages, eventCount }) {
  const { messagesApi, queryClient } = useServices();
  const { id: userId } = useAccount();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const isOffline = useIsOffline();
  const canMarkRead = isFocused && isInForeground && !isOffline;
  const lastMessageId = messages.find((message) => message.senderId !== userId)?.id;

  const { mutate: markThreadRead } = useMutation({
    mutationFn: messagesApi.markThreadRead,
    onSuccess() {
      refetchAfterEvent(queryClient, 'message.read');
      refetchAfterEvent(queryClient, 'notification.updated');
    },
  });

  useEffect(() => {
    if (canMarkRead) markThreadRead({ thread, lastMessageId });
  }, [canMarkRead, markThreadRead, thread, lastMessageId, eventCount]);
}

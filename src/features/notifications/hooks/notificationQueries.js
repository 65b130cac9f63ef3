import { useMutation } from '@tanstack/react-query';
import { queryKeys } from '../../../config/queryKeys';
import { useServices } from '../../../contexts/ServicesContext';
import { useErrorMessages } from '../../../hooks/useErrorMessages';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { refetchAfterEvent } from '../../../services/queryCache';

export function useNotificationsQuery() {
  const { notificationsApi } = useServices();
  return usePagedQuery({
    queryKey: queryKeys.notifications(),
    fetchPage: notificationsApi.listNotifications,
  });
}

/** A failure shows no message: the target still opens, and the notification stays unread. */
export function useMarkAsReadMutation() {
  const { notificationsApi, queryClient } = useServices();
  return useMutation({
    mutationFn: notificationsApi.markAsRead,
    onSuccess: () => refetchAfterEvent(queryClient, 'notification.updated'),
  });
}

export function useMarkAllAsReadMutation() {
  const { notificationsApi, queryClient } = useServices();
  const { showErrorToast } = useErrorMessages();
  return useMutation({
    mutationFn: notificationsApi.markAllAsRead,
    onSuccess: () => refetchAfterEvent(queryClient, 'notification.updated'),
    onError: showErrorToast,
  });
}

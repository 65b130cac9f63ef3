import { partition } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { GroupedList } from '../../../components/GroupedList';
import { Screen } from '../../../components/Screen';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { NotificationRow } from '../components/NotificationRow';
import { useMarkAllAsReadMutation, useNotificationsQuery } from '../hooks/notificationQueries';

function isUnread(notification) {
  return notification.readAt === null;
}

export function NotificationsScreen() {
  const { t } = useTranslation('notifications');
  const notificationsQuery = useNotificationsQuery();
  const markAllMutation = useMarkAllAsReadMutation();
  const refreshControl = useRefreshControl(notificationsQuery);

  const markAllAction = {
    icon: 'check-all',
    label: t('markAllAsRead'),
    isBusy: markAllMutation.isPending,
    onPress: () => markAllMutation.mutate(),
  };

  return (
    <Screen
      title={t('common:notifications')}
      exit="back"
      actions={notificationsQuery.data?.unreadCount ? [markAllAction] : []}
    >
      <GroupedList
        query={notificationsQuery}
        sortItems={(notifications) => partition(notifications, isUnread).flat()}
        getGroupLabel={(notification) =>
          t(isUnread(notification) ? 'groups.new' : 'groups.earlier')
        }
        renderRow={(notification) => <NotificationRow notification={notification} />}
        emptyState={{
          icon: 'bell-check-outline',
          title: t('empty.title'),
          message: t('empty.message'),
        }}
        refreshControl={refreshControl}
      />
    </Screen>
  );
}

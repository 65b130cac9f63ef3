import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { useAccount } from '../../../contexts/AccountContext';
import { useStyles } from '../../../contexts/ThemeContext';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/text';
import { useIncidentLabels } from '../../incidents/hooks/useIncidentLabels';
import { useOpenNotification } from './NotificationProvider';

const KIND_TILES = {
  due_soon: { icon: 'calendar-clock-outline', tone: 'warning' },
  reply: { icon: 'message-text-outline', tone: 'brand' },
  document: { icon: 'file-document-edit-outline', tone: 'info' },
  status: { icon: 'progress-check', tone: 'success' },
  announcement: { icon: 'bullhorn-outline', tone: 'brand' },
};

function useNotificationText({ kind, targetType, details }) {
  const { t } = useTranslation('notifications');
  const { formatDayAndMonth, formatMoney } = useFormatters();
  const { getCategoryLabel } = useIncidentLabels();
  const { landlord } = useAccount();

  if (kind === 'due_soon') {
    return {
      title: t('dueSoon.title', { date: formatDayAndMonth(details.dueDate) }),
      subject: t('dueSoon.subject', { amount: formatMoney(details.amountCents) }),
    };
  }
  if (kind === 'announcement') return { title: details.title, subject: details.residenceName };

  const titleKeys = {
    reply: `reply.${targetType}`,
    document: `document.${details.event}`,
    status: `status.${targetType}.${details.status}`,
  };
  const title = t(titleKeys[kind]);
  if (targetType === 'incident' && details.category !== 'other') {
    return { title, subject: getCategoryLabel(details.category) };
  }
  return { title, subject: details.title ?? landlord.name };
}

/** @param {{ notification: import('../../../services/apiTypes').Notification }} props */
export function NotificationRow({ notification }) {
  const { t } = useTranslation('notifications');
  const styles = useStyles(createStyles);
  const { formatTimeOrDate } = useFormatters();
  const openNotification = useOpenNotification();
  const { title, subject } = useNotificationText(notification);
  const subtitle = joinDetails(subject, formatTimeOrDate(notification.createdAt));
  const { icon, tone } = KIND_TILES[notification.kind];
  const isUnread = notification.readAt === null;

  return (
    <ListRow
      aria-label={joinDetails(title, subtitle, isUnread && t('unread'))}
      leading={<IconTile icon={icon} tone={isUnread ? tone : 'neutral'} />}
      title={title}
      subtitle={subtitle}
      trailing={isUnread && <View style={styles.unreadDot} />}
      hasChevron={!isUnread}
      onPress={() => openNotification({ ...notification, notificationId: notification.id })}
    />
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    unreadDot: {
      width: 10,
      height: 10,
      marginHorizontal: 6,
      borderRadius: 5,
      backgroundColor: colors.brandText,
    },
  });

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUnreadCounts } from '../../../hooks/useUnreadCounts';

/** The header action that shows the unread count and opens Notifications. */
export function useNotificationsAction() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCounts = useUnreadCounts();
  return {
    icon: 'bell-outline',
    label: t('notifications'),
    unreadCount: unreadCounts.notifications,
    onPress: () => navigation.navigate('Notifications'),
  };
}

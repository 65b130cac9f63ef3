import { ApplicationScreen } from '../features/application/screens/ApplicationScreen';
import { MessagesScreen } from '../features/messages/screens/MessagesScreen';
import { SettingsScreen } from '../features/settings/screens/SettingsScreen';
import { useUnreadCounts } from '../hooks/useUnreadCounts';
import { Tabs } from './Tabs';

export function ApplicantTabs() {
  const unreadCounts = useUnreadCounts();
  const tabs = [
    { name: 'Application', component: ApplicationScreen, icon: 'clipboard-text' },
    {
      name: 'Messages',
      component: MessagesScreen,
      icon: 'message-text',
      unreadCount: unreadCounts.directMessages,
    },
    { name: 'Settings', component: SettingsScreen, icon: 'cog' },
  ];
  return <Tabs tabs={tabs} initialRouteName="Application" />;
}

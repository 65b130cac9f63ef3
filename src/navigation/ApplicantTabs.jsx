import { ApplicationScreen } from '../features/application/screens/ApplicationScreen';
import { MessagesScreen } from '../features/messages/screens/MessagesScreen';
import { SettingsScreen } from '../features/settings/screens/SettingsScreen';
import { Tabs } from './Tabs';

export function ApplicantTabs() {
  const tabs = [
    { name: 'Application', component: ApplicationScreen, icon: 'clipboard-text' },
    { name: 'Messages', component: MessagesScreen, icon: 'message-text' },
    { name: 'Settings', component: SettingsScreen, icon: 'cog' },
  ];
  return <Tabs tabs={tabs} initialRouteName="Application" />;
}

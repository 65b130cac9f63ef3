import { DocumentsScreen } from '../features/documents/screens/DocumentsScreen';
import { HomeScreen } from '../features/home/screens/HomeScreen';
import { IncidentsScreen } from '../features/incidents/screens/IncidentsScreen';
import { MessagesScreen } from '../features/messages/screens/MessagesScreen';
import { PaymentsScreen } from '../features/payments/screens/PaymentsScreen';
import { useUnreadCounts } from '../hooks/useUnreadCounts';
import { Tabs } from './Tabs';

export function TenantTabs() {
  const unreadCounts = useUnreadCounts();
  const tabs = [
    { name: 'Payments', component: PaymentsScreen, icon: 'wallet' },
    {
      name: 'Incidents',
      component: IncidentsScreen,
      icon: 'wrench',
      unreadCount: unreadCounts.incidentMessages,
    },
    { name: 'Home', component: HomeScreen, icon: 'home-variant', isRaised: true },
    { name: 'Documents', component: DocumentsScreen, icon: 'file-document' },
    {
      name: 'Messages',
      component: MessagesScreen,
      icon: 'message-text',
      unreadCount: unreadCounts.directMessages,
    },
  ];
  return <Tabs tabs={tabs} initialRouteName="Home" />;
}

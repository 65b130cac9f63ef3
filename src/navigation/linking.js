/** The paths of `palier://` links. */
export const LINKING_CONFIG = {
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {
      screens: {
        Home: 'home',
        Payments: 'payments',
        Incidents: 'incidents',
        Documents: 'documents',
        Messages: 'messages',
        Application: 'application',
      },
    },
    Pay: 'pay',
    Residence: 'residence',
    Notifications: 'notifications',
  },
};

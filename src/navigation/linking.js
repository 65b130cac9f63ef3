import { clearInitialURL, getLinkingURL } from 'expo-linking';

/**
 * Returns the link that launched the app, once, so that recovery from a crash does not follow it
 * again. React Navigation's default drops the link when reading it takes over 150 ms.
 */
export function consumeInitialUrl() {
  const url = getLinkingURL();
  clearInitialURL();
  return url;
}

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

import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { useCallback, useRef } from 'react';
import { Linking } from 'react-native';
import { useStore } from 'zustand';
import { useAccount } from '../contexts/AccountContext';
import { useServices } from '../contexts/ServicesContext';

/**
 * Returns the link that launched the app, once, so that recovery from a crash does not follow it
 * again. React Navigation's default drops the link when reading it takes over 150 ms.
 */
function consumeInitialUrl() {
  const url = getLinkingURL();
  clearInitialURL();
  return url;
}

/** The paths of `palier://` links. */
const LINKING_CONFIG = {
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

/** Returns NavigationContainer's `linking`. It holds a link until an account's screens exist. */
export function useLinkingOptions() {
  const { linkPrefixes, sessionStore } = useServices();
  const isChoicePending = useStore(sessionStore, (state) => state.isChoicePending);
  const isAccountOpen = useAccount() !== null && !isChoicePending;
  const pendingUrlRef = useRef(null);

  function getInitialURL() {
    if (isAccountOpen) return consumeInitialUrl();
    pendingUrlRef.current = consumeInitialUrl();
    return null;
  }

  // React Navigation subscribes again each time that this function changes.
  const subscribe = useCallback(
    (openUrl) => {
      function handleUrl({ url }) {
        pendingUrlRef.current = isAccountOpen ? null : url;
        if (isAccountOpen) openUrl(url);
      }

      if (pendingUrlRef.current) handleUrl({ url: pendingUrlRef.current });
      const subscription = Linking.addEventListener('url', handleUrl);
      return () => subscription.remove();
    },
    [isAccountOpen],
  );

  return {
    enabled: linkPrefixes.length > 0,
    prefixes: linkPrefixes,
    config: LINKING_CONFIG,
    getInitialURL,
    subscribe,
  };
}

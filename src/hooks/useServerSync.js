import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../contexts/ServicesContext';
import { startConnectivityMonitor } from '../services/connectivityMonitor';
import { refetchAfterEvent, refetchAllResources } from '../services/queryCache';
import { openRealtimeConnection } from '../services/realtimeClient';
import { useIsOffline } from './useIsOffline';

function startRealtimeSync({ apiUrl, authApi, queryClient }, onPush) {
  const connectionOptions = {
    apiUrl,
    authApi,
    onOpen: () => refetchAllResources(queryClient),
    onFrame({ type, data }) {
      if (type === 'push') onPush(data);
      else refetchAfterEvent(queryClient, type);
    },
  };
  let closeConnection = openRealtimeConnection(connectionOptions);

  // The system can drop a suspended app's socket without a close event.
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState !== 'active') return;
    closeConnection();
    closeConnection = openRealtimeConnection(connectionOptions);
    queryClient.refetchQueries({ type: 'active', stale: true });
  });

  return () => {
    subscription.remove();
    closeConnection();
  };
}

/** Keeps cached data current: on realtime events, on reconnection and on return to the app. */
export function useServerSync({ onPush }) {
  const services = useServices();
  const token = useStore(services.sessionStore, (state) => state.token);
  const isOffline = useIsOffline();

  useEffect(() => {
    return startConnectivityMonitor({
      ...services,
      onOnline: () => refetchAllResources(services.queryClient),
    });
  }, [services]);

  useEffect(() => {
    if (token && !isOffline) return startRealtimeSync(services, onPush);
  }, [services, token, isOffline, onPush]);
}

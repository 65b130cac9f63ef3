const PROBE_INTERVAL_MS = 3000;

/**
 * Marks the app offline when the phone loses its network, then probes the server until it answers.
 * The HTTP client records each probe's outcome in the store. Returns the function that stops it.
 */
export function startConnectivityMonitor({
  networkMonitor,
  httpClient,
  connectivityStore,
  onOnline,
}) {
  let isProbing = false;

  async function probeIfOffline() {
    if (isProbing || !connectivityStore.getState().isOffline) return;
    isProbing = true;
    await Promise.allSettled([httpClient.get('/health')]);
    isProbing = false;
  }

  const probeTimer = setInterval(probeIfOffline, PROBE_INTERVAL_MS);
  const unsubscribeFromNetwork = networkMonitor.subscribe((isConnected) => {
    if (isConnected) probeIfOffline();
    else connectivityStore.setState({ isOffline: true });
  });
  const unsubscribeFromStore = connectivityStore.subscribe((state, previousState) => {
    if (previousState.isOffline && !state.isOffline) onOnline();
  });

  return () => {
    clearInterval(probeTimer);
    unsubscribeFromNetwork();
    unsubscribeFromStore();
  };
}

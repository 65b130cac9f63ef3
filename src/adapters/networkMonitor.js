import { addEventListener, configure } from '@react-native-community/netinfo';

export function createNetworkMonitor({ apiUrl }) {
  // On iOS, NetInfo polls a Google address unless it is given another one.
  configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.ok,
  });

  return {
    // `isConnected` is null while the state is unknown.
    subscribe: (listener) => addEventListener((state) => listener(state.isConnected !== false)),
  };
}

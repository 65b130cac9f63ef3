import { addEventListener, configure } from '@react-native-community/netinfo';
import { createNetworkMonitor } from '../networkMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const API_URL = 'https://api.palier.example';

it("checks reachability against Palier's own server", () => {
  createNetworkMonitor({ apiUrl: API_URL });

  expect(configure.mock.lastCall[0].reachabilityUrl).toBe('https://api.palier.example/health');
});

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as %s', (isConnected, expectedValue) => {
  const listener = jest.fn();
  createNetworkMonitor({ apiUrl: API_URL }).subscribe(listener);

  addEventListener.mock.lastCall[0]({ isConnected });

  expect(listener).toHaveBeenCalledWith(expectedValue);
});

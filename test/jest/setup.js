import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';
import { network } from '../app/network';

configure({ asyncUtilTimeout: 20_000 });

Object.assign(globalThis, globalThis.nodeNetworkApis, network.globals);

// The cache's write throttle and garbage collection outlast the 500 ms in which a worker must exit.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout,
  clearInterval,
});

beforeEach(() => {
  // Responses of the real server arrive at any time, so they cannot be wrapped in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  useLocales.mockReturnValue([{ languageCode: 'en' }]);
});

afterEach(() => network.reset());

import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';
import { Platform } from 'react-native';
import { createFakePushGateway } from './fakePushGateway';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;

async function loadAdapters() {
  if (Platform.OS === 'web') {
    const { loadBrowserAdapters } = require('./browser/browserAdapters');
    return loadBrowserAdapters({ apiUrl });
  }
  const { createDeviceAdapters } = require('../src/adapters/deviceAdapters');
  return createDeviceAdapters({ apiUrl });
}

// In the browser, Skia reads the CanvasKit global when it is imported, so the app loads last.
const DevApp = lazy(async () => {
  const platformAdapters = await loadAdapters();
  const pushGateway = createFakePushGateway(platformAdapters.storage);
  pushGateway.onReceive(({ title, body }) => console.info(`Push: ${title} (${body})`));

  const adapters = { ...platformAdapters, pushGateway };
  const { App } = require('../src/App');
  return { default: () => <App adapters={adapters} /> };
});

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));

import { registerRootComponent } from 'expo';
import { createDeviceAdapters } from './src/adapters/deviceAdapters';
import { App } from './src/App';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');

const adapters = createDeviceAdapters({ apiUrl });

registerRootComponent(() => <App adapters={adapters} />);

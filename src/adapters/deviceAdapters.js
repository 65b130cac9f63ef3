import AsyncStorage from '@react-native-async-storage/async-storage';
import { trimEnd } from 'es-toolkit/string';
import { createURL } from 'expo-linking';
import { CheckoutWebView } from './CheckoutWebView';
import { copyText } from './copyText';
import { fileTransfer } from './fileTransfer';
import { mediaPicker } from './mediaPicker';
import { createNetworkMonitor } from './networkMonitor';
import { openCalendarForm } from './openCalendarForm';
import { PdfWebView } from './PdfWebView';
import { createPushGateway } from './pushGateway';
import { secureStorage } from './secureStorage';
import { setNativeAppearance } from './setNativeAppearance';

/** The phone's implementation of everything that `<App>` takes as `adapters`. */
export function createDeviceAdapters(settings) {
  const apiUrl = trimEnd(settings.apiUrl, '/');
  return {
    apiUrl,
    linkPrefixes: [createURL('/')],
    storage: AsyncStorage,
    secureStorage,
    setNativeAppearance,
    networkMonitor: createNetworkMonitor({ apiUrl }),
    copyText,
    openCalendarForm,
    fileTransfer,
    mediaPicker,
    pushGateway: createPushGateway(AsyncStorage),
    CheckoutWebView,
    PdfWebView,
  };
}

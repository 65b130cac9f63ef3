import AsyncStorage from '@react-native-async-storage/async-storage';
import { CheckoutFrame } from './CheckoutFrame';
import { fileTransfer } from './fileTransfer';
import { mediaPicker } from './mediaPicker';
import { openCalendarForm } from './openCalendarForm';
import { PdfFrame } from './PdfFrame';
import { enableTextScaling } from './textScaling';

const networkMonitor = {
  subscribe(listener) {
    const controller = new AbortController();
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, () => listener(navigator.onLine), {
        signal: controller.signal,
      });
    }
    return () => controller.abort();
  },
};

function setNativeAppearance(appearance) {
  document.documentElement.style.colorScheme = appearance === 'system' ? '' : appearance;
}

async function loadCanvasKit() {
  await new Promise((onload, onerror) => {
    const script = document.createElement('script');
    document.head.append(Object.assign(script, { src: '/canvaskit.js', onload, onerror }));
  });
  globalThis.CanvasKit = await globalThis.CanvasKitInit();
}

/** Without `apiUrl`, as in the exported preview, the API is the server that serves the page. */
export async function loadBrowserAdapters({ apiUrl = window.location.origin }) {
  await loadCanvasKit();
  enableTextScaling();
  // A multiline TextInput grows with its text on a phone, and a textarea does not by default.
  document.head.insertAdjacentHTML('beforeend', '<style>textarea{field-sizing:content}</style>');

  return {
    apiUrl,
    linkPrefixes: [],
    storage: AsyncStorage,
    secureStorage: AsyncStorage,
    setNativeAppearance,
    networkMonitor,
    copyText: (text) => navigator.clipboard.writeText(text),
    openCalendarForm,
    fileTransfer,
    mediaPicker,
    CheckoutWebView: CheckoutFrame,
    PdfWebView: PdfFrame,
  };
}

/** Store "undetermined" or "denied" under this key to see the app without the permission. */
export const PUSH_PERMISSION_KEY = 'dev.pushPermission';

function addListener(listeners, listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** A PushGateway that keeps its messages in `banners` instead of showing system notifications. */
export function createFakePushGateway(storage) {
  const token = `fake-${Math.random()}`;
  const banners = [];
  const receiveListeners = new Set();
  const openListeners = new Set();
  const unhandledTaps = [];

  return {
    register: async () => token,
    getPermission: async () => (await storage.getItem(PUSH_PERMISSION_KEY)) ?? 'granted',
    requestPermission: () => storage.setItem(PUSH_PERMISSION_KEY, 'granted'),
    async deliverMessage(message) {
      banners.push(message);
      receiveListeners.forEach((listener) => listener(message));
    },
    onReceive: (listener) => addListener(receiveListeners, listener),
    onOpen(listener) {
      unhandledTaps.splice(0).forEach((message) => listener(message));
      return addListener(openListeners, listener);
    },
    dismissAll: async () => banners.splice(0),

    banners,
    tapBanner(message) {
      if (openListeners.size === 0) unhandledTaps.push(message);
      openListeners.forEach((listener) => listener(message));
    },
  };
}

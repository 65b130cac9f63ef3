import { randomUUID } from 'expo-crypto';
import * as Notifications from 'expo-notifications';

const TOKEN_STORAGE_KEY = 'palier.installationToken';
const ANDROID_CHANNEL_ID = 'default';

function getMessage(notification) {
  return notification.request.content.data;
}

// Android 13 shows its permission dialog only once a channel exists. iOS ignores this call.
function createChannel() {
  return Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Palier',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function getPermission() {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function requestPermission() {
  await createChannel();
  await Notifications.requestPermissionsAsync();
}

async function deliverMessage(message) {
  if ((await getPermission()) !== 'granted') return;
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    // A retried delivery replaces the first banner.
    identifier: message.notificationId,
    content: { title: message.title, body: message.body, sound: true, data: message },
    trigger: { channelId: ANDROID_CHANNEL_ID },
  });
}

function onReceive(listener) {
  const subscription = Notifications.addNotificationReceivedListener((notification) =>
    listener(getMessage(notification)),
  );
  return () => subscription.remove();
}

function onOpen(listener) {
  function handleResponse(response) {
    Notifications.clearLastNotificationResponse();
    listener(getMessage(response.notification));
  }

  // The tap that launched the app came before this subscription.
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

/** Shows the pushes that arrive on the WebSocket as system notifications, with no hosted service. */
export function createPushGateway(storage) {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async register() {
      const token = (await storage.getItem(TOKEN_STORAGE_KEY)) ?? randomUUID();
      await storage.setItem(TOKEN_STORAGE_KEY, token);
      return token;
    },
    getPermission,
    requestPermission,
    deliverMessage,
    onReceive,
    onOpen,
    dismissAll: () => Notifications.dismissAllNotificationsAsync(),
  };
}

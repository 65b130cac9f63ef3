import * as Notifications from 'expo-notifications';
import { createPhone } from '../../../test/app/phone';
import { createPushGateway } from '../pushGateway';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const MESSAGE = { notificationId: 'id-1', title: 'New message', body: 'Tilleul Gestion' };

it('keeps its token across launches', async () => {
  const { storage } = createPhone();
  const firstToken = await createPushGateway(storage).register();

  expect(await createPushGateway(storage).register()).toBe(firstToken);
});

it('shows a message as a system notification', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });

  await createPushGateway().deliverMessage(MESSAGE);

  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0].content).toMatchObject({
    title: 'New message',
    body: 'Tilleul Gestion',
    data: MESSAGE,
  });
});

it('shows nothing when the permission is refused', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

  await createPushGateway().deliverMessage(MESSAGE);

  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

it('reports the tap that launched the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data: MESSAGE } } },
  });
  const listener = jest.fn();

  createPushGateway().onOpen(listener);

  expect(listener).toHaveBeenCalledWith(MESSAGE);
});

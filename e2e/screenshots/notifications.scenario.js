import { PUSH_PERMISSION_KEY } from '../../dev/fakePushGateway';
import { LOGINS } from '../../server/dev/seed/logins';
import { inviteTenant } from '../../test/server/backOffice';
import { getSeededUser, test } from './fixtures';

test('Notifications', async ({ app, captureScreen, captureQueryStates }) => {
  const { t } = app;
  await app.signIn(LOGINS.camille.email);
  await captureQueryStates('notifications', {
    path: '/notifications',
    openScreen: () => app.pressButton(t('common.notifications')),
  });
  await captureScreen('notifications', app.getText(t('notifications.groups.new')));

  await app.pressButton(t('notifications.markAllAsRead'));
  await app.getText(t('notifications.groups.new')).waitFor({ state: 'hidden' });
  await captureScreen('notifications-read', app.getText(t('notifications.groups.earlier')));
});

test('a first launch', async ({ app, page, captureScreen }) => {
  const { t } = app;
  const { admin } = await getSeededUser('tilleul', 'camille');
  const { email } = await inviteTenant({ admin });
  await page.addInitScript((key) => localStorage.setItem(key, 'undetermined'), PUSH_PERMISSION_KEY);
  await app.signIn(email);
  await captureScreen('notifications-prompt', app.getText(t('notifications.prompt.title')));

  await app.pressButton(t('common.notNow'));
  await app.pressButton(t('common.notifications'));
  await captureScreen('notifications-empty', app.getText(t('notifications.empty.title')));

  await app.goBack();
  await app.pressButton(t('common.tabs.Settings'));
  await captureScreen('settings-push-off', app.getText(t('notifications.permissionOff')));
});

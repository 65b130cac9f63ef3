import { LOGINS } from '../../server/dev/seed/logins';
import { createAppDriver } from '../support/app';
import { getSeededUser, test } from './fixtures';

test('Home', async ({ app, page, captureScreen, captureQueryStates }) => {
  const { t } = app;
  const { admin, email, lease } = await getSeededUser('tilleul', 'camille');
  await captureQueryStates('home', { path: '/home', openScreen: () => app.signIn(email) });
  await captureScreen('home', app.getText(t('payments.pay.withAmount')));

  await page.context().setOffline(true);
  await captureScreen('home-offline', app.getText(t('common.asOfTime')));

  await page.context().setOffline(false);
  await admin.patch(`/admin/leases/${lease.id}`, { status: 'ended' });
  await captureScreen('home-lease-ended', app.getText(t('home.leaseEnded')));
});

test('Home with online payment off', async ({ app, page, captureScreen }) => {
  await app.signIn(LOGINS.hugo.email);
  await captureScreen('home-second-landlord', page.getByTestId('balance'));
});

test('an account that does not load', async ({ app, page, captureScreen }) => {
  await page.route('**/me', (route) => route.fulfill({ status: 500 }));
  await app.signIn(LOGINS.camille.email);
  await captureScreen('account-error', app.getText(app.t('common.states.failed.title')));
});

test('a screen that throws', async ({ page, locale, captureScreen }) => {
  // The `app` fixture would fail the test, because React logs the error.
  const app = createAppDriver(page, locale.slice(0, 2));
  await page.route('**/home?*', (route) => route.fulfill({ json: {} }));
  await app.signIn(LOGINS.camille.email);
  await captureScreen('crash', app.getText(app.t('common.states.crashed.title')));
});

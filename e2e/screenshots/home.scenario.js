import { LOGINS } from '../../server/dev/seed/logins';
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

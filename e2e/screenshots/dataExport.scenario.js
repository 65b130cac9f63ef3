import { LOGINS } from '../../server/dev/seed/logins';
import { test } from './fixtures';

test('downloading my data', async ({ app, page, captureScreen }) => {
  const { t } = app;
  const heldRoutes = [];
  await page.route('**/data-exports/content?*', (route) => heldRoutes.push(route));
  await app.signIn(LOGINS.camille.email);
  await app.pressButton(t('common.tabs.Settings'));
  await app.getText(t('settings.version')).scrollIntoViewIfNeeded();
  await captureScreen('data-export', app.getText(t('settings.dataExport.title')));

  await app.pressButton(t('settings.deletion.title'));
  await app.pressButton(t('settings.dataExport.title'));
  await captureScreen('data-export-busy', app.getText(t('settings.dataExport.inProgress')));

  await Promise.all(heldRoutes.map((route) => route.abort()));
  await captureScreen('data-export-failed', app.getText(t('settings.dataExport.failed')));
});

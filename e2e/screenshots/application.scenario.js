import { getSeededUser, test } from './fixtures';

test('an application', async ({ app, page, captureScreen, captureQueryStates }) => {
  const { t } = app;
  const { admin, email, userId } = await getSeededUser('quaiNord', 'nora');
  const { items } = await admin.get(`/admin/applications?userId=${userId}`);
  const applicationPath = `/admin/applications/${items[0].id}`;
  await captureQueryStates('application', {
    path: '/application',
    openScreen: () => app.signIn(email),
  });
  await captureScreen('application', app.getText('Tax notice'));

  await page.context().setOffline(true);
  await captureScreen('application-offline', app.getText(t('common.asOfTime')));
  await page.context().setOffline(false);

  for (const status of ['accepted', 'declined']) {
    await admin.patch(applicationPath, { status });
    await captureScreen(`application-${status}`, app.getText(t(`application.${status}.title`)));
  }

  await admin.delete(applicationPath);
  await captureScreen('application-empty', app.getText(t('application.empty.title')));
});

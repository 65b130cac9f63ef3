import { createApplication, requestDocument } from '../../test/server/documents';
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

  await requestDocument({ admin, userId }, { title: 'Guarantor’s letter' });
  const documentRow = app.getText('Guarantor’s letter');
  await documentRow.scrollIntoViewIfNeeded();
  await captureScreen('application-other-document', documentRow);
});

test("a tenant's application", async ({ app, captureScreen }) => {
  const { t } = app;
  const tenant = await getSeededUser('tilleul', 'camille');
  const { id, listingTitle } = await createApplication(tenant);
  await app.signIn(tenant.email);
  await app.pressTab(t('common.tabs.Documents'));
  await captureScreen('documents-application', app.getText(listingTitle));

  await app.getText(listingTitle).click();
  await captureScreen('application-tenant', app.getText(t('application.step.decision')));

  await tenant.admin.patch(`/admin/applications/${id}`, { status: 'accepted' });
  await captureScreen('application-tenant-accepted', app.getText(t('application.accepted.title')));
});

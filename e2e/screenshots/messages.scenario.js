import { LOGINS } from '../../server/dev/seed/logins';
import { createPhotoFile } from '../../test/app/sampleFiles';
import { createTenant } from '../../test/server/backOffice';
import { createPdfFile } from '../../test/server/documents';
import { reportIncident } from '../../test/server/incidents';
import { sendNumberedMessages } from '../../test/server/messages';
import { expect } from '../support/fixtures';
import { pickFiles } from '../support/pickFiles';
import { getSeededUser, test } from './fixtures';

test('the conversation', async ({ app, page, captureScreen, captureQueryStates }) => {
  const { t } = app;
  const tenant = await getSeededUser('tilleul', 'camille');
  const composer = app.getControl('textbox', t('messages.composer.label.direct'));
  const sendDraft = () => app.pressButton(t('messages.composer.send'));
  await app.signIn(tenant.email);
  await captureQueryStates('messages', {
    path: '/messages',
    openScreen: () => app.pressTab(t('common.tabs.Messages')),
  });
  await captureScreen('messages', app.getText(/^No need/));

  await app.pressButton(t('uploads.addPhotoOrFile'));
  await captureScreen('messages-attach', app.getText(t('uploads.sources.files')));
  await pickFiles(page, () => app.pressButton(t('uploads.sources.files')), [
    createPhotoFile(),
    createPhotoFile(),
    await createPdfFile('Attestation d’assurance habitation.pdf'),
  ]);
  await composer.fill('Here are the photos and my certificate.');
  await captureScreen('messages-draft', app.getControl('button', t('uploads.remove')));

  await sendDraft();
  await app
    .getControl('button', /\.pdf$/)
    .getByText(/^PDF/)
    .waitFor();
  await page.route('**/messages', (route) =>
    route.request().method() === 'POST' ? route.fulfill({ status: 500 }) : route.fallback(),
  );
  await composer.fill('Did you get them?');
  await sendDraft();
  await app.waitForToastToHide();
  await captureScreen('messages-failed', app.getControl('button', t('messages.discard')));

  await page.context().setOffline(true);
  await composer.fill('Thank you. '.repeat(365));
  await captureScreen('messages-offline-too-long', app.getText(t('messages.composer.tooLong')));
});

test('older messages that do not load', async ({ app, page, captureScreen }) => {
  const { t } = app;
  const tenant = await getSeededUser('tilleul', 'camille');
  const retryButton = app.getControl('button', t('messages.loadOlder'));
  await sendNumberedMessages(tenant, 50);
  await page.route('**/messages?cursor=*', (route) => route.fulfill({ status: 500 }));
  await app.signIn(tenant.email);
  await app.pressTab(t('common.tabs.Messages'));

  await expect(async () => {
    await page.getByTestId('message-list').evaluate((list) => {
      list.scrollTop = list.scrollHeight;
    });
    await expect(retryButton).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass({ timeout: 20_000 });
  await captureScreen('messages-older-error', retryButton);
});

test('incident threads', async ({ app, captureScreen, captureQueryStates }) => {
  const { t } = app;
  await app.signIn(LOGINS.camille.email);
  await app.pressTab(t('common.tabs.Incidents'));
  await captureQueryStates('incident', {
    path: '/incidents/.+/messages',
    openScreen: () => app.pressButton(/^Leak under the sink/),
  });
  await captureScreen('incident', app.getText(/^The plumber comes/));

  await app.goBack();
  await app.pressButton(/^Window/);
  await captureScreen('incident-resolved', app.getText(/^He replaced the latch/));
});

test("a co-tenant's thread", async ({ app, captureScreen }) => {
  await app.signIn(LOGINS.ines.email);
  await app.pressButton(/^Washing machine/);
  await captureScreen('incident-co-tenant', app.getText(/^Then it is the pump/));
});

test("an applicant's conversation", async ({ app, captureScreen }) => {
  await app.signIn(LOGINS.nora.email);
  await app.pressTab(app.t('common.tabs.Messages'));
  await captureScreen('messages-applicant', app.getText(/^Bonjour Nora/));
});

test('threads without messages', async ({ app, captureScreen }) => {
  const { t } = app;
  const { admin } = await getSeededUser('tilleul', 'camille');
  const tenant = await createTenant({ admin });
  await reportIncident(tenant, { photoCount: 5 });
  await app.signIn(tenant.email);
  await app.pressTab(t('common.tabs.Messages'));
  await captureScreen('messages-empty', app.getText(t('messages.empty.title')));

  await app.pressTab(t('common.tabs.Incidents'));
  await app.pressButton(/^Leak under the sink/);
  await captureScreen('incident-empty', app.getText(t('messages.empty.noReplies')));

  await app.goBack();
  await admin.delete(`/admin/leases/${tenant.lease.id}/tenants/${tenant.userId}`);
  await app.pressButton(/^Leak under the sink/);
  await captureScreen('incident-read-only', app.getText(t('incidents.thread.readOnly')));
});

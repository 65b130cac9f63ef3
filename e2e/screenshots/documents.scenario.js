import { LOGINS } from '../../server/dev/seed/logins';
import { createTenant, getLandlordDate, inviteTenant } from '../../test/server/backOffice';
import {
  createPdfFile,
  requestDocument,
  sendDocument,
  signRecord,
  submitDocument,
} from '../../test/server/documents';
import { drawSignature } from '../support/documents';
import { openFilePicker, pickFiles } from '../support/pickFiles';
import { getSeededUser, test } from './fixtures';

test('signing', async ({ app, page, captureScreen, captureQueryStates }) => {
  const { t } = app;
  await captureQueryStates('documents', {
    path: '/documents',
    async openScreen() {
      await app.signIn(LOGINS.camille.email);
      await app.pressTab(t('common.tabs.Documents'));
    },
  });
  await captureScreen('documents', app.getText('Energy certificate'));

  await app.pressButton(/^Parking amendment/);
  await captureScreen('document-to-sign', app.getText(t('files.pagePosition')));

  await app.pressButton(t('documents.action.sign'));
  await app.getControl('button', t('documents.sign.openDocument')).waitFor();
  await app.pressButton(t('documents.sign.submit'));
  await captureScreen('sign-invalid', page.getByRole('alert'));

  await page.getByRole('checkbox').click();
  await drawSignature({ app, page });
  await captureScreen('sign', page.getByRole('checkbox'));

  await app.pressButton(t('documents.sign.typeInstead'));
  await page.getByRole('textbox').fill(LOGINS.lukasz.fullName);
  await captureScreen('sign-typed', page.getByRole('textbox'));

  await app.pressButton(t('documents.sign.submit'));
  await app.getText(t('documents.banner.signed')).waitFor();
  await page.frameLocator('iframe').locator('.page').last().scrollIntoViewIfNeeded();
  await captureScreen('document-signed', app.getText(t('files.pagePosition')));

  await page.context().setOffline(true);
  await app.waitForToastToHide();
  await captureScreen('document-offline', app.getText(t('common.asOfTime')));
});

test('a document that cannot be signed', async ({ app, page, captureScreen }) => {
  const { t } = app;
  const { admin } = await getSeededUser('tilleul', 'camille');
  const tenant = await createTenant({ admin });
  const document = await sendDocument(tenant);
  await page.route('**/files/*/url', (route) => route.fulfill({ status: 500 }));
  await app.signIn(tenant.email);
  await app.pressTab(t('common.tabs.Documents'));
  await app.pressButton(/^Parking amendment/);
  await captureScreen('document-error', app.getText(t('common.states.failed.title')));

  await app.pressButton(t('documents.action.sign'));
  await page.getByRole('checkbox').waitFor();
  await captureScreen('sign-preview-error', app.getText(t('common.states.failed.title')));

  await signRecord(tenant, `/documents/${document.id}`);
  await captureScreen('sign-nothing', app.getText(t('documents.sign.nothingToSign')));
});

test('a request that is closed or withdrawn', async ({ app, captureScreen }) => {
  const { t } = app;
  const { admin } = await getSeededUser('tilleul', 'camille');
  const tenant = await createTenant({ admin });
  const submittedDocument = await requestDocument(tenant, { title: 'Home insurance' });
  const withdrawnDocument = await requestDocument(tenant, { title: 'Tax notice' });
  await submitDocument(tenant, submittedDocument.id);
  await app.signIn(tenant.email);
  await app.pressTab(t('common.tabs.Documents'));
  await app.pressButton(/^Home insurance/);
  await app.pressButton(t('documents.action.replace'));
  await captureScreen('submit-replacement', app.getText(t('documents.submit.replaces')));

  await admin.post(`/admin/documents/${submittedDocument.id}/acceptance`);
  await captureScreen('submit-nothing', app.getText(t('documents.submit.nothingToSend')));

  await app.pressButton(t('common.done'));
  await captureScreen('document-accepted', app.getText(t('documents.banner.accepted')));

  await app.goBack();
  await app.pressButton(/^Tax notice/);
  await admin.delete(`/admin/documents/${withdrawnDocument.id}`);
  await captureScreen('document-withdrawn', app.getText(t('common.states.notAvailable.title')));
});

test('sending a requested document', async ({ app, page, captureScreen }) => {
  const { t } = app;
  const { admin, userId } = await getSeededUser('tilleul', 'camille');
  const { items } = await admin.get(`/admin/documents?ownerUserId=${userId}&status=submitted`);
  await app.signIn(LOGINS.camille.email);
  await app.pressTab(t('common.tabs.Documents'));
  await app.pressButton(/^Identity card/);
  await captureScreen('document-submitted', app.getText(t('files.pagePosition')));
  const photo = await page.frameLocator('iframe').locator('.page').screenshot();

  await admin.post(`/admin/documents/${items[0].id}/rejection`, {
    note: 'The back of the card is missing.',
  });
  await captureScreen('document-rejected', app.getText(t('documents.banner.requested_again')));

  await app.pressButton(t('documents.action.upload'));
  await app.pressButton(t('documents.submit.send'));
  await captureScreen('submit-empty', page.getByRole('alert'));

  await app.pressButton(t('uploads.sources.camera'));
  await captureScreen('submit-camera-denied', app.getText(t('uploads.cameraDenied.title')));

  await pickFiles(page, () => openFilePicker(app), [
    { name: 'front.png', contentType: 'image/png', content: photo },
    await createPdfFile('back.pdf'),
    { name: 'notes.pdf', contentType: 'application/pdf', content: Buffer.from('plain text') },
  ]);
  await captureScreen('submit-pages', app.getText(t('documents.submit.pages')));

  await app.pressButton(t('documents.submit.preview'));
  await captureScreen('submit-preview', page.getByRole('dialog'));
  await app.pressButton(t('documents.submit.closePreview'));

  await app.getControl('button', t('documents.submit.preview')).last().click();
  await captureScreen('submit-preview-error', app.getText(t('documents.submit.noPreview')));
  await app.pressButton(t('documents.submit.closePreview'));

  const heldRoutes = [];
  await page.route('**/files', (route) => heldRoutes.push(route));
  await app.pressButton(t('documents.submit.send'));
  await captureScreen('submit-sending', page.getByRole('progressbar'));
  await Promise.all(heldRoutes.map((route) => route.continue()));
  await app.getText(t('errors.unsupported_file_type')).waitFor();
  await captureScreen('submit-refused', page.getByRole('alert'));
});

test('an inspection', async ({ app, page, captureScreen, captureQueryStates }) => {
  const { t } = app;
  await captureQueryStates('inspection', {
    path: '/inspections.*',
    async openScreen() {
      await app.signIn(LOGINS.lukasz.email);
      await app.pressTab(t('common.tabs.Documents'));
      await page
        .getByRole('button')
        .filter({ has: page.getByText(t('inspections.kind.move_in')) })
        .click();
    },
  });
  await captureScreen('inspection', app.getText('Living room'));

  await page.getByRole('textbox').fill('The bathroom fan is noisy.');
  await captureScreen('inspection-remarks', page.getByRole('textbox'));

  await app.pressButton(t('documents.action.sign'));
  await captureScreen(
    'inspection-sign',
    app.getControl('button', t('documents.sign.openDocument')),
  );
});

test('a new lease and its first request', async ({ app, captureScreen }) => {
  const { admin } = await getSeededUser('tilleul', 'camille');
  const tenant = await inviteTenant({ admin });
  await app.signIn(tenant.email);
  await app.pressTab(app.t('common.tabs.Documents'));
  await captureScreen('documents-empty', app.getText(app.t('documents.empty.title')));

  await requestDocument(tenant);
  await app.pressTab(app.t('common.tabs.Home'));
  await app.pressButton(app.t('common.notifications'));
  await app.getText(app.t('notifications.document.requested')).first().click();
  await captureScreen('document-requested', app.getText(app.t('documents.viewer.requested')));
});

test('certificates that expire', async ({ app, captureScreen }) => {
  const { t } = app;
  const tenant = await getSeededUser('tilleul', 'theo');
  const fields = { type: 'certificate', status: 'available' };
  await sendDocument(tenant, {
    ...fields,
    title: 'Boiler service',
    expiryDate: getLandlordDate(200),
  });
  await sendDocument(tenant, {
    ...fields,
    title: 'Chimney sweep',
    expiryDate: getLandlordDate(-1),
  });
  await app.signIn(tenant.email);
  await app.pressTab(t('common.tabs.Documents'));
  const chip = app.getText(t('documents.status.expires_soon'));
  await chip.scrollIntoViewIfNeeded();
  await captureScreen('documents-expiry', chip);

  await chip.click();
  await captureScreen('document-expires-soon', app.getText(t('files.pagePosition')));
});

test('a signature that is awaited, and a final refusal', async ({ app, captureScreen }) => {
  const { t } = app;
  const { admin } = await getSeededUser('tilleul', 'camille');
  const tenant = await createTenant({ admin });
  await inviteTenant({ admin, lease: tenant.lease, fullName: LOGINS.lukasz.fullName });
  const amendment = await sendDocument(tenant);
  await signRecord(tenant, `/documents/${amendment.id}`);
  const insurance = await requestDocument(tenant);
  await submitDocument(tenant, insurance.id);
  const rejection = { note: 'This policy covers another address.', isFinal: true };
  await admin.post(`/admin/documents/${insurance.id}/rejection`, rejection);

  await app.signIn(tenant.email);
  await app.pressTab(t('common.tabs.Documents'));
  await app.pressButton(/^Parking amendment/);
  await app.getText(t('documents.banner.awaitingSigners')).waitFor();
  await captureScreen('document-awaiting-signer', app.getText(t('files.pagePosition')));

  await app.goBack();
  await app.pressButton(/^Home insurance/);
  await app.getText(t('documents.banner.rejected')).waitFor();
  await captureScreen('document-refused', app.getText(t('files.pagePosition')));
});

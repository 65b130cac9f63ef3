import { LOGINS } from '../../server/dev/seed/logins';
import { createTenant, inviteTenant } from '../../test/server/backOffice';
import { downloadFile } from '../../test/server/documents';
import { reportIncident } from '../../test/server/incidents';
import { pickFiles } from '../support/pickFiles';
import { getSeededUser, test } from './fixtures';

const TEXT_FILE = { name: 'notes.jpg', contentType: 'image/jpeg', content: Buffer.from('Notes') };

async function downloadPhoto(photo) {
  return { ...photo, content: await downloadFile(photo) };
}

async function downloadSeededPhotos(admin) {
  const { items } = await admin.get('/admin/incidents?limit=2');
  return Promise.all(items.map((incident) => downloadPhoto(incident.photos[0])));
}

test('the incident list', async ({ app, page, captureScreen, captureQueryStates }) => {
  const { t } = app;
  await captureQueryStates('incidents', {
    path: '/incidents',
    async openScreen() {
      await app.signIn(LOGINS.camille.email);
      await app.pressTab(t('common.tabs.Incidents'));
    },
  });
  await captureScreen('incidents', app.getText(t('incidents.groups.open')));

  await page.context().setOffline(true);
  await captureScreen('incidents-offline', app.getText(t('common.asOfTime')));
});

test('reporting an incident', async ({ app, page, captureScreen }) => {
  const { t } = app;
  const { admin } = await getSeededUser('tilleul', 'camille');
  const { email } = await inviteTenant({ admin });
  const sendReport = () => app.pressButton(t('incidents.form.send'));
  const pickFromGallery = (files) =>
    pickFiles(page, () => app.pressButton(t('uploads.photosField.sources.gallery')), files);

  await app.signIn(email);
  await app.pressTab(t('common.tabs.Incidents'));
  await captureScreen('incidents-empty', app.getText(t('incidents.empty.active.title')));

  await app.pressButton(t('incidents.newIncident'));
  await sendReport();
  await captureScreen('new-incident-invalid', page.getByRole('alert'));

  await app.pressButton(t('uploads.photosField.sources.camera'));
  await captureScreen('new-incident-camera-denied', app.getText(t('uploads.cameraDenied.title')));

  await pickFiles(
    page,
    () => app.pressButton(t('uploads.sources.gallery')),
    await downloadSeededPhotos(admin),
  );
  await app
    .getControl('textbox', t('incidents.form.text'))
    .fill('Leak under the sink. It drips when the tap is run.');
  await app.getControl('radio', t('incidents.rooms.kitchen')).click();
  await app.getControl('radio', t('incidents.categories.plumbing')).click();
  await captureScreen('new-incident', app.getControl('button', t('uploads.remove')));

  await pickFromGallery([TEXT_FILE]);
  const heldRoutes = [];
  await page.route('**/files', (route) => heldRoutes.push(route));
  await sendReport();
  await captureScreen(
    'new-incident-sending',
    app.getControl('progressbar', t('uploads.uploading')),
  );

  await Promise.all(
    heldRoutes.map((route) =>
      route.fulfill({ status: 503, json: { code: 'file_store_unavailable' } }),
    ),
  );
  await page.unroute('**/files');
  await captureScreen('new-incident-upload-failed', app.getText(t('uploads.uploadFailed')));

  await app.waitForToastToHide();
  await sendReport();
  await captureScreen(
    'new-incident-file-refused',
    page.getByRole('alert').filter({ hasText: TEXT_FILE.name }),
  );

  await app.getControl('button', t('uploads.remove')).last().click();
  await sendReport();
  await captureScreen('new-incident-sent', app.getText(t('incidents.form.sent')));
});

test('the incident list of an ended lease', async ({ app, captureScreen }) => {
  const { t } = app;
  const { admin } = await getSeededUser('tilleul', 'camille');
  const { email, lease } = await inviteTenant({ admin });
  await admin.patch(`/admin/leases/${lease.id}`, { status: 'ended' });

  await app.signIn(email);
  await app.pressTab(t('common.tabs.Incidents'));
  await captureScreen('incidents-ended-lease', app.getText(t('incidents.empty.ended.title')));
});

test('the photo viewer', async ({ app, page, captureScreen }) => {
  const { t } = app;
  const { admin } = await getSeededUser('tilleul', 'camille');
  const tenant = await createTenant({ admin });
  const photos = await downloadSeededPhotos(admin);
  const uploads = await Promise.all(photos.map((photo) => tenant.api.upload('/files', photo)));
  const photoKeys = uploads.map((upload) => upload.fileKey);
  const { text } = await reportIncident(tenant, { photoCount: 0, photoKeys });
  await page.route(
    (url) => url.pathname.includes(photoKeys[1]),
    (route) => route.fulfill({ status: 404 }),
  );

  await app.signIn(tenant.email);
  await app.getText(text).click();
  await app.pressButton(t('files.openPhoto'));
  await captureScreen('photo-viewer', app.getText(t('files.photoPosition')));

  await app.pressButton(t('files.nextPhoto'));
  await captureScreen('photo-viewer-error', app.getText(t('files.photoUnavailable')));
});

import { LOGINS } from '../../server/dev/seed/logins';
import { createPhotoFile } from '../../test/app/sampleFiles';
import { createSession } from '../../test/server/backOffice';
import { signRecord } from '../../test/server/documents';
import { openFilePicker, pickFiles } from '../support/pickFiles';
import { getSeededUser, test } from './fixtures';

async function sendAndLoseResponse({ app, page }, pathSuffix, buttonName) {
  await page.route(
    (url) => url.pathname.endsWith(pathSuffix),
    async (route) => {
      if (route.request().method() !== 'POST') return route.fallback();
      await route.fetch();
      return route.fulfill({ status: 502 });
    },
  );
  await app.pressButton(buttonName);
  await app.getText(app.t('errors.unknown')).waitFor();
  await page.unrouteAll({ behavior: 'wait' });
  await app.waitForToastToHide();
}

test('a report', async ({ app, page, captureScreen }) => {
  const { t } = app;
  const textField = app.getControl('textbox', t('incidents.form.text'));
  const openGallery = () => app.pressButton(t('uploads.photosField.sources.gallery'));
  await app.signIn(LOGINS.camille.email);
  await app.pressTab(t('common.tabs.Incidents'));
  await app.pressButton(t('incidents.newIncident'));
  await pickFiles(page, openGallery, [createPhotoFile()]);
  await textField.fill('The blind sticks.');
  await sendAndLoseResponse({ app, page }, '/incidents', t('incidents.form.send'));

  await textField.fill('The bedroom blind sticks.');
  await app.pressButton(t('incidents.form.send'));
  await captureScreen('new-incident-edit-sent', app.getText(t('incidents.form.editSent')));
});

test('a message', async ({ app, page, captureScreen }) => {
  const { t } = app;
  await app.signIn(LOGINS.camille.email);
  await app.pressTab(t('common.tabs.Messages'));
  await app.pressButton(t('uploads.addPhotoOrFile'));
  await pickFiles(page, () => openFilePicker(app), [createPhotoFile()]);
  await app.getControl('textbox', t('messages.composer.label.direct')).fill('Here it is.');
  await sendAndLoseResponse({ app, page }, '/messages', t('messages.composer.send'));

  await app.pressButton(t('uploads.remove'));
  await app.pressButton(t('messages.composer.send'));
  await captureScreen('messages-already-sent', app.getText(t('messages.composer.alreadySent')));
});

test('remarks and an addendum', async ({ app, page, captureScreen }) => {
  const { t } = app;
  const { admin, email, lease } = await getSeededUser('tilleul', 'theo');
  const { items } = await admin.get(`/admin/inspections?leaseId=${lease.id}`);
  const addendumField = app.getControl('textbox', t('inspections.addendum.text'));
  await app.signIn(email);
  await app.getText(t('inspections.kind.move_in')).click();

  await app.getControl('textbox', t('inspections.remarks.label')).fill('The front door rubs.');
  await signRecord(await createSession(email), `/inspections/${items[0].id}`);
  const remarksNotice = app.getText(t('inspections.unsentRemarks.explanation'));
  await remarksNotice.scrollIntoViewIfNeeded();
  await captureScreen('remarks-unsent', remarksNotice);

  await app.getText(t('inspections.addendum.add')).click();
  await addendumField.fill('The blind sticks.');
  await sendAndLoseResponse({ app, page }, '/addenda', t('inspections.addendum.send'));
  await addendumField.fill('The bedroom blind sticks.');
  await app.pressButton(t('inspections.addendum.send'));
  await captureScreen('addendum-already-sent', app.getText(t('inspections.addendum.alreadySent')));
});

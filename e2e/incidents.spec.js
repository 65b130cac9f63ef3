import { createPhotoFile } from '../test/app/sampleFiles';
import { inviteTenant } from '../test/server/backOffice';
import { expect, test } from './support/fixtures';
import { pickFiles } from './support/pickFiles';

test.use({ permissions: ['camera'] });

async function openForm(app) {
  await app.pressTab('Incidents');
  await app.getText('Nothing to fix').waitFor();
  await app.pressButton('New incident');
}

async function startReportWithPhoto({ app, page }) {
  const tenant = await inviteTenant();
  await app.signIn(tenant.email);
  await openForm(app);
  await pickFiles(page, () => app.pressButton('Camera'), [createPhotoFile()]);
  await app.getControl('button', 'Remove leak.png').waitFor();
  return tenant;
}

test('a report needs a text, and is Received with a photo and 10 characters', async ({
  app,
  page,
}) => {
  const { admin } = await startReportWithPhoto({ app, page });

  await app.pressButton('Send report');
  await expect(app.getText('Describe the problem in at least 3 characters.')).toBeVisible();

  await app.getControl('textbox', 'What’s wrong?').fill('Tap leaks!');
  await app.pressButton('Send report');

  await expect(app.getControl('button', 'Tap leaks! · Today · Received')).toBeVisible();
  const { items } = await admin.get('/admin/incidents');
  expect(items).toMatchObject([
    { text: 'Tap leaks!', status: 'received', photos: [{ name: 'leak.png' }] },
  ]);
});

test("the text's error scrolls into view on a small phone", async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await startReportWithPhoto({ app, page });

  await app.pressButton('Send report');

  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
});

test('a draft report is sent with its photo after a reload', async ({ app, page }) => {
  await startReportWithPhoto({ app, page });
  await app.getControl('textbox', 'What’s wrong?').fill('Tap leaks!');

  await page.reload();
  await openForm(app);
  await app.pressButton('Send report');

  await expect(app.getControl('button', 'Tap leaks! · Today · Received')).toBeVisible();
});

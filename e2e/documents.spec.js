import { buildScanPdf } from '../server/test/support/scanPdf';
import { createApplicant, inviteTenant } from '../test/server/backOffice';
import {
  createApplication,
  createPdfFile,
  requestDocument,
  sendDocument,
} from '../test/server/documents';
import { drawSignature } from './support/documents';
import { expect, test } from './support/fixtures';
import { openFilePicker, pickFiles } from './support/pickFiles';

async function openDocument(app, fields) {
  const tenant = await inviteTenant();
  await sendDocument(tenant, fields);
  await app.signIn(tenant.email);
  await app.pressTab(/^Documents/);
  await app.pressButton(/^Parking amendment/);
}

test('a signed document shows Signed and no sign button', async ({ app, page }) => {
  await openDocument(app);

  await app.pressButton('Continue to sign');
  await app.getControl('button', 'Open the whole document').waitFor();
  await app.getControl('checkbox', 'I have read this document').click();
  await drawSignature({ app, page });
  await app.pressButton('Sign document');

  await expect(app.getText('Page 1 of 2')).toBeVisible();
  await expect(app.getText('Signed')).toBeVisible();
  await expect(app.getControl('button', /sign/i)).toHaveCount(0);
});

test('with the camera denied, a picked PDF becomes submitted', async ({ app, page }) => {
  const tenant = await inviteTenant();
  await requestDocument(tenant);
  await app.signIn(tenant.email);
  await app.pressTab(/^Documents/);
  await app.pressButton(/^Home insurance/);

  await app.pressButton('Take a photo');
  await expect(app.getText('Camera access is off')).toBeVisible();
  await pickFiles(page, () => openFilePicker(app), [await createPdfFile('insurance.pdf')]);
  await app.getControl('button', 'Preview insurance.pdf').waitFor();
  await app.pressButton('Send to landlord');

  await expect(app.getControl('button', /^Home insurance/)).toContainText('Submitted');
});

test('an applicant sees the timeline and required pieces, and no Payments tab', async ({
  app,
  page,
}) => {
  const applicant = await createApplicant();
  await createApplication(applicant);

  await app.signIn(applicant.email);

  await expect(page.getByRole('listitem')).toContainText([
    'Submitted',
    'Documents missing',
    'Under review',
    'Decision',
  ]);
  await expect(app.getControl('button', 'Upload Identity card')).toBeVisible();
  await expect(app.getControl('button', 'Upload Tax notice')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveText([/Application/, /Messages/, /Settings/]);
});

test('a typed name signs a document', async ({ app }) => {
  await openDocument(app);
  await app.pressButton('Continue to sign');
  await app.getControl('button', 'Open the whole document').waitFor();
  await app.getControl('checkbox', 'I have read this document').click();

  await app.pressButton('Type my name instead');
  await app.getControl('textbox', 'Your full name, as your signature').fill('Łukasz Nguyễn');
  await app.pressButton('Sign document');

  await expect(app.getText('Signed')).toBeVisible();
});

test('drawing does not scroll the form', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openDocument(app);
  await app.pressButton('Continue to sign');
  const pad = app.getControl('img', 'Signature pad');
  await pad.scrollIntoViewIfNeeded();
  const initialBox = await pad.boundingBox();

  await drawSignature({ app, page });

  expect(await pad.boundingBox()).toEqual(initialBox);
});

test('a 100-page, 15 MB scan renders only the pages near the one in view', async ({
  app,
  page,
}) => {
  const content = await buildScanPdf({ pageCount: 100, imageEdgePixels: 394 });
  await openDocument(app, { content, status: 'available' });
  const viewer = page.frameLocator('iframe');
  await expect(app.getText('Page 1 of 100')).toBeVisible();

  await viewer.locator('.page').last().scrollIntoViewIfNeeded();

  await expect(viewer.getByText('Sheet 100')).toBeVisible();
  expect(await viewer.locator('.page canvas').count()).toBeLessThanOrEqual(10);
});

test('zooming in widens the page beyond the screen', async ({ app, page }) => {
  await openDocument(app);
  const pdfPage = page.frameLocator('iframe').locator('.page');

  await app.pressButton('Zoom in');

  await expect.poll(() => pdfPage.evaluate((element) => element.clientWidth)).toBeGreaterThan(500);
});

import { readFile } from 'node:fs/promises';
import { createLandlord, inviteTenant, recordPayment } from '../test/server/backOffice';
import { expect, test } from './support/fixtures';

test("an invited user signs in and sees the landlord's logo and colors", async ({ app, page }) => {
  const admin = await createLandlord({ primaryColor: '#4338CA' });
  const logo = await admin.upload('/admin/files', {
    name: 'logo.png',
    content: await readFile('assets/images/icon.png'),
  });
  await admin.patch('/admin/landlord', { logoFileKey: logo.fileKey });
  const { email } = await inviteTenant({ admin, balanceCents: 75000 });

  await app.signIn(email);

  await expect(page.getByAltText('Tilleul Gestion logo')).toHaveJSProperty('naturalWidth', 480);
  await expect(app.getControl('button', 'Pay 750.00 €')).toHaveCSS(
    'background-color',
    'rgb(67, 56, 202)',
  );
});

test('a charge of 750.00 € is the balance and the read-only amount to pay', async ({
  app,
  page,
}) => {
  const { email } = await inviteTenant({ balanceCents: 75000 });
  await app.signIn(email);
  await expect(page.getByTestId('balance')).toHaveText('750.00 €');

  await app.pressButton('Pay 750.00 €');

  await expect(page.getByTestId('amount-to-pay')).toHaveText('750.00 €');
  await expect(page.getByRole('textbox')).toHaveCount(0);
});

test('Home has no Pay button when online payment is off', async ({ app, page }) => {
  const admin = await createLandlord({ onlinePaymentEnabled: false });
  const { email } = await inviteTenant({ admin, balanceCents: 75000 });

  await app.signIn(email);

  await expect(page.getByTestId('balance')).toHaveText('750.00 €');
  await expect(app.getControl('button', /^Pay/)).toHaveCount(0);
});

test('a card payment clears the balance and gives a readable receipt', async ({ app, page }) => {
  const { email } = await inviteTenant({ balanceCents: 75000 });
  await app.signIn(email);

  await app.pressButton('Pay 750.00 €');
  await app.pressButton('Confirm and pay 750.00 €');
  await page.frameLocator('iframe').getByRole('button', { name: 'Pay', exact: true }).click();

  await expect(page.getByTestId('balance')).toHaveText('0.00 €');
  await app.pressTab('Payments');
  await app.pressButton(/^Card payment/);
  await app.pressButton('View receipt');
  await expect(page.frameLocator('iframe').getByText('Camille Martin').first()).toBeVisible();
});

test('Home updates by itself when the landlord records a cash payment', async ({ app, page }) => {
  const tenant = await inviteTenant({ balanceCents: 75000 });
  await app.signIn(tenant.email);
  await expect(page.getByTestId('balance')).toHaveText('750.00 €');

  await recordPayment(tenant, { amountCents: 20000, method: 'cash' });

  await expect(page.getByTestId('balance')).toHaveText('550.00 €');
});

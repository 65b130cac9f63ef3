import { inviteTenant } from '../test/server/backOffice';
import { expect, test } from './support/fixtures';

test('confirming "Delete my account" creates a request and signs the user out', async ({ app }) => {
  const { admin, email, userId } = await inviteTenant();
  await app.signIn(email);
  await app.pressButton('Settings');

  await app.pressButton('Delete my account');
  await app.pressButton('Request deletion');
  await app.pressButton('Yes, delete my account');

  await expect(app.getText('Request sent')).toBeVisible();
  await expect(app.getControl('button', 'Send my code')).toBeVisible();
  expect(await admin.get('/admin/deletion-requests')).toMatchObject({
    items: [{ userId, status: 'requested' }],
  });
});

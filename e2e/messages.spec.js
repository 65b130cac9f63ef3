import { inviteTenant } from '../test/server/backOffice';
import { sendNumberedMessages } from '../test/server/messages';
import { expect, test } from './support/fixtures';

test('in airplane mode, Home shows cached data and a message stays a draft', async ({
  app,
  page,
}) => {
  const { email } = await inviteTenant({ balanceCents: 75000 });
  await app.signIn(email);
  await expect(page.getByTestId('balance')).toHaveText('750.00 €');

  await page.context().setOffline(true);

  await expect(app.getText(/^As of \d\d:\d\d$/)).toBeVisible();
  await expect(page.getByTestId('balance')).toHaveText('750.00 €');

  await app.pressTab('Messages');
  await app.getControl('textbox', 'Write a message').fill('Is the lift repaired?');
  await app.pressButton('Send');

  await expect(page.getByTestId('toast')).toContainText('You’re offline');
  await expect(app.getControl('textbox', 'Write a message')).toHaveValue('Is the lift repaired?');
});

test('scrolling back through 300 messages unmounts those far from the screen', async ({
  app,
  page,
}) => {
  const tenant = await inviteTenant();
  await sendNumberedMessages(tenant, 300);
  await app.signIn(tenant.email);
  await app.pressTab(/^Messages/);
  await expect(app.getText('Message 300')).toBeInViewport();

  await expect(async () => {
    await page.getByTestId('message-list').evaluate((list) => list.scrollBy(0, list.scrollHeight));
    await expect(app.getText('Message 1')).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [100] });

  await expect.poll(() => app.getText(/^Message \d+$/).count()).toBeLessThan(100);
});

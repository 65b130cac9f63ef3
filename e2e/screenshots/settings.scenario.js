import { API_KEYS, LOGINS } from '../../server/dev/seed/logins';
import { createClient, createLease, inviteTenant } from '../../test/server/backOffice';
import { getSeededUser, test } from './fixtures';

async function openSettings(app) {
  await app.signIn(LOGINS.camille.email);
  await app.pressButton(app.t('common.tabs.Settings'));
}

test('Settings', async ({ app, page, captureScreen }) => {
  const { t } = app;
  await openSettings(app);
  await app.getControl('switch', t('settings.notifications.announcement')).click();
  await captureScreen('settings', page.getByRole('switch', { checked: false }));

  for (const name of ['language', 'appearance']) {
    await app.pressButton(t(`settings.${name}.title`));
    await captureScreen(`settings-${name}`, page.getByRole('radio'));
    await page.getByRole('radio', { checked: true }).click();
  }

  await app.pressButton(t('common.signOut'));
  await captureScreen('settings-sign-out', app.getText(t('settings.signOut.message')));
  await app.pressButton(t('common.cancel'));

  await page.context().setOffline(true);
  await app.getText(t('common.asOfTime')).scrollIntoViewIfNeeded();
  await captureScreen('settings-offline', app.getText(t('common.asOfTime')));
});

test('Settings of an applicant', async ({ app, page, captureScreen }) => {
  await app.signIn(LOGINS.nora.email);
  await app.pressTab(app.t('common.tabs.Settings'));
  await app.getText(app.t('settings.version')).scrollIntoViewIfNeeded();
  await captureScreen('settings-applicant', page.getByRole('switch'));
});

test('Profile', async ({ app, page, captureScreen }) => {
  const { t } = app;
  await openSettings(app);
  await app.pressButton(t('settings.profile.title'));
  const phoneField = app.getControl('textbox', t('settings.profile.phone.label'));
  await captureScreen('profile', phoneField);

  await phoneField.fill('06 12');
  await app.pressButton(t('settings.profile.save'));
  await captureScreen('profile-invalid', page.getByRole('alert'));

  await app.goBack();
  await captureScreen('profile-discard', app.getText(t('settings.discard.message')));
});

test('Account deletion', async ({ app, page, captureScreen }) => {
  const { t } = app;
  await openSettings(app);
  await app.pressButton(t('settings.deletion.title'));
  await captureScreen('deletion', app.getText(t('settings.deletion.deleted')));

  const confirmButton = app.getControl('button', t('settings.deletion.confirmation.confirm'));
  await app.pressButton(t('settings.deletion.request'));
  await captureScreen('deletion-confirmation', confirmButton);

  await page.context().setOffline(true);
  await confirmButton.click();
  await captureScreen('deletion-offline', page.getByTestId('toast'));
  await page.context().setOffline(false);
  await app.waitForToastToHide();

  await app.pressButton(t('settings.deletion.request'));
  await confirmButton.click();
  await captureScreen('deletion-sent', app.getText(t('settings.deletion.sent')));

  await openSettings(app);
  await captureScreen('deletion-pending', app.getText(t('settings.deletion.pending')));
});

test('Account chooser', async ({ app, captureScreen }) => {
  const { t } = app;
  const { admin, email } = await getSeededUser('tilleul', 'camille');
  const lease = await createLease(admin, { unitLabel: 'Studio 1A', startDate: '2022-09-01' });
  await inviteTenant({ admin, lease, email });
  await admin.patch(`/admin/leases/${lease.id}`, { status: 'ended' });
  await createClient(API_KEYS.quaiNord).post('/admin/invites', {
    email,
    fullName: LOGINS.camille.fullName,
    role: 'applicant',
  });

  await app.signIn(email);
  await captureScreen('chooser', app.getText(t('settings.chooser.title')));

  await app.pressButton(/Studio 1A/);
  await app.pressButton(t('common.tabs.Settings'));
  await captureScreen('settings-several-homes', app.getText(t('common.switchHome')));

  await app.pressButton(t('common.switchHome'));
  await captureScreen('chooser-switch', app.getText(t('settings.chooser.ended')));
});

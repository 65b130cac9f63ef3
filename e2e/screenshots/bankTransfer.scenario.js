import { createSession, recordPayment } from '../../test/server/backOffice';
import { getSeededUser, test } from './fixtures';

test('bank transfer', async ({ app, page, captureScreen }) => {
  const { t } = app;
  const tenant = await getSeededUser('tilleul', 'lukasz');
  const { admin } = tenant;
  await page.context().grantPermissions(['clipboard-write']);
  await app.signIn(tenant.email);
  await app.pressTab(t('common.tabs.Payments'));
  await captureScreen('transfer-row', app.getText(t('payments.transfer.open')));

  await app.pressButton(t('payments.transfer.open'));
  await captureScreen('transfer', app.getText('IBAN'));
  const qrCode = app.getControl('img', t('payments.transfer.qrCode'));
  await qrCode.scrollIntoViewIfNeeded();
  await captureScreen('transfer-qr-code', qrCode);

  await app.pressButton(t('payments.transfer.fields.iban.copy'));
  await captureScreen('transfer-copied', app.getText(t('payments.transfer.fields.iban.copied')));
  await app.waitForToastToHide();

  async function captureNotice(name, key) {
    const notice = app.getText(t(`payments.transfer.${key}`));
    await notice.scrollIntoViewIfNeeded();
    await captureScreen(name, notice);
  }

  await page.context().setOffline(true);
  await captureNotice('transfer-offline', 'offline');
  await page.context().setOffline(false);

  const { api: coTenantApi } = await createSession((await getSeededUser('tilleul', 'ines')).email);
  const payment = await coTenantApi.post('/payments');
  await captureNotice('transfer-payment-in-progress', 'paymentInProgress');

  await coTenantApi.post(`/payments/${payment.id}/cancellation`);
  await recordPayment(tenant, { amountCents: payment.amountCents });
  await captureNotice('transfer-nothing-due', 'nothingDue');

  await admin.patch('/admin/landlord', { bankAccount: { iban: 'DE89370400440532013000' } });
  await captureNotice('transfer-iban-changed', 'ibanChanged');

  await admin.patch('/admin/landlord', { bankAccount: null });
  await captureScreen(
    'transfer-unavailable',
    app.getText(t('payments.transfer.unavailable.title')),
  );
});

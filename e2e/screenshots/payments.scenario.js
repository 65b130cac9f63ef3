import { LOGINS } from '../../server/dev/seed/logins';
import { createSession, inviteTenant, recordPayment } from '../../test/server/backOffice';
import { getSeededUser, test } from './fixtures';

function getCheckoutButton(page, name) {
  return page.frameLocator('iframe').getByRole('button', { name, exact: true });
}

test('paying', async ({ app, page, captureScreen, captureQueryStates }) => {
  const { t } = app;
  await app.signIn(LOGINS.camille.email);
  await captureQueryStates('pay', {
    path: '/balance',
    openScreen: () => app.pressButton(t('payments.pay.withAmount')),
  });
  await captureScreen('pay', app.getText(t('payments.pay.exactBalance')));

  await app.pressButton(t('payments.pay.confirm'));
  await captureScreen('pay-sheet', getCheckoutButton(page, 'Decline'));
  await getCheckoutButton(page, 'Decline').click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await captureScreen('pay-failed', app.getText(t('payments.result.failed.title')));

  await app.pressButton(t('payments.result.retry'));
  await app.pressButton(t('payments.pay.confirm'));
  await getCheckoutButton(page, 'Pay').click();
  await captureScreen('pay-succeeded', app.getText(t('payments.pay.succeeded')));

  await app.pressTab(t('common.tabs.Payments'));
  await app.getText(t('payments.paymentTitle.card')).first().click();
  await app.waitForToastToHide();
  await captureScreen('payment', app.getText(t('payments.receipt.view')));

  await captureQueryStates('receipt', {
    path: '/files/.+/url',
    openScreen: () => app.pressButton(t('payments.receipt.view')),
  });
  await captureScreen('receipt', app.getText(t('files.pagePosition')));

  await app.goBack();
  await app.goBack();
  await app.pressTab(t('payments.history.title'));
  await app.getText(t('payments.status.failed')).first().click();
  await captureScreen('payment-failed', app.getText(t('payments.failureReason.declined')));
});

test('statement and history', async ({ app, page, captureScreen, captureQueryStates }) => {
  const { t } = app;
  await app.signIn(LOGINS.lukasz.email);
  await captureQueryStates('statement', {
    path: '/ledger',
    openScreen: () => app.pressTab(t('common.tabs.Payments')),
  });
  await captureScreen('statement', app.getText(t('payments.statement.allYears')));

  await app.pressTab(t('payments.history.title'));
  await captureScreen('history', app.getText(t('payments.status.reversed')));

  await page.context().setOffline(true);
  await app.getText(t('common.asOfTime')).first().scrollIntoViewIfNeeded();
  await captureScreen('history-offline', app.getText(t('common.asOfTime')));
  await page.context().setOffline(false);

  await app.getText(t('payments.status.reversed')).click();
  await captureScreen('payment-reversed', app.getText(t('payments.outcome.reversed')));
  await app.goBack();

  const coTenant = await createSession(LOGINS.ines.email);
  const coTenantPayment = await coTenant.api.post('/payments');
  await app.pressButton(t('payments.pay.inProgress'));
  await captureScreen('pay-co-tenant', app.getText(t('payments.result.coTenantPending.title')));
  await coTenant.api.post(`/payments/${coTenantPayment.id}/cancellation`);

  await app.pressButton(t('payments.pay.confirm'));
  await getCheckoutButton(page, 'Leave pending').click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await captureScreen('pay-pending', app.getText(t('payments.result.pending.title')));
  await app.pressButton(t('payments.result.check'));
  await captureScreen('pay-still-pending', app.getText(t('payments.result.stillPending')));
  await app.waitForToastToHide();

  await app.pressButton(t('common.done'));
  await app.getText(t('payments.status.pending')).click();
  await captureScreen('payment-pending', app.getText(t('payments.detail.method')));
});

test('a payment that cannot start', async ({ app, page, captureScreen }) => {
  const { t } = app;
  const { admin } = await getSeededUser('tilleul', 'camille');
  const tenant = await inviteTenant({ admin, balanceCents: 75_000 });
  await page.route('**/payments?*', (route) =>
    route.fulfill({ status: 503, json: { code: 'payment_provider_unavailable' } }),
  );
  await app.signIn(tenant.email);
  await app.pressButton(t('payments.pay.withAmount'));
  await app.pressButton(t('payments.pay.confirm'));
  await captureScreen('pay-provider-error', page.getByRole('alert'));

  await admin.patch('/admin/landlord', { onlinePaymentEnabled: false });
  await captureScreen('pay-unavailable', app.getText(t('payments.result.unavailable.title')));

  await admin.patch('/admin/landlord', { onlinePaymentEnabled: true });
  await recordPayment(tenant, { amountCents: 80_000 });
  await captureScreen('pay-nothing-due', app.getText(t('payments.result.nothingDue.title')));

  await app.pressButton(t('common.done'));
  await captureScreen('home-credit', app.getText(t('payments.credit')));
});

test('a balance that changes before the payment', async ({ app, page, captureScreen }) => {
  const { t } = app;
  const tenant = await getSeededUser('tilleul', 'camille');
  await page.route('**/auth/realtime-token', (route) => route.fulfill({ status: 500 }));
  await app.signIn(tenant.email);
  await app.pressButton(t('payments.pay.withAmount'));
  await app.getText(t('payments.pay.exactBalance')).waitFor();
  await recordPayment(tenant, { amountCents: 20_000 });
  await app.pressButton(t('payments.pay.confirm'));
  await captureScreen('pay-amount-changed', app.getText(t('errors.amount_changed')));

  await app.pressButton(t('common.close'));
  await app.pressTab(t('common.tabs.Payments'));
  await app.pressTab(t('payments.history.title'));
  await app.getText(t('payments.paymentTitle.cash')).first().click();
  await captureScreen('payment-in-part', app.getText(t('payments.receipt.view')));
});

test('a payment with an unknown outcome', async ({ app, page, captureScreen }) => {
  const { t } = app;
  await page.route('**/payments/*/cancellation', (route) => route.fulfill({ status: 500 }));
  await app.signIn(LOGINS.camille.email);
  await app.pressButton(t('payments.pay.withAmount'));
  await app.pressButton(t('payments.pay.confirm'));
  await app.pressButton(t('payments.pay.closeSheet'));
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await captureScreen('pay-outcome-unknown', app.getText(t('payments.pay.outcomeUnknown')));
});

test('a new lease', async ({ app, page, captureScreen }) => {
  const { t } = app;
  const { admin } = await getSeededUser('tilleul', 'camille');
  const { email } = await inviteTenant({ admin });
  await app.signIn(email);
  await captureScreen('home-empty', page.getByTestId('balance'));

  await app.pressTab(t('common.tabs.Payments'));
  await captureScreen('statement-empty', app.getText(t('payments.statement.empty.title')));

  await app.pressTab(t('payments.history.title'));
  await captureScreen('history-empty', app.getText(t('payments.history.empty.title')));
});

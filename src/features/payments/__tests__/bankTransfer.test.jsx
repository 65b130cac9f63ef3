import { screen, waitFor } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';
import { network } from '../../../../test/app/network';
import {
  openApp,
  pressButton,
  pressTab,
  restartApp,
  waitForCachedText,
} from '../../../../test/app/renderApp';
import {
  createLandlord,
  createLease,
  createTenant,
  recordPayment,
} from '../../../../test/server/backOffice';

async function createTransferTenant({ onlinePaymentEnabled = false } = {}) {
  const admin = await createLandlord({
    onlinePaymentEnabled,
    bankAccount: { iban: 'FR7630006000011234567890189', beneficiaryName: 'SCI Tilleul' },
  });
  const lease = await createLease(admin, { paymentReference: 'ACACIAS-3B' });
  return createTenant({ admin, lease, balanceCents: 125050 });
}

async function openTransfer(tenant) {
  const phone = await openApp(tenant);
  await pressTab('Payments');
  await pressButton('Pay by bank transfer');
  return phone;
}

it('opens from Home when online payment is off', async () => {
  await openApp(await createTransferTenant({ onlinePaymentEnabled: false }));

  await pressButton('Bank transfer details');

  expect(await screen.findByText('ACACIAS-3B')).toBeOnTheScreen();
});

it('leaves Home to the Pay button when online payment is on', async () => {
  await openApp(await createTransferTenant({ onlinePaymentEnabled: true }));

  await screen.findByRole('button', { name: 'Pay 1,250.50 €' });

  expect(screen.queryByText('Bank transfer details')).not.toBeOnTheScreen();
});

it('shows the IBAN in groups of four', async () => {
  await openTransfer(await createTransferTenant());

  expect(await screen.findByText('FR76 3000 6000 0112 3456 7890 189')).toBeOnTheScreen();
});

it.each([
  ['beneficiary', 'SCI Tilleul'],
  ['IBAN', 'FR7630006000011234567890189'],
  ['amount', '1250.50'],
  ['reference', 'ACACIAS-3B'],
])('copies the %s as %s', async (field, expectedText) => {
  const phone = await openTransfer(await createTransferTenant());

  await pressButton(`Copy the ${field}`);

  await waitFor(() => expect(phone.copyText).toHaveBeenCalledWith(expectedText));
});

it('copies the amount with a decimal comma in French', async () => {
  useLocales.mockReturnValue([{ languageCode: 'fr' }]);
  const phone = await openApp(await createTransferTenant());
  await pressTab('Paiements');
  await pressButton('Payer par virement');

  await pressButton('Copier le montant');

  await waitFor(() => expect(phone.copyText).toHaveBeenCalledWith('1250,50'));
});

it('warns as soon as the IBAN changes', async () => {
  const tenant = await createTransferTenant();
  await openTransfer(tenant);

  await tenant.admin.patch('/admin/landlord', { bankAccount: { iban: 'DE89370400440532013000' } });

  expect(await screen.findByText(/^This IBAN changed on/)).toBeOnTheScreen();
});

it('offers no amount once the balance is paid', async () => {
  const tenant = await createTransferTenant();
  await openTransfer(tenant);

  await recordPayment(tenant, { amountCents: 125050 });

  await screen.findByText(/^You have nothing to pay/);
  expect(screen.queryByRole('button', { name: 'Copy the amount' })).not.toBeOnTheScreen();
});

it('warns while a co-tenant pays online', async () => {
  const tenant = await createTransferTenant({ onlinePaymentEnabled: true });
  const coTenant = await createTenant({ admin: tenant.admin, lease: tenant.lease });
  await coTenant.api.post('/payments');

  await openTransfer(tenant);

  expect(await screen.findByText(/^An online payment is under way/)).toBeOnTheScreen();
});

it('withdraws the details from a removed tenant', async () => {
  const tenant = await createTransferTenant();
  await openTransfer(tenant);

  await tenant.admin.delete(`/admin/leases/${tenant.lease.id}/tenants/${tenant.userId}`);

  expect(await screen.findByText('No bank details')).toBeOnTheScreen();
});

it('warns that cached details may have changed after an offline start', async () => {
  const phone = await openTransfer(await createTransferTenant());
  await waitForCachedText(phone, 'ACACIAS-3B');
  network.setConnected(false);

  restartApp(phone);
  await pressTab('Payments');
  await pressButton('Pay by bank transfer');

  expect(await screen.findByText(/these details may have changed/)).toBeOnTheScreen();
});

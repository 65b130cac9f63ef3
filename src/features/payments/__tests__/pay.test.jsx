import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { network } from '../../../../test/app/network';
import { openPayScreen, openSheet, submitCheckout } from '../../../../test/app/payments';
import { pressButton } from '../../../../test/app/renderApp';
import { createTenant, recordPayment } from '../../../../test/server/backOffice';

it('returns to Home with a toast when the payment succeeds', async () => {
  await openPayScreen();

  await submitCheckout('succeeded');

  expect(await screen.findByText('Payment received. Your receipt is ready.')).toBeOnTheScreen();
  expect(await screen.findByText('0.00 €')).toBeOnTheScreen();
});

it('lets the user try again after a decline', async () => {
  await openPayScreen();
  await submitCheckout('failed');

  await pressButton('Try again');

  expect(await openSheet()).toBeOnTheScreen();
});

it('shows a payment that the bank has not confirmed as pending', async () => {
  await openPayScreen();

  await submitCheckout('processing');

  expect(await screen.findByText('Payment pending')).toBeOnTheScreen();
});

it('cancels the checkout when the sheet is closed before paying', async () => {
  const tenant = await openPayScreen();
  await openSheet();

  await pressButton('Close the payment page');

  await waitFor(async () =>
    expect(await tenant.api.get('/home')).toMatchObject({ pendingPayment: null }),
  );
});

it('asks again, with the new amount, when the balance has changed', async () => {
  network.holdRequest('POST /auth/realtime-token');
  const tenant = await openPayScreen();
  await recordPayment(tenant, { amountCents: 20000 });

  await pressButton('Confirm and pay 750.00 €');

  expect(await screen.findByRole('alert')).toHaveTextContent(/^Your balance has just changed/);
  expect(screen.getByTestId('amount-to-pay')).toHaveTextContent('550.00 €');
  expect(screen.queryByTestId('checkout-web-view')).not.toBeOnTheScreen();
});

it('says that the outcome is unknown when the connection is lost in the sheet', async () => {
  await openPayScreen();
  await openSheet();
  network.setConnected(false);

  await pressButton('Close the payment page');

  expect(await screen.findByRole('alert')).toHaveTextContent(/^We couldn’t check your payment/);
});

it('offers a retry when the checkout page fails to load', async () => {
  await openPayScreen();
  fireEvent(await openSheet(), 'error');

  await pressButton('Retry');

  expect(await screen.findByTestId('checkout-web-view')).toBeOnTheScreen();
});

it('is blocked offline', async () => {
  await openPayScreen();
  network.setConnected(false);

  await pressButton('Confirm and pay 750.00 €');

  expect(await screen.findByRole('alert')).toHaveTextContent('You’re offline');
});

it('withdraws the offline warning when the connection returns', async () => {
  await openPayScreen();
  network.setConnected(false);
  await pressButton('Confirm and pay 750.00 €');
  await screen.findByRole('alert');

  network.setConnected(true);

  await waitFor(() => expect(screen.queryByRole('alert')).not.toBeOnTheScreen());
});

it('warns when the start of the payment gets no answer', async () => {
  await openPayScreen();
  network.loseResponse('POST /payments');

  await pressButton('Confirm and pay 750.00 €');

  expect(await screen.findByRole('alert')).toHaveTextContent('You’re offline');
});

it('tells a co-tenant that a payment is under way', async () => {
  const { admin, lease } = await openPayScreen();
  const coTenant = await createTenant({ admin, lease });

  await coTenant.api.post('/payments');

  expect(await screen.findByText(/^Your co-tenant is paying 750.00 €/)).toBeOnTheScreen();
});

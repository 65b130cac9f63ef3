import { screen } from '@testing-library/react-native';
import { network } from '../../../../test/app/network';
import { openPayScreen, setCheckoutStatus, submitCheckout } from '../../../../test/app/payments';
import { pressButton } from '../../../../test/app/renderApp';

async function reopenPendingPayment() {
  await openPayScreen();
  const checkoutUrl = await submitCheckout('processing');
  await pressButton('Done');
  await pressButton('Payment under way');
  await screen.findByText('Payment pending');
  return checkoutUrl;
}

it('shows a decline after Pay was reopened', async () => {
  const checkoutUrl = await reopenPendingPayment();

  await setCheckoutStatus(checkoutUrl, 'failed');

  expect(await screen.findByText('Payment failed')).toBeOnTheScreen();
});

it('confirms a success after Pay was reopened', async () => {
  const checkoutUrl = await reopenPendingPayment();

  await setCheckoutStatus(checkoutUrl, 'succeeded');

  expect(await screen.findByText('Payment received. Your receipt is ready.')).toBeOnTheScreen();
});

it('offers to pay again after a decline that only polling has found', async () => {
  network.holdRequest('POST /auth/realtime-token');
  const checkoutUrl = await reopenPendingPayment();
  await setCheckoutStatus(checkoutUrl, 'failed');

  await pressButton('Try again');

  expect(await screen.findByText('Confirm and pay 750.00 €')).toBeOnTheScreen();
});

describe('"Check with my bank"', () => {
  it('says that a payment is still pending', async () => {
    await reopenPendingPayment();

    await pressButton('Check with my bank');

    expect(await screen.findByText('Your bank is still confirming it.')).toBeOnTheScreen();
  });

  it('shows a decline instead of starting another payment', async () => {
    network.holdRequest('POST /auth/realtime-token');
    const tenant = await openPayScreen();
    // The app resumes this payment, so its polling fails from the first request.
    const { id: paymentId } = await tenant.api.post('/payments');
    network.answerWithProblem(`GET /payments/${paymentId}`, { status: 429 });
    const checkoutUrl = await submitCheckout('processing');
    await screen.findByText('Payment pending');
    await setCheckoutStatus(checkoutUrl, 'failed');

    await pressButton('Check with my bank');

    await screen.findByText('Payment failed');
    expect(network.countRequests('POST /payments')).toBe(1);
  });
});

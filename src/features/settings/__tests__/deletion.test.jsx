import { screen, waitFor } from '@testing-library/react-native';
import { findSignInButton, signIn } from '../../../../test/app/auth';
import { network } from '../../../../test/app/network';
import { openApp, pressButton, pressTab } from '../../../../test/app/renderApp';
import { openSettings } from '../../../../test/app/settings';
import { createApplicant } from '../../../../test/server/backOffice';

async function openConfirmation() {
  const { tenant } = await openSettings();
  await pressButton('Delete my account');
  await pressButton('Request deletion');
  return tenant;
}

it('says that the request was sent and signs out', async () => {
  await openConfirmation();

  await pressButton('Yes, delete my account');

  await findSignInButton();
  expect(screen.getByText('Request sent')).toBeOnTheScreen();
});

it('says that the request was sent when a 401 signs the user out first', async () => {
  await openConfirmation();
  network.intercept('POST /deletion-requests', async (sendRequest) => {
    const response = await sendRequest();
    await findSignInButton();
    return response;
  });

  await pressButton('Yes, delete my account');

  expect(await screen.findByText('Request sent')).toBeOnTheScreen();
});

it('sends nothing when the user keeps the account', async () => {
  await openConfirmation();

  await pressButton('Keep my account');

  await waitFor(() => expect(screen.queryByText('Delete your account?')).not.toBeOnTheScreen());
  expect(network.requestLines).not.toContain('POST /deletion-requests');
});

it('is refused offline, and the user stays signed in', async () => {
  await openConfirmation();
  network.setConnected(false);

  await pressButton('Yes, delete my account');

  await screen.findByText('You’re offline');
  expect(screen.getByText('What is deleted')).toBeOnTheScreen();
});

it('shows the pending request and its deadline after a new sign-in', async () => {
  const { admin, email } = await openConfirmation();
  await pressButton('Yes, delete my account');

  await signIn(email);
  await pressButton('Settings');

  const { items } = await admin.get('/admin/deletion-requests');
  const dueDate = new Date(items[0].dueAt).toLocaleDateString('en-GB', { dateStyle: 'long' });
  expect(await screen.findByText(`will do so by ${dueDate}.`, { exact: false })).toBeOnTheScreen();
});

it('lists no lease record for an applicant', async () => {
  await openApp(await createApplicant());
  await pressTab('Settings');

  await pressButton('Delete my account');

  await screen.findByText('What is deleted');
  expect(screen.queryByText(/lease/i)).not.toBeOnTheScreen();
});

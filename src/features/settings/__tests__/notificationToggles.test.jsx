import { screen, waitFor } from '@testing-library/react-native';
import { network } from '../../../../test/app/network';
import { openApp, pressControl, pressTab, waitForOpenSocket } from '../../../../test/app/renderApp';
import { openSettings } from '../../../../test/app/settings';
import { createApplicant } from '../../../../test/server/backOffice';

function findSwitch(name, checked) {
  return screen.findByRole('switch', { name, checked });
}

async function setSwitch(name, isOn) {
  await pressControl('switch', name);
  await findSwitch(name, isOn);
}

async function getSavedPreferences(tenant) {
  const account = await tenant.api.get('/me');
  return account.notificationPreferences;
}

it('moves before the server answers', async () => {
  await openSettings();
  network.holdRequest('PATCH /me');

  await pressControl('switch', 'Replies');

  expect(await findSwitch('Replies', false)).toBeOnTheScreen();
});

it('saves the last state of each toggle after quick taps', async () => {
  const { tenant } = await openSettings();
  const releaseSaves = network.delayRequests('PATCH /me');

  await setSwitch('Replies', false);
  await setSwitch('Documents', false);
  await setSwitch('Replies', true);
  await setSwitch('Announcements', false);
  releaseSaves();

  await waitFor(() =>
    expect(getSavedPreferences(tenant)).resolves.toEqual({
      due_soon: true,
      reply: true,
      document: false,
      status: true,
      announcement: false,
    }),
  );
});

it('rolls back with a message when the save fails', async () => {
  await openSettings();
  network.answerWithProblem('PATCH /me', { status: 500, code: 'internal_error' });

  await pressControl('switch', 'Replies');

  await screen.findByText('Something went wrong. Please try again.');
  expect(await findSwitch('Replies', true)).toBeOnTheScreen();
});

it('rolls back with a message while offline', async () => {
  await openSettings();
  network.setConnected(false);

  await pressControl('switch', 'Replies');

  await screen.findByText('You’re offline');
  expect(await findSwitch('Replies', true)).toBeOnTheScreen();
});

it('follows a change made on another phone', async () => {
  const { tenant } = await openSettings();
  await waitForOpenSocket();

  await tenant.api.patch('/me', { notificationPreferences: { reply: false } });

  expect(await findSwitch('Replies', false)).toBeOnTheScreen();
});

it('offers an applicant no toggle for rent or announcements', async () => {
  await openApp(await createApplicant());

  await pressTab('Settings');

  await findSwitch('Replies', true);
  expect(screen.queryByText(/^(Rent due soon|Announcements)$/)).not.toBeOnTheScreen();
});

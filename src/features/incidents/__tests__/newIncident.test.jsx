import { screen } from '@testing-library/react-native';
import {
  listIncidents,
  navigateToForm,
  openFilledForm,
  openForm,
  sendReport,
  TEXT_LABEL,
} from '../../../../test/app/incidents';
import { network } from '../../../../test/app/network';
import { fillField, pressButton, pressControl, restartApp } from '../../../../test/app/renderApp';

it('lists a sent report as Received', async () => {
  await openFilledForm();

  await sendReport();

  expect(
    await screen.findByRole('button', { name: 'The tap leaks · Today · Received' }),
  ).toBeOnTheScreen();
});

it('sends Other as the default category and room', async () => {
  const { tenant } = await openFilledForm();

  await sendReport();

  expect(await listIncidents(tenant)).toMatchObject([{ category: 'other', room: 'other' }]);
});

it('sends the selected category and room', async () => {
  const { tenant } = await openFilledForm();
  await pressControl('radio', 'Heating');
  await pressControl('radio', 'Living room');

  await sendReport();

  expect(await listIncidents(tenant)).toMatchObject([{ category: 'heating', room: 'living_room' }]);
});

it('requires a photo', async () => {
  await openForm();
  await fillField(TEXT_LABEL, 'The tap leaks');

  await pressButton('Send report');

  expect(await screen.findByRole('alert')).toHaveTextContent('Add at least one photo.');
});

it.each([
  ['2 characters between spaces', '  ab  ', /at least 3 characters/],
  ['501 characters', 'a'.repeat(501), /Shorten this to 500 characters/],
])('refuses a text of %s', async (_description, text, expectedMessage) => {
  await openFilledForm({ text });

  await pressButton('Send report');

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  expect(network.requestLines).not.toContain('POST /files');
});

it('accepts a text of 500 emoji', async () => {
  const { tenant } = await openFilledForm({ text: '💧'.repeat(500) });

  await sendReport();

  expect(await listIncidents(tenant)).toMatchObject([{ text: '💧'.repeat(500) }]);
});

it('restores the draft and its photo after a restart', async () => {
  const { tenant, phone } = await openFilledForm();
  await pressControl('radio', 'Plumbing');

  restartApp(phone);
  await navigateToForm();
  await sendReport();

  expect(await listIncidents(tenant)).toMatchObject([
    { text: 'The tap leaks', category: 'plumbing', photos: [{ name: 'leak.png' }] },
  ]);
});

it('keeps the draft when a send is refused offline', async () => {
  await openFilledForm();
  network.setConnected(false);

  await pressButton('Send report');

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue('The tap leaks');
  expect(screen.getByText('1 of 5')).toBeOnTheScreen();
});

it('starts the next report from an empty form', async () => {
  await openFilledForm();
  await sendReport();

  await navigateToForm();

  expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue('');
  expect(screen.getByText('0 of 5')).toBeOnTheScreen();
});

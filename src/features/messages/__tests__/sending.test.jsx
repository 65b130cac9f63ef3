import { screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import {
  openEmptyConversation,
  openMessages,
  restartOnMessages,
  sendMessage,
  typeMessage,
} from '../../../../test/app/messages';
import { network } from '../../../../test/app/network';
import { pressButton } from '../../../../test/app/renderApp';
import { createApplicant } from '../../../../test/server/backOffice';
import { listStoredTexts, sendLandlordMessage } from '../../../../test/server/messages';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

async function openWithFailedMessage() {
  const conversation = await openEmptyConversation();
  network.answerWithProblem('POST /messages', { status: 500 });
  await sendMessage('Hello');
  await screen.findByText(/Not sent$/);
  network.restore('POST /messages');
  return conversation;
}

async function sendWhileOffline() {
  const conversation = await openEmptyConversation();
  network.setConnected(false);
  await screen.findByText(/^As of/);
  await sendMessage('Hello');
  return conversation;
}

describe('a message', () => {
  it('moves from the composer to the thread while it is being sent', async () => {
    await openEmptyConversation();
    const releaseRequest = network.delayRequests('POST /messages');

    await sendMessage('Hello');

    expect(await screen.findByLabelText(/^You: Hello, .* Sending…$/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Write a message')).toHaveDisplayValue('');
    releaseRequest();
    await screen.findByText(/· Sent$/);
  });

  it("reaches an applicant's landlord", async () => {
    const applicant = await createApplicant();
    await openMessages(applicant);

    await sendMessage('Hello');

    await screen.findByText(/· Sent$/);
    expect(await listStoredTexts(applicant)).toEqual(['Hello']);
  });

  it('gives a haptic once sent', async () => {
    await openEmptyConversation();

    await sendMessage('Hello');

    await screen.findByText(/· Sent$/);
    expect(notificationAsync).toHaveBeenCalledTimes(1);
  });

  it('never overtakes a slower earlier one', async () => {
    const { tenant } = await openEmptyConversation();
    const releaseRequest = network.delayRequests('POST /messages');
    await sendMessage('First');
    await waitFor(() => expect(network.requestLines).toContain('POST /messages'));
    network.restore('POST /messages');
    await sendMessage('Second');
    await screen.findByText('Second');

    releaseRequest();

    await waitFor(() => expect(screen.getAllByText(/· Sent$/)).toHaveLength(2));
    expect(await listStoredTexts(tenant)).toEqual(['First', 'Second']);
  });
});

describe('a failed message', () => {
  it('is sent on Retry', async () => {
    const { tenant } = await openWithFailedMessage();

    await pressButton('Retry');

    await screen.findByText(/· Sent$/);
    expect(await listStoredTexts(tenant)).toEqual(['Hello']);
  });

  it('can be discarded', async () => {
    await openWithFailedMessage();

    await pressButton('Discard');

    expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
  });

  it('survives a restart', async () => {
    const { phone } = await openWithFailedMessage();

    await restartOnMessages(phone);

    expect(await screen.findByLabelText(/^You: Hello, .* Not sent$/)).toBeOnTheScreen();
  });
});

describe('a message whose response is lost', () => {
  it('is stored once after a restart and a retry', async () => {
    const { tenant, phone } = await openEmptyConversation();
    network.intercept('GET /messages', () => Response.json({ items: [], nextCursor: null }));
    network.loseResponse('POST /messages');
    await sendMessage('Hello');
    await screen.findByText(/Not sent$/);
    network.restore('POST /messages');
    await restartOnMessages(phone);

    await pressButton('Retry');

    await waitFor(() => expect(notificationAsync).toHaveBeenCalled());
    expect(await listStoredTexts(tenant)).toEqual(['Hello']);
  });

  it('shows once, as sent, when the thread lists it', async () => {
    await openEmptyConversation();
    network.loseResponse('POST /messages');

    await sendMessage('Hello');

    await screen.findByText(/· Sent$/);
    expect(screen.getAllByText('Hello')).toHaveLength(1);
  });
});

describe('sending offline', () => {
  it('says so and keeps the draft', async () => {
    await sendWhileOffline();

    expect(await screen.findByTestId('toast')).toHaveTextContent(/You’re offline/);
    expect(screen.getByLabelText('Write a message')).toHaveDisplayValue('Hello');
  });

  it('sends nothing when the network returns', async () => {
    const { tenant } = await sendWhileOffline();
    await sendLandlordMessage(tenant, 'Welcome back');

    network.setConnected(true);

    await screen.findByText('Welcome back');
    expect(network.requestLines).not.toContain('POST /messages');
  });
});

describe('a draft', () => {
  it('survives a restart', async () => {
    const { phone } = await openEmptyConversation();
    await typeMessage('About the');

    await restartOnMessages(phone);

    expect(await screen.findByLabelText('Write a message')).toHaveDisplayValue('About the');
  });

  it('counts an emoji as one character near the limit', async () => {
    await openEmptyConversation();

    await typeMessage('😀'.repeat(4000));

    expect(await screen.findByText('4000 / 4000')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
  });

  it.each([
    ['is blank', ' \n '],
    ['has 4,001 characters', 'a'.repeat(4001)],
  ])('cannot be sent when it %s', async (_description, text) => {
    await openEmptyConversation();

    await typeMessage(text);

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });
});

import { screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import {
  openEmptyConversation,
  restartOnMessages,
  sendMessage,
} from '../../../../test/app/messaging';
import { network } from '../../../../test/app/network';
import { loadDisplayedPdf, pressButton } from '../../../../test/app/renderApp';
import { createPhotoFile } from '../../../../test/app/sampleFiles';
import { createTenant } from '../../../../test/server/backOffice';
import { createPdfFile, listStoredTexts } from '../../../../test/server/threads';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

async function openWithAttachment(file = createPhotoFile()) {
  const conversation = await openEmptyConversation();
  conversation.phone.mediaPicker.queueFiles(file);
  await pressButton('Add a photo or a file');
  await pressButton('Choose a file');
  await screen.findByRole('button', { name: `Remove ${file.name}` });
  return conversation;
}

describe('an attachment', () => {
  it('can be sent without text', async () => {
    await openWithAttachment();

    await pressButton('Send');

    expect(await screen.findByRole('button', { name: 'Open photo 1 of 1' })).toBeOnTheScreen();
  });

  it('stays in the draft after a restart', async () => {
    const { phone } = await openWithAttachment();

    await restartOnMessages(phone);

    expect(await screen.findByRole('button', { name: 'Remove leak.png' })).toBeOnTheScreen();
  });

  it('shows why it is refused and keeps the text', async () => {
    await openWithAttachment(createPhotoFile({ content: Buffer.from('plain text') }));

    await sendMessage('Here it is');

    expect(await screen.findByText(/^leak.png: Only JPEG/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Write a message')).toHaveDisplayValue('Here it is');
  });

  it('is sent once when the first response is lost', async () => {
    const { tenant, phone } = await openWithAttachment();
    network.loseResponse('POST /messages');
    await sendMessage('Here it is');
    await screen.findByTestId('toast');
    network.restore('POST /messages');
    await restartOnMessages(phone);

    await pressButton('Send');

    await waitFor(() => expect(notificationAsync).toHaveBeenCalled());
    expect(await listStoredTexts(tenant)).toEqual(['Here it is']);
  });

  it('is uploaded again when the server has deleted the first upload', async () => {
    await openWithAttachment();
    network.answerWithProblem('POST /messages', { status: 404, code: 'file_not_found' });
    await pressButton('Send');
    await screen.findByTestId('toast');
    network.restore('POST /messages');

    await pressButton('Send');

    await screen.findByText(/· Sent$/);
    expect(network.requestLines.filter((line) => line === 'POST /files')).toHaveLength(2);
  });

  it('opens in the viewer when it is a PDF, and leaves no copy on the phone', async () => {
    const pdf = await createPdfFile(await createTenant(), 'pièce d’identité.pdf');
    const { phone } = await openWithAttachment(pdf);
    await pressButton('Send');

    await pressButton('Open pièce d’identité.pdf');

    expect(await loadDisplayedPdf(phone)).toEqual(pdf.content);
    expect(phone.fileTransfer.files.size).toBe(0);
  });
});

import { screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import {
  openEmptyConversation,
  restartOnMessages,
  sendMessage,
  typeMessage,
} from '../../../../test/app/messages';
import { network } from '../../../../test/app/network';
import { loadDisplayedPdf } from '../../../../test/app/pdfViewer';
import { pressButton } from '../../../../test/app/renderApp';
import { createPhotoFile } from '../../../../test/app/sampleFiles';
import { createPdfFile } from '../../../../test/server/documents';
import { listStoredTexts } from '../../../../test/server/messages';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

async function attachFile(phone, file) {
  phone.mediaPicker.queueFiles(file);
  await pressButton('Add a photo or a file');
  await pressButton('Choose a file');
  await screen.findByRole('button', { name: `Remove ${file.name}` });
}

async function openWithAttachment(file = createPhotoFile()) {
  const conversation = await openEmptyConversation();
  await attachFile(conversation.phone, file);
  return conversation;
}

async function sendAndLoseResponse(phone, text) {
  network.loseResponse('POST /messages');
  await sendMessage(text);
  await screen.findByTestId('toast');
  network.restore('POST /messages');
  await restartOnMessages(phone);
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

    expect(await screen.findByText(/^leak.png: This isn’t a valid JPEG/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Write a message')).toHaveDisplayValue('Here it is');
  });

  it('is sent once when the first response is lost', async () => {
    const { tenant, phone } = await openWithAttachment();
    await sendAndLoseResponse(phone, 'Here it is');

    await pressButton('Send');

    await waitFor(() => expect(notificationAsync).toHaveBeenCalled());
    expect(await listStoredTexts(tenant)).toEqual(['Here it is']);
  });

  it('is not sent again with a text that changed after a lost response', async () => {
    const { tenant, phone } = await openWithAttachment();
    await sendAndLoseResponse(phone, 'Here it is');

    await sendMessage('Here is the meter');

    await waitFor(() => expect(notificationAsync).toHaveBeenCalled());
    expect(await tenant.api.get('/messages')).toMatchObject({
      items: [
        { text: 'Here is the meter', attachmentKeys: [] },
        { text: 'Here it is', attachmentKeys: [expect.any(String)] },
      ],
    });
  });

  it('is sent once when it was added between two lost responses', async () => {
    const { tenant, phone } = await openWithAttachment();
    await sendAndLoseResponse(phone, 'Here it is');
    await attachFile(phone, createPhotoFile({ name: 'meter.jpg' }));
    network.intercept('POST /messages', async (sendRequest) => {
      const response = await sendRequest();
      const storedTexts = await listStoredTexts(tenant);
      return storedTexts.length === 1 ? response : new Response(null, { status: 502 });
    });
    await pressButton('Send');
    await screen.findByText('Something went wrong. Please try again.');
    network.restore('POST /messages');
    await restartOnMessages(phone);

    await sendMessage('Here is the meter');

    await waitFor(() => expect(notificationAsync).toHaveBeenCalled());
    const { items } = await tenant.api.get('/messages');
    expect(items.map((message) => message.attachmentKeys.length)).toEqual([0, 1, 1]);
  });

  it('cannot be sent while another is being picked', async () => {
    const { phone } = await openWithAttachment();
    phone.mediaPicker.holdFilePicker();

    await pressButton('Add a photo or a file');
    await pressButton('Choose a file');

    await waitFor(() => expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled());
  });

  it('does not repeat the text when it is removed after a lost response', async () => {
    const { tenant, phone } = await openWithAttachment();
    await sendAndLoseResponse(phone, 'Here it is');

    await pressButton(/^Remove /);
    await pressButton('Send');

    await screen.findByText('This message had already been sent.');
    expect(await listStoredTexts(tenant)).toEqual(['Here it is']);
  });

  it('lets its text be sent again once the composer has been emptied', async () => {
    const { tenant, phone } = await openWithAttachment();
    await sendAndLoseResponse(phone, 'Thanks');
    await pressButton(/^Remove /);
    await typeMessage('');

    await sendMessage('Thanks');

    await waitFor(() => expect(notificationAsync).toHaveBeenCalled());
    expect(await listStoredTexts(tenant)).toEqual(['Thanks', 'Thanks']);
  });

  it('is uploaded again when the server has deleted the first upload', async () => {
    await openWithAttachment();
    network.answerWithProblem('POST /messages', { status: 404, code: 'file_not_found' });
    await pressButton('Send');
    await screen.findByTestId('toast');
    network.restore('POST /messages');

    await pressButton('Send');

    await screen.findByText(/· Sent$/);
    expect(network.countRequests('POST /files')).toBe(2);
  });
});

describe('a sent PDF', () => {
  async function openSentPdf() {
    const pdf = await createPdfFile('pièce d’identité.pdf');
    const { phone } = await openWithAttachment(pdf);
    await pressButton('Send');
    await pressButton('Open pièce d’identité.pdf');
    return { pdf, phone };
  }

  it('opens in the viewer', async () => {
    const { pdf, phone } = await openSentPdf();

    expect(await loadDisplayedPdf(phone)).toEqual(pdf.content);
  });

  it('leaves no copy on the phone once displayed', async () => {
    const { phone } = await openSentPdf();

    await loadDisplayedPdf(phone);

    expect(phone.fileTransfer.files.size).toBe(0);
  });
});

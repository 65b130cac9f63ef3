import { screen, waitFor } from '@testing-library/react-native';
import {
  listIncidents,
  openFilledForm,
  sendReport,
  TEXT_LABEL,
} from '../../../../test/app/incidents';
import { network } from '../../../../test/app/network';
import { pressButton } from '../../../../test/app/renderApp';
import { createPhotoFile } from '../../../../test/app/sampleFiles';

async function failFirstOfTwoUploads() {
  const files = [createPhotoFile({ name: 'first.png' }), createPhotoFile({ name: 'second.png' })];
  const { tenant } = await openFilledForm({ files });
  network.intercept('POST /files', () => {
    network.restore('POST /files');
    return Response.json({ code: 'file_store_unavailable' }, { status: 503 });
  });
  await pressButton('Send report');
  await screen.findByText(/Files can’t be reached right now/);
  return tenant;
}

it('shows the reason and keeps the draft when a text file is renamed to .jpg', async () => {
  const file = { name: 'notes.jpg', contentType: 'image/jpeg', content: Buffer.from('Buy milk') };
  await openFilledForm({ files: [file] });

  await pressButton('Send report');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'notes.jpg: This isn’t a valid JPEG, PNG, HEIC or PDF file.',
  );
  expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue('The tap leaks');
  expect(screen.getByText('1 of 5')).toBeOnTheScreen();
});

it('reports a refused photo after the form was closed', async () => {
  await openFilledForm({ files: [createPhotoFile({ content: Buffer.from('Buy milk') })] });
  const releaseRequests = network.delayRequests('POST /files');
  await pressButton('Send report');
  await pressButton('Close');

  releaseRequests();

  expect(await screen.findByText(/^This isn’t a valid JPEG/)).toBeOnTheScreen();
});

it('marks a file over 15 MB as soon as it is picked', async () => {
  await openFilledForm({ files: [createPhotoFile({ content: Buffer.alloc(15_728_641) })] });

  expect(screen.getByRole('alert')).toHaveTextContent(
    'leak.png: This file is over 15 MB. Choose a smaller one.',
  );
});

it('keeps the accents of a file name', async () => {
  const { tenant } = await openFilledForm({
    files: [createPhotoFile({ name: 'fuite d’évier.png' })],
  });

  await sendReport();

  expect(await listIncidents(tenant)).toMatchObject([{ photos: [{ name: 'fuite d’évier.png' }] }]);
});

it('shows the progress of an upload', async () => {
  await openFilledForm();
  network.holdRequest('POST /files');

  await pressButton('Send report');

  expect(
    await screen.findByRole('progressbar', { name: 'Uploading leak.png', value: { now: 50 } }),
  ).toBeOnTheScreen();
});

it('retries a failed upload alone', async () => {
  await failFirstOfTwoUploads();

  await pressButton('Retry uploading first.png');

  await waitFor(() => expect(network.countRequests('POST /files')).toBe(3));
  await screen.findByRole('button', { name: 'Remove first.png' });
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  expect(network.requestLines).not.toContain('POST /incidents');
});

it('keeps the order of photos when the first one is uploaded last', async () => {
  const tenant = await failFirstOfTwoUploads();

  await sendReport();

  expect(await listIncidents(tenant)).toMatchObject([
    { photos: [{ name: 'first.png' }, { name: 'second.png' }] },
  ]);
});

it('uploads again after the server has deleted an unattached upload', async () => {
  await openFilledForm();
  network.answerWithProblem('POST /incidents', { status: 404, code: 'file_not_found' });
  await pressButton('Send report');
  await screen.findByText(/A file needs to be uploaded again/);
  network.restore('POST /incidents');

  await sendReport();

  expect(network.countRequests('POST /files')).toBe(2);
});

it('names a photo that the system has deleted from the phone', async () => {
  const { phone } = await openFilledForm();
  phone.fileTransfer.files.clear();

  await pressButton('Send report');

  expect(await screen.findByRole('alert')).toHaveTextContent(/leak.png is no longer on your phone/);
});

it('deletes the local files of a sent report', async () => {
  const { phone } = await openFilledForm();

  await sendReport();

  expect(phone.fileTransfer.files.size).toBe(0);
});

it('signs out and deletes the local files when an upload answers 401', async () => {
  const { phone } = await openFilledForm();
  network.answerWithProblem('POST /files', { status: 401, code: 'unauthorized' });

  await pressButton('Send report');

  await waitFor(() => expect(phone.secureStorage.values.size).toBe(0));
  expect(phone.fileTransfer.files.size).toBe(0);
});

import { screen, waitFor } from '@testing-library/react-native';
import { network } from '../../../../test/app/network';
import { pressButton } from '../../../../test/app/renderApp';
import { findSignInButton, openSettings } from '../../../../test/app/settings';

it('shares the archive from a temporary file', async () => {
  const { phone } = await openSettings();
  const { files, shareFile } = phone.fileTransfer;

  await pressButton('Download my data');

  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  const [uri] = shareFile.mock.lastCall;
  expect(uri).toMatch(/^temporary\/.+\.zip$/);
  expect(files.get(uri).toString()).toContain('json/account.json');
});

it('shares nothing when the transfer fails', async () => {
  const { phone } = await openSettings();
  jest.spyOn(phone.fileTransfer, 'downloadFile').mockRejectedValue(new Error('connection reset'));

  await pressButton('Download my data');

  await screen.findByText(/^The download didn’t finish/);
  expect(phone.fileTransfer.shareFile).not.toHaveBeenCalled();
});

it('asks the user to wait at the rate limit', async () => {
  await openSettings();
  network.answerWithProblem('POST /data-exports', { status: 429, code: 'rate_limited' });

  await pressButton('Download my data');

  expect(await screen.findByText(/^That’s a lot of requests/)).toBeOnTheScreen();
});

it('disables the deletion request during a download', async () => {
  const { phone } = await openSettings();
  jest.spyOn(phone.fileTransfer, 'downloadFile').mockReturnValue(new Promise(() => {}));
  await pressButton('Delete my account');

  await pressButton('Download my data');

  expect(
    await screen.findByRole('button', { name: 'Request deletion', disabled: true }),
  ).toBeOnTheScreen();
});

it('deletes an archive that arrives after sign-out', async () => {
  const { phone } = await openSettings();
  let finishDownload;
  const download = new Promise((resolve) => {
    finishDownload = resolve;
  });
  const downloadFile = jest.spyOn(phone.fileTransfer, 'downloadFile').mockReturnValue(download);
  const deleteFile = jest.spyOn(phone.fileTransfer, 'deleteFile');
  await pressButton('Download my data');
  await waitFor(() => expect(downloadFile).toHaveBeenCalled());
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await findSignInButton();

  finishDownload('temporary/archive.zip');

  await waitFor(() => expect(deleteFile).toHaveBeenCalledWith('temporary/archive.zip'));
  expect(phone.fileTransfer.shareFile).not.toHaveBeenCalled();
});

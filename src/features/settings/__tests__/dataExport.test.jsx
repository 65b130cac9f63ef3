import { screen, waitFor } from '@testing-library/react-native';
import { findSignInButton } from '../../../../test/app/auth';
import { network } from '../../../../test/app/network';
import { pressButton } from '../../../../test/app/renderApp';
import { openSettings } from '../../../../test/app/settings';

/** Returns the function that completes the download. */
function holdDownload({ fileTransfer }) {
  let resolveDownload;
  const download = new Promise((resolve) => {
    resolveDownload = resolve;
  });
  jest.spyOn(fileTransfer, 'downloadFile').mockReturnValue(download);
  return () => resolveDownload('temporary/archive.zip');
}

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

it('disables the deletion request until the download ends', async () => {
  const { phone } = await openSettings();
  const finishDownload = holdDownload(phone);
  await pressButton('Delete my account');

  await pressButton('Download my data');

  expect(
    await screen.findByRole('button', { name: 'Request deletion', disabled: true }),
  ).toBeOnTheScreen();
  finishDownload();
  await screen.findByRole('button', { name: 'Request deletion', disabled: false });
});

it('deletes an archive that arrives after sign-out', async () => {
  const { phone } = await openSettings();
  const finishDownload = holdDownload(phone);
  const deleteFile = jest.spyOn(phone.fileTransfer, 'deleteFile');
  await pressButton('Download my data');
  await waitFor(() => expect(phone.fileTransfer.downloadFile).toHaveBeenCalled());
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await findSignInButton();

  finishDownload();

  await waitFor(() => expect(deleteFile).toHaveBeenCalledWith('temporary/archive.zip'));
  expect(phone.fileTransfer.shareFile).not.toHaveBeenCalled();
});

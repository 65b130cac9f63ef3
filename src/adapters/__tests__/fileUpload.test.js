import { File, Paths, UploadType } from 'expo-file-system';
import { fileTransfer } from '../fileTransfer';

jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));

async function captureUploadOptions(onProgress) {
  const upload = jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status: 201 });
  await fileTransfer.uploadFile({
    url: 'https://api.invalid/files',
    headers: { Authorization: 'Bearer token' },
    file: { uri: 'file:///1.pdf', name: 'pièce d’identité.pdf', contentType: 'application/pdf' },
    onProgress,
  });
  return upload.mock.lastCall[1];
}

it('uploads a multipart form with the name in its own field', async () => {
  expect(await captureUploadOptions()).toMatchObject({
    headers: { Authorization: 'Bearer token' },
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    parameters: { name: 'pièce d’identité.pdf' },
  });
});

it('uploads in a foreground session', async () => {
  expect(await captureUploadOptions()).toMatchObject({ sessionType: 'foreground' });
});

it('reports progress as a fraction', async () => {
  const onProgress = jest.fn();
  const options = await captureUploadOptions(onProgress);

  options.onProgress({ bytesSent: 250, totalBytes: 1000 });

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

it('decodes base64 into a temporary file', async () => {
  const { uri, byteCount } = await fileTransfer.writeTemporaryFile('UGFsaWVy');

  expect(await new File(uri).text()).toBe('Palier');
  expect(byteCount).toBe(6);
});

it("deletes a picker's abandoned copy with the app's files", async () => {
  const abandonedCopy = new File(Paths.cache, 'ImagePicker', 'passport.jpg');
  abandonedCopy.create({ intermediates: true });

  await fileTransfer.deleteAllFiles();

  expect(abandonedCopy.exists).toBe(false);
});

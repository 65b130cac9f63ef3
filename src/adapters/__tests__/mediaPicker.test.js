import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';
import { mediaPicker } from '../mediaPicker';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

function writeCacheFile(name, text) {
  const file = new File(Paths.cache, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file.uri;
}

function mockPickerResult(
  picker,
  { name, mimeType } = { name: 'IMG_1.heic', mimeType: 'image/heic' },
) {
  const uri = writeCacheFile('picked', 'original');
  picker.mockResolvedValue({ canceled: false, assets: [{ uri, name, mimeType }] });
}

function mockDecodedImage(size = { width: 4032, height: 3024 }) {
  const image = {
    ...size,
    release: jest.fn(),
    saveAsync: async () => ({ uri: writeCacheFile('manipulated', 'resized') }),
  };
  const context = {
    renderAsync: jest.fn(async () => image),
    resize: jest.fn(() => context),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

it.each([
  [{ width: 4032, height: 3024 }, { width: 2000 }],
  [{ width: 3024, height: 4032 }, { height: 2000 }],
])('resizes a photo of %j to %j', async (size, expectedSize) => {
  mockPickerResult(launchCameraAsync);
  const context = mockDecodedImage(size);

  await mediaPicker.takePhoto();

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

it('does not enlarge a small photo', async () => {
  mockPickerResult(launchImageLibraryAsync);
  const context = mockDecodedImage({ width: 800, height: 600 });

  await mediaPicker.pickPhotos({ maxCount: 1 });

  expect(context.resize).not.toHaveBeenCalled();
});

it('moves the resized photo to the document directory', async () => {
  mockPickerResult(launchCameraAsync);
  mockDecodedImage();

  const [photo] = await mediaPicker.takePhoto();

  expect(photo).toEqual({
    uri: expect.stringContaining(Paths.join(Paths.document, 'palier/attachments')),
    name: 'photo.jpg',
    contentType: 'image/jpeg',
    byteCount: 7,
  });
  expect(await new File(photo.uri).text()).toBe('resized');
});

it('leaves no copy in the cache directory', async () => {
  mockPickerResult(launchCameraAsync);
  mockDecodedImage();

  await mediaPicker.takePhoto();

  expect(Paths.cache.list()).toEqual([]);
});

it('keeps the original of an image that the phone cannot decode', async () => {
  mockPickerResult(getDocumentAsync);
  mockDecodedImage().renderAsync.mockRejectedValue(new Error('Could not load the image'));

  const [file] = await mediaPicker.pickFiles({ maxCount: 1 });

  expect(await new File(file.uri).text()).toBe('original');
});

it('keeps the name and the bytes of a PDF', async () => {
  mockPickerResult(getDocumentAsync, { name: 'pièce d’identité.pdf', mimeType: 'application/pdf' });

  const [file] = await mediaPicker.pickFiles({ maxCount: 1 });

  expect(file.name).toBe('pièce d’identité.pdf');
  expect(await new File(file.uri).text()).toBe('original');
});

it('returns no file after a cancellation', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await mediaPicker.pickPhotos({ maxCount: 3 })).toEqual([]);
});

it('recovers the photo of a destroyed activity', async () => {
  mockPickerResult(getPendingResultAsync);
  mockDecodedImage();

  expect(await mediaPicker.recoverPhotos()).toMatchObject([{ name: 'photo.jpg' }]);
});

it('recovers nothing when there is no pending result', async () => {
  getPendingResultAsync.mockResolvedValue(null);

  expect(await mediaPicker.recoverPhotos()).toEqual([]);
});

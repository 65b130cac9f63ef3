import { randomUUID } from 'node:crypto';

/**
 * Pickers that return what a test has queued, and act as cancelled otherwise. A queued file is
 * `{ name, contentType, content }`, as `createPhotoFile` in ./sampleFiles returns.
 */
export function createMemoryMediaPicker(storedFiles) {
  const queuedFiles = [];
  const interruptedFiles = [];
  let isCameraAllowed = true;

  function storeFile({ name, contentType, content }) {
    const uri = `attachments/${randomUUID()}/${name}`;
    storedFiles.set(uri, content);
    return { uri, name, contentType, byteCount: content.length };
  }

  const takeQueuedFiles = async () => queuedFiles.splice(0).map(storeFile);
  const takePhoto = jest.fn(takeQueuedFiles);
  const pickFiles = jest.fn(takeQueuedFiles);

  return {
    requestCameraAccess: async () => isCameraAllowed,
    takePhoto,
    pickPhotos: jest.fn(takeQueuedFiles),
    pickFiles,
    recoverPhotos: async () => interruptedFiles.splice(0).map(storeFile),

    /** The next picker, of any source, returns `files`. */
    queueFiles: (...files) => queuedFiles.push(...files),
    /** The next file picker never returns, as while large photos are being resized. */
    holdFilePicker: () => pickFiles.mockReturnValueOnce(new Promise(() => {})),
    denyCamera() {
      isCameraAllowed = false;
    },
    /** The next camera never returns, as when Android kills the app, and `file` is recoverable. */
    interruptCamera(file) {
      takePhoto.mockImplementationOnce(() => {
        interruptedFiles.push(file);
        return new Promise(() => {});
      });
    },
  };
}

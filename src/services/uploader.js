/** @import { File } from './apiTypes' */
import { noop } from 'es-toolkit/function';
import { MAX_UPLOAD_BYTES } from '../config/uploads';
import { ApiError } from './apiError';
import { createUploadAdapter } from './uploadAdapter';

/** The error code of a local file that the server is certain to refuse, else null. */
export function findRefusalCode(file) {
  return file.byteCount > MAX_UPLOAD_BYTES ? 'file_too_large' : null;
}

export function createUploader({ httpClient, fileTransfer }) {
  /**
   * Uploads `{ uri, name, contentType, byteCount }`. `onProgress` receives 0 to 1.
   * @returns {Promise<File>}
   */
  async function uploadFile(file, onProgress = noop) {
    const refusalCode = findRefusalCode(file);
    if (refusalCode) throw new ApiError({ code: refusalCode });
    // The upload adapter would report a missing file as a network failure.
    if (!(await fileTransfer.hasFile(file.uri))) throw new ApiError({ code: 'local_file_missing' });

    const adapter = createUploadAdapter({ fileTransfer, file, onProgress });
    return httpClient.post('/files', undefined, { adapter });
  }

  /** @returns {Promise<File>} */
  async function uploadBase64({ base64, name, contentType }) {
    const temporaryFile = await fileTransfer.writeTemporaryFile(base64);
    try {
      return await uploadFile({ ...temporaryFile, name, contentType });
    } finally {
      await fileTransfer.deleteFile(temporaryFile.uri);
    }
  }

  return { uploadFile, uploadBase64 };
}

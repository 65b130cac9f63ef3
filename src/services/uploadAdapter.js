import { AxiosError } from 'axios';

/**
 * Returns an axios adapter that streams `file` from disk with the phone's native uploader. The
 * request keeps the HTTP client's interceptors: the token, the offline check and the 401 handling.
 */
export function createUploadAdapter({ fileTransfer, file, onProgress }) {
  return async function sendFile(config) {
    // The native uploader writes this header, with the multipart boundary.
    config.headers.delete('Content-Type');
    const url = `${config.baseURL}${config.url}`;
    const request = { url, file, onProgress, headers: { ...config.headers.toJSON() } };
    const { status, headers, body } = await fileTransfer.uploadFile(request).catch((error) => {
      throw AxiosError.from(error, AxiosError.ERR_NETWORK, config);
    });

    const response = { status, headers, data: body, config };
    if (config.validateStatus(status)) return response;
    const message = `upload failed with status ${status}`;
    throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };
}

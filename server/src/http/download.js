import { pipeline } from 'node:stream/promises';
import contentDisposition from 'content-disposition';

export async function sendDownload(response, { stream, name, contentType, byteCount, isPublic }) {
  response.type(contentType);
  response.set('Content-Disposition', contentDisposition(name, { type: 'inline' }));
  if (byteCount) response.set('Content-Length', String(byteCount));
  if (isPublic) response.set('Cache-Control', 'public, max-age=31536000, immutable');
  // The URL is the credential, and mail clients and back offices embed it from other origins.
  response.set('Cross-Origin-Resource-Policy', 'cross-origin');

  try {
    await pipeline(stream, response);
  } catch (error) {
    const isCancelledByClient = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (!isCancelledByClient) throw error;
  }
}

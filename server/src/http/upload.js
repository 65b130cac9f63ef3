import { finished } from 'node:stream';
import multer from 'multer';
import { ContentTooLargeError, ValidationError } from '../errors.js';
import { createSpoolDirectory, deleteSpoolDirectory } from './uploadSpool.js';

const MAX_UPLOAD_BYTES = 15 * 1024 * 1024;
const MAX_TEXT_FIELD_COUNT = 10;
const MAX_TEXT_FIELD_BYTES = 1024;

// Uploads are spooled to the temporary directory, so that concurrent ones do not fill the memory.
const parseMultipartBody = multer({
  storage: multer.diskStorage({
    destination: (request, _file, callback) => callback(null, request.spoolDirectory),
  }),
  defParamCharset: 'utf8',
  limits: {
    fileSize: MAX_UPLOAD_BYTES,
    files: 1,
    fields: MAX_TEXT_FIELD_COUNT,
    fieldSize: MAX_TEXT_FIELD_BYTES,
  },
}).single('file');

function convertUploadError(error) {
  if (error.code === 'LIMIT_FILE_SIZE') {
    return new ContentTooLargeError('file_too_large', `file exceeds ${MAX_UPLOAD_BYTES} bytes`);
  }
  // A failed system call is the server's fault. Any other error describes a malformed body.
  if (error.syscall) return error;
  return new ValidationError([{ field: error.field ?? 'file', message: error.message }]);
}

/** Returns the middleware that exposes the multipart field `file` until the response closes. */
export function createUploadParser(dependencies) {
  return async (request, response, next) => {
    request.spoolDirectory = await createSpoolDirectory();
    // Unlike a 'close' listener, this also runs when the client has already disconnected.
    finished(response, () => deleteSpoolDirectory(dependencies, request.spoolDirectory));

    parseMultipartBody(request, response, (error) => {
      if (error) return next(convertUploadError(error));
      if (!request.file) {
        return next(new ValidationError([{ field: 'file', message: 'is required' }]));
      }
      return next();
    });
  };
}

import { fileTypeFromFile } from 'file-type';
import pLimit from 'p-limit';
import { ProblemError, UnsupportedMediaError } from '../../errors.js';
import { enforceRateLimit } from '../../http/rateLimits.js';
import { normalizeFileName } from './fileNames.js';
import { storeFile } from './files.service.js';
import { prepareHeic, prepareJpeg, preparePng } from './imageUploads.js';
import { preparePdf } from './pdfUploads.js';
import { presentFile } from './signedUrls.js';

// Bounds the process's memory: the other uploads wait on disk.
const MAX_CONCURRENT_UPLOAD_COUNT = 2;
const BYTES_PER_MEGABYTE = 1024 * 1024;
const UPLOAD_MEGABYTES_PER_USER = {
  name: 'upload_megabytes_per_user',
  quota: 500,
  windowSeconds: 24 * 3600,
};

const PREPARERS_BY_DETECTED_TYPE = {
  'image/jpeg': prepareJpeg,
  'image/png': preparePng,
  'image/apng': preparePng,
  'image/heic': prepareHeic,
  'image/heif': prepareHeic,
  'application/pdf': preparePdf,
};

const limitConcurrency = pLimit(MAX_CONCURRENT_UPLOAD_COUNT);

async function detectSupportedType(path) {
  const detectedType = (await fileTypeFromFile(path))?.mime;
  if (!PREPARERS_BY_DETECTED_TYPE[detectedType]) {
    throw new UnsupportedMediaError('unsupported_file_type', 'file must be JPEG, PNG, HEIC or PDF');
  }
  return detectedType;
}

async function prepareFile(path, detectedType) {
  try {
    return await PREPARERS_BY_DETECTED_TYPE[detectedType](path);
  } catch (error) {
    if (error instanceof ProblemError || error.syscall) throw error;
    const detail = `file cannot be decoded as ${detectedType}`;
    throw new UnsupportedMediaError('file_unreadable', detail, error);
  }
}

function enforceUploadVolume(dependencies, { userId, byteCount }) {
  // Rounding up also limits the number of small files.
  const cost = Math.ceil(byteCount / BYTES_PER_MEGABYTE);
  return enforceRateLimit(dependencies, {
    limit: UPLOAD_MEGABYTES_PER_USER,
    subject: userId,
    cost,
  });
}

export async function uploadFile(dependencies, { uploader, path, name, byteCount }) {
  const { userId } = uploader;
  if (userId) await enforceUploadVolume(dependencies, { userId, byteCount });

  const detectedType = await detectSupportedType(path);
  const summary = await limitConcurrency(async () => {
    const file = await prepareFile(path, detectedType);
    const storedName = normalizeFileName(name, file.contentType);
    return storeFile(dependencies, { ...file, uploader, name: storedName });
  });
  return presentFile(dependencies, summary);
}

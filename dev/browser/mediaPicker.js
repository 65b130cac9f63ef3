import { UPLOAD_CONTENT_TYPES } from '../../src/config/uploads';
import { storeLocalFile } from './localFiles';

const PREVIEW_WIDTH_PIXELS = 480;
const PREVIEW_JPEG_QUALITY = 0.7;

async function renderPreview(file) {
  const bitmap = await createImageBitmap(file, {
    resizeWidth: PREVIEW_WIDTH_PIXELS,
    resizeQuality: 'high',
  });
  const { width, height } = bitmap;
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  canvas.getContext('2d').drawImage(bitmap, 0, 0);
  return canvas.toDataURL('image/jpeg', PREVIEW_JPEG_QUALITY);
}

async function importFile(file) {
  // A PDF, a HEIC or a damaged image has no preview in a browser.
  const previewUrl = await renderPreview(file).catch(() => undefined);
  return { ...(await storeLocalFile(file, previewUrl)), name: file.name, contentType: file.type };
}

async function openFileInput(attributes) {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...attributes });
  await new Promise((resolve) => {
    Object.assign(input, { onchange: resolve, oncancel: resolve }).click();
  });
  return Promise.all([...input.files].map(importFile));
}

export const mediaPicker = {
  async requestCameraAccess() {
    const { state } = await navigator.permissions.query({ name: 'camera' });
    return state === 'granted';
  },
  takePhoto: () => openFileInput({ accept: 'image/*', capture: 'environment' }),
  pickPhotos: ({ maxCount }) => openFileInput({ accept: 'image/*', multiple: maxCount > 1 }),
  pickFiles: ({ maxCount }) =>
    openFileInput({ accept: UPLOAD_CONTENT_TYPES.join(), multiple: maxCount > 1 }),
  recoverPhotos: async () => [],
};

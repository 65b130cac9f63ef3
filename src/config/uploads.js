export const MAX_UPLOAD_BYTES = 15 * 1024 * 1024;
export const MAX_IMAGE_EDGE_PIXELS = 2000;
export const UPLOAD_CONTENT_TYPES = [
  'application/pdf',
  'image/jpeg',
  'image/png',
  'image/heic',
  'image/heif',
];

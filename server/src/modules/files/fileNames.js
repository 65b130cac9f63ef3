import { JPEG_CONTENT_TYPE, PDF_CONTENT_TYPE, PNG_CONTENT_TYPE } from './contentTypes.js';

// Phones save a download under its name, and their file systems allow 255 bytes.
const MAX_STEM_BYTES = 200;
const DEFAULT_STEM = 'file';
const DIRECTORY_PATTERN = /^.*[/\\]/s;
const CONTROL_CHARACTER_PATTERN = /[\p{Control}\p{Bidi_Control}]/gu;
const UPLOAD_EXTENSION_PATTERN = /\.(jpe?g|png|hei[cf]|pdf)$/i;

const EXTENSIONS_BY_CONTENT_TYPE = {
  [JPEG_CONTENT_TYPE]: ['.jpg', '.jpeg'],
  [PNG_CONTENT_TYPE]: ['.png'],
  [PDF_CONTENT_TYPE]: ['.pdf'],
};

function truncateUtf8(text, maxByteCount) {
  const { read: codeUnitCount } = new TextEncoder().encodeInto(text, new Uint8Array(maxByteCount));
  return text.slice(0, codeUnitCount);
}

function selectExtension(name, contentType) {
  const validExtensions = EXTENSIONS_BY_CONTENT_TYPE[contentType];
  const extension = UPLOAD_EXTENSION_PATTERN.exec(name)?.[0];
  return validExtensions.includes(extension?.toLowerCase()) ? extension : validExtensions[0];
}

/** Returns `name` as one path segment whose extension matches `contentType`. */
export function normalizeFileName(name, contentType) {
  const baseName = name
    .normalize('NFC')
    .replace(DIRECTORY_PATTERN, '')
    .replace(CONTROL_CHARACTER_PATTERN, '')
    .trim();
  const stem = truncateUtf8(baseName.replace(UPLOAD_EXTENSION_PATTERN, ''), MAX_STEM_BYTES).trim();
  return `${stem || DEFAULT_STEM}${selectExtension(baseName, contentType)}`;
}

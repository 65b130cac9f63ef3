const REFUSAL_CODES = [
  'file_too_large',
  'file_unreadable',
  'image_too_large',
  'local_file_missing',
  'pdf_password_protected',
  'unsupported_file_type',
];

/** True when the file itself is the cause, so that a retry would fail in the same way. */
export function isFileRefused(errorCode) {
  return REFUSAL_CODES.includes(errorCode);
}

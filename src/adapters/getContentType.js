const CONTENT_TYPES_BY_EXTENSION = {
  '.csv': 'text/csv',
  '.pdf': 'application/pdf',
  '.zip': 'application/zip',
};

/** On Android, `file.type` is null when the name has a space or an accent. */
export function getContentType(file) {
  return CONTENT_TYPES_BY_EXTENSION[file.extension.toLowerCase()] ?? 'application/octet-stream';
}

export const JPEG_CONTENT_TYPE = 'image/jpeg';
export const PNG_CONTENT_TYPE = 'image/png';
export const PDF_CONTENT_TYPE = 'application/pdf';
export const CSV_CONTENT_TYPE = 'text/csv';
export const IMAGE_CONTENT_TYPES = [JPEG_CONTENT_TYPE, PNG_CONTENT_TYPE];
export const STORED_CONTENT_TYPES = [...IMAGE_CONTENT_TYPES, PDF_CONTENT_TYPE];
// Only the server writes CSV files, and no record can attach one.
export const DOWNLOAD_CONTENT_TYPES = [...STORED_CONTENT_TYPES, CSV_CONTENT_TYPE];

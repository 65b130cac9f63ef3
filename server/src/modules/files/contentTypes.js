export const PDF_CONTENT_TYPE = 'application/pdf';
export const IMAGE_CONTENT_TYPES = ['image/jpeg', 'image/png'];
export const STORED_CONTENT_TYPES = [...IMAGE_CONTENT_TYPES, PDF_CONTENT_TYPE];

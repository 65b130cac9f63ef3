import { DOWNLOAD_CONTENT_TYPES, IMAGE_CONTENT_TYPES } from '../files/contentTypes.js';
import { fileParamsSchema } from '../files/files.schemas.js';
import { signedUrlQuerySchema } from './downloads.schemas.js';
import { openLogoDownload, openSignedDownload } from './downloads.service.js';

export const downloadRoutes = [
  {
    method: 'get',
    path: '/files/:key/content',
    operationId: 'downloadFile',
    summary: 'Download a file through its signed URL',
    access: 'public',
    params: fileParamsSchema,
    query: signedUrlQuerySchema,
    response: { status: 200, contentTypes: DOWNLOAD_CONTENT_TYPES },
    errors: {
      403: ['url_signature_invalid', 'url_expired'],
      404: ['not_found'],
      429: ['rate_limited'],
      503: ['file_store_unavailable'],
    },
    handle: (dependencies, { params, query }) =>
      openSignedDownload(dependencies, { ...query, fileKey: params.key }),
  },
  {
    method: 'get',
    path: '/logos/:key',
    operationId: 'downloadLogo',
    summary: "Download a landlord's logo, which e-mails and the app's cache refer to",
    access: 'public',
    params: fileParamsSchema,
    response: { status: 200, contentTypes: IMAGE_CONTENT_TYPES },
    errors: { 404: ['not_found'], 503: ['file_store_unavailable'] },
    handle: (dependencies, { params }) => openLogoDownload(dependencies, { fileKey: params.key }),
  },
];

import { dataExportQuerySchema, dataExportSchema } from './dataExport.schemas.js';
import { createDataExport, openDataExport } from './dataExport.service.js';
import { ZIP_CONTENT_TYPE } from './zipStream.js';

export const dataExportRoutes = [
  {
    method: 'post',
    path: '/data-exports',
    operationId: 'createDataExport',
    summary: "Get a signed URL for a ZIP of the user's records and files",
    access: 'user',
    response: { status: 201, schema: dataExportSchema },
    handle: (dependencies, { caller }) => createDataExport(dependencies, caller),
  },
  {
    method: 'get',
    path: '/data-exports/content',
    operationId: 'downloadDataExport',
    summary: "Stream a user's ZIP through its signed URL",
    access: 'public',
    query: dataExportQuerySchema,
    response: { status: 200, contentTypes: [ZIP_CONTENT_TYPE] },
    errors: { 403: ['url_signature_invalid', 'url_expired'], 429: ['rate_limited'] },
    handle: (dependencies, { query }) => openDataExport(dependencies, query),
  },
];

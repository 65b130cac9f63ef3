import { fileParamsSchema, fileSchema, uploadFieldsSchema } from './files.schemas.js';
import { getLandlordFile, getUserFile } from './files.service.js';
import { uploadFile } from './uploads.service.js';

const uploadRoute = {
  method: 'post',
  summary: 'Upload a JPEG, PNG, HEIC or PDF file of at most 15 MB',
  bodyFormat: 'multipart',
  body: uploadFieldsSchema,
  response: { status: 201, schema: fileSchema },
  errors: {
    413: ['file_too_large', 'image_too_large'],
    415: ['unsupported_file_type', 'file_unreadable', 'pdf_password_protected'],
    503: ['file_store_unavailable'],
  },
  handle: (dependencies, { caller, body, file }) =>
    uploadFile(dependencies, {
      uploader: caller,
      path: file.path,
      byteCount: file.size,
      name: body.name ?? file.originalname,
    }),
};

export const fileRoutes = [
  { ...uploadRoute, path: '/files', operationId: 'uploadFile', access: 'user' },
  {
    method: 'get',
    path: '/files/:key/url',
    operationId: 'getFileUrl',
    summary: 'Get a signed URL, valid for 10 minutes',
    access: 'user',
    params: fileParamsSchema,
    response: { status: 200, schema: fileSchema },
    handle: (dependencies, { caller, params }) =>
      getUserFile(dependencies, { userId: caller.userId, fileKey: params.key }),
  },
  { ...uploadRoute, path: '/admin/files', operationId: 'adminUploadFile', access: 'admin' },
  {
    method: 'get',
    path: '/admin/files/:key/url',
    operationId: 'adminGetFileUrl',
    summary: 'Get a signed URL, valid for 10 minutes',
    access: 'admin',
    params: fileParamsSchema,
    response: { status: 200, schema: fileSchema },
    handle: (dependencies, { caller, params }) =>
      getLandlordFile(dependencies, { landlordId: caller.landlordId, fileKey: params.key }),
  },
];

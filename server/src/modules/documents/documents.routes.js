import { idParamsSchema } from '../../http/fieldSchemas.js';
import { createPageSchema } from '../../http/pagination.js';
import {
  documentChangesSchema,
  documentListQuerySchema,
  documentSchema,
  newDocumentSchema,
  newSignatureSchema,
  userDocumentListQuerySchema,
} from './documents.schemas.js';
import {
  createDocument,
  deleteDocument,
  getDocument,
  getUserDocument,
  listDocuments,
  listUserDocuments,
  updateDocument,
} from './documents.service.js';
import { signDocument } from './signatures.service.js';

export const SIGNATURE_ERRORS = {
  400: ['signature_blank'],
  404: ['file_not_found'],
  409: ['already_signed', 'document_not_signable', 'document_changed'],
  503: ['file_store_unavailable'],
};

export const documentRoutes = [
  {
    method: 'get',
    path: '/documents',
    operationId: 'listDocuments',
    summary: 'List personal documents and those of the lease, the ones that need the user first',
    access: 'user',
    query: userDocumentListQuerySchema,
    response: { status: 200, schema: createPageSchema(documentSchema) },
    handle: (dependencies, { caller, query }) =>
      listUserDocuments(dependencies, { ...query, userId: caller.userId, leaseId: caller.leaseId }),
  },
  {
    method: 'get',
    path: '/documents/:id',
    operationId: 'getDocument',
    summary: 'Get a document',
    access: 'user',
    params: idParamsSchema,
    response: { status: 200, schema: documentSchema },
    handle: (dependencies, { caller, params }) =>
      getUserDocument(dependencies, { userId: caller.userId, documentId: params.id }),
  },
  {
    method: 'post',
    path: '/documents/:id/signatures',
    operationId: 'signDocument',
    summary: 'Sign a document',
    access: 'user',
    params: idParamsSchema,
    body: newSignatureSchema,
    acceptsIdempotencyKey: true,
    writesPdf: true,
    response: { status: 201, schema: documentSchema },
    errors: SIGNATURE_ERRORS,
    handle: (dependencies, { caller: { landlordId, userId }, params, body }) =>
      signDocument(dependencies, { ...body, landlordId, userId, documentId: params.id }),
  },
  {
    method: 'post',
    path: '/admin/documents',
    operationId: 'adminCreateDocument',
    summary: 'Share a PDF, send it for signature, or request a document',
    access: 'admin',
    body: newDocumentSchema,
    acceptsIdempotencyKey: true,
    response: { status: 201, schema: documentSchema },
    errors: { 404: ['file_not_found'], 409: ['no_signers'] },
    handle: (dependencies, { caller, body }) =>
      createDocument(dependencies, { ...body, landlordId: caller.landlordId }),
  },
  {
    method: 'get',
    path: '/admin/documents',
    operationId: 'adminListDocuments',
    summary: 'List documents, newest first',
    access: 'admin',
    query: documentListQuerySchema,
    response: { status: 200, schema: createPageSchema(documentSchema) },
    handle: (dependencies, { caller, query }) =>
      listDocuments(dependencies, { ...query, landlordId: caller.landlordId }),
  },
  {
    method: 'get',
    path: '/admin/documents/:id',
    operationId: 'adminGetDocument',
    summary: 'Get a document',
    access: 'admin',
    params: idParamsSchema,
    response: { status: 200, schema: documentSchema },
    handle: (dependencies, { caller, params }) =>
      getDocument(dependencies, { landlordId: caller.landlordId, documentId: params.id }),
  },
  {
    method: 'patch',
    path: '/admin/documents/:id',
    operationId: 'adminUpdateDocument',
    summary: 'Correct a document that has no signature; a new file publishes it again',
    access: 'admin',
    params: idParamsSchema,
    body: documentChangesSchema,
    response: { status: 200, schema: documentSchema },
    errors: {
      404: ['file_not_found'],
      409: ['document_frozen', 'file_not_replaceable', 'no_signers'],
    },
    handle: (dependencies, { caller: { landlordId }, params, body }) =>
      updateDocument(dependencies, { landlordId, documentId: params.id, changes: body }),
  },
  {
    method: 'delete',
    path: '/admin/documents/:id',
    operationId: 'adminDeleteDocument',
    summary: 'Delete a document that is not fully signed',
    access: 'admin',
    params: idParamsSchema,
    response: { status: 204 },
    errors: { 409: ['document_frozen', 'document_in_use'] },
    handle: (dependencies, { caller, params }) =>
      deleteDocument(dependencies, { landlordId: caller.landlordId, documentId: params.id }),
  },
];

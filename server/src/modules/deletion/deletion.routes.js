import { idParamsSchema } from '../../http/fieldSchemas.js';
import { createPageSchema } from '../../http/pagination.js';
import { deletionRequestListQuerySchema, deletionRequestSchema } from './deletion.schemas.js';
import {
  completeDeletionRequest,
  getDeletionRequest,
  listDeletionRequests,
  requestDeletion,
} from './deletion.service.js';

export const deletionRoutes = [
  {
    method: 'post',
    path: '/deletion-requests',
    operationId: 'requestDeletion',
    summary: 'Request deletion of the account and end its sessions; a repeat returns the request',
    access: 'user',
    response: { status: 201, schema: deletionRequestSchema },
    handle: (dependencies, { caller }) => requestDeletion(dependencies, caller),
  },
  {
    method: 'get',
    path: '/admin/deletion-requests',
    operationId: 'adminListDeletionRequests',
    summary: 'List deletion requests, newest first',
    access: 'admin',
    query: deletionRequestListQuerySchema,
    response: { status: 200, schema: createPageSchema(deletionRequestSchema) },
    handle: (dependencies, { caller, query }) =>
      listDeletionRequests(dependencies, { ...query, landlordId: caller.landlordId }),
  },
  {
    method: 'get',
    path: '/admin/deletion-requests/:id',
    operationId: 'adminGetDeletionRequest',
    summary: 'Get a deletion request',
    access: 'admin',
    params: idParamsSchema,
    response: { status: 200, schema: deletionRequestSchema },
    handle: (dependencies, { caller, params }) =>
      getDeletionRequest(dependencies, { landlordId: caller.landlordId, requestId: params.id }),
  },
  {
    method: 'post',
    path: '/admin/deletion-requests/:id/completion',
    operationId: 'adminCompleteDeletionRequest',
    summary: 'Erase the account, its records and its files; a repeat changes nothing',
    access: 'admin',
    params: idParamsSchema,
    writesPdf: true,
    response: { status: 200, schema: deletionRequestSchema },
    errors: { 409: ['payment_in_progress'], 503: ['file_store_unavailable'] },
    handle: (dependencies, { caller, params }) =>
      completeDeletionRequest(dependencies, {
        landlordId: caller.landlordId,
        requestId: params.id,
      }),
  },
];

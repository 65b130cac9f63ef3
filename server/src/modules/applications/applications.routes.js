import { idParamsSchema, idSchema } from '../../http/fieldSchemas.js';
import { createPageSchema } from '../../http/pagination.js';
import {
  applicationChangesSchema,
  applicationListQuerySchema,
  applicationSchema,
  newApplicationSchema,
  newPiecesSchema,
} from './applications.schemas.js';
import {
  addPieces,
  createApplication,
  deleteApplication,
  deletePiece,
  getApplication,
  getNewestApplication,
  listApplications,
  updateApplication,
} from './applications.service.js';

export const applicationRoutes = [
  {
    method: 'get',
    path: '/application',
    operationId: 'getApplication',
    summary: "Get the user's newest application",
    access: 'user',
    response: { status: 200, schema: applicationSchema },
    handle: (dependencies, { caller }) =>
      getNewestApplication(dependencies, { userId: caller.userId }),
  },
  {
    method: 'post',
    path: '/admin/applications',
    operationId: 'adminCreateApplication',
    summary: 'Create the application of an invited user, and request its pieces',
    access: 'admin',
    body: newApplicationSchema,
    acceptsIdempotencyKey: true,
    response: { status: 201, schema: applicationSchema },
    handle: (dependencies, { caller, body }) =>
      createApplication(dependencies, { ...body, landlordId: caller.landlordId }),
  },
  {
    method: 'get',
    path: '/admin/applications',
    operationId: 'adminListApplications',
    summary: 'List applications, newest first',
    access: 'admin',
    query: applicationListQuerySchema,
    response: { status: 200, schema: createPageSchema(applicationSchema) },
    handle: (dependencies, { caller, query }) =>
      listApplications(dependencies, { ...query, landlordId: caller.landlordId }),
  },
  {
    method: 'get',
    path: '/admin/applications/:id',
    operationId: 'adminGetApplication',
    summary: 'Get an application',
    access: 'admin',
    params: idParamsSchema,
    response: { status: 200, schema: applicationSchema },
    handle: (dependencies, { caller, params }) =>
      getApplication(dependencies, { landlordId: caller.landlordId, applicationId: params.id }),
  },
  {
    method: 'patch',
    path: '/admin/applications/:id',
    operationId: 'adminUpdateApplication',
    summary: "Change an application's status or title",
    access: 'admin',
    params: idParamsSchema,
    body: applicationChangesSchema,
    response: { status: 200, schema: applicationSchema },
    handle: (dependencies, { caller: { landlordId }, params, body }) =>
      updateApplication(dependencies, { landlordId, applicationId: params.id, changes: body }),
  },
  {
    method: 'delete',
    path: '/admin/applications/:id',
    operationId: 'adminDeleteApplication',
    summary: 'Delete an application with its pieces and their files',
    access: 'admin',
    params: idParamsSchema,
    response: { status: 204 },
    handle: (dependencies, { caller, params }) =>
      deleteApplication(dependencies, { landlordId: caller.landlordId, applicationId: params.id }),
  },
  {
    method: 'post',
    path: '/admin/applications/:id/pieces',
    operationId: 'adminAddApplicationPieces',
    summary: 'Request more pieces',
    access: 'admin',
    params: idParamsSchema,
    body: newPiecesSchema,
    acceptsIdempotencyKey: true,
    response: { status: 201, schema: applicationSchema },
    errors: { 409: ['application_declined'] },
    handle: (dependencies, { caller, params, body }) =>
      addPieces(dependencies, { ...body, landlordId: caller.landlordId, applicationId: params.id }),
  },
  {
    method: 'delete',
    path: '/admin/applications/:id/pieces/:documentId',
    operationId: 'adminDeleteApplicationPiece',
    summary: 'Delete a piece that is no longer required',
    access: 'admin',
    params: idParamsSchema.extend({ documentId: idSchema }),
    response: { status: 204 },
    handle: (dependencies, { caller: { landlordId }, params: { id, documentId } }) =>
      deletePiece(dependencies, { landlordId, applicationId: id, documentId }),
  },
];

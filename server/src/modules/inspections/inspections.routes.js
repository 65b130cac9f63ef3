import { idParamsSchema } from '../../http/fieldSchemas.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { SIGNATURE_ERRORS } from '../documents/documents.routes.js';
import { createAddendum } from './addenda.service.js';
import {
  createInspection,
  deleteInspection,
  publishInspection,
  updateInspection,
} from './inspectionEditing.service.js';
import {
  addendumSchema,
  inspectionChangesSchema,
  inspectionListQuerySchema,
  inspectionSchema,
  inspectionSignatureSchema,
  newAddendumSchema,
  newInspectionSchema,
} from './inspections.schemas.js';
import {
  getInspection,
  getUserInspection,
  listInspections,
  listUserInspections,
  signInspection,
} from './inspections.service.js';

export const inspectionRoutes = [
  {
    method: 'get',
    path: '/inspections',
    operationId: 'listInspections',
    summary: "List the lease's published inspections, newest first",
    access: 'tenant',
    query: pageQuerySchema,
    response: { status: 200, schema: createPageSchema(inspectionSchema) },
    handle: (dependencies, { caller: { userId, leaseId }, query }) =>
      listUserInspections(dependencies, { ...query, userId, leaseId }),
  },
  {
    method: 'get',
    path: '/inspections/:id',
    operationId: 'getInspection',
    summary: 'Get a published inspection',
    access: 'tenant',
    params: idParamsSchema,
    response: { status: 200, schema: inspectionSchema },
    handle: (dependencies, { caller, params }) =>
      getUserInspection(dependencies, { userId: caller.userId, inspectionId: params.id }),
  },
  {
    method: 'post',
    path: '/inspections/:id/signatures',
    operationId: 'signInspection',
    summary: 'Sign an inspection, with optional remarks',
    access: 'tenant',
    params: idParamsSchema,
    body: inspectionSignatureSchema,
    acceptsIdempotencyKey: true,
    writesPdf: true,
    response: { status: 201, schema: inspectionSchema },
    errors: SIGNATURE_ERRORS,
    handle: (dependencies, { caller: { landlordId, userId }, params, body }) =>
      signInspection(dependencies, { ...body, landlordId, userId, inspectionId: params.id }),
  },
  {
    method: 'post',
    path: '/inspections/:id/addenda',
    operationId: 'createAddendum',
    summary: 'Add a dated addendum to a move-in inspection, until its `addendumDeadline`',
    access: 'tenant',
    params: idParamsSchema,
    body: newAddendumSchema,
    acceptsIdempotencyKey: true,
    response: { status: 201, schema: addendumSchema },
    errors: {
      404: ['file_not_found'],
      409: ['addendum_period_closed', 'addendum_limit_reached', 'lease_ended'],
    },
    handle: (dependencies, { caller: { landlordId, userId }, params, body }) =>
      createAddendum(dependencies, { ...body, landlordId, userId, inspectionId: params.id }),
  },
  {
    method: 'post',
    path: '/admin/inspections',
    operationId: 'adminCreateInspection',
    summary: 'Create an inspection, as a draft or published',
    access: 'admin',
    body: newInspectionSchema,
    acceptsIdempotencyKey: true,
    writesPdf: true,
    response: { status: 201, schema: inspectionSchema },
    errors: { 404: ['file_not_found'], 409: ['no_signers'], 503: ['file_store_unavailable'] },
    handle: (dependencies, { caller, body }) =>
      createInspection(dependencies, { ...body, landlordId: caller.landlordId }),
  },
  {
    method: 'get',
    path: '/admin/inspections',
    operationId: 'adminListInspections',
    summary: 'List inspections, newest first',
    access: 'admin',
    query: inspectionListQuerySchema,
    response: { status: 200, schema: createPageSchema(inspectionSchema) },
    handle: (dependencies, { caller, query }) =>
      listInspections(dependencies, { ...query, landlordId: caller.landlordId }),
  },
  {
    method: 'get',
    path: '/admin/inspections/:id',
    operationId: 'adminGetInspection',
    summary: 'Get an inspection',
    access: 'admin',
    params: idParamsSchema,
    response: { status: 200, schema: inspectionSchema },
    handle: (dependencies, { caller, params }) =>
      getInspection(dependencies, { landlordId: caller.landlordId, inspectionId: params.id }),
  },
  {
    method: 'patch',
    path: '/admin/inspections/:id',
    operationId: 'adminUpdateInspection',
    summary: 'Correct an inspection that has no signature; a published one gets a new report',
    access: 'admin',
    params: idParamsSchema,
    body: inspectionChangesSchema,
    writesPdf: true,
    response: { status: 200, schema: inspectionSchema },
    errors: {
      404: ['file_not_found'],
      409: ['document_frozen', 'inspection_has_addenda', 'no_signers'],
      503: ['file_store_unavailable'],
    },
    handle: (dependencies, { caller: { landlordId }, params, body }) =>
      updateInspection(dependencies, { landlordId, inspectionId: params.id, changes: body }),
  },
  {
    method: 'post',
    path: '/admin/inspections/:id/publication',
    operationId: 'adminPublishInspection',
    summary: "Render a draft's report and send it to the tenants for signature",
    access: 'admin',
    params: idParamsSchema,
    writesPdf: true,
    response: { status: 200, schema: inspectionSchema },
    errors: {
      409: ['inspection_already_published', 'no_signers'],
      503: ['file_store_unavailable'],
    },
    handle: (dependencies, { caller, params }) =>
      publishInspection(dependencies, { landlordId: caller.landlordId, inspectionId: params.id }),
  },
  {
    method: 'delete',
    path: '/admin/inspections/:id',
    operationId: 'adminDeleteInspection',
    summary: 'Delete an inspection that is not fully signed and has no addendum',
    access: 'admin',
    params: idParamsSchema,
    response: { status: 204 },
    errors: { 409: ['document_frozen', 'inspection_has_addenda'] },
    handle: (dependencies, { caller, params }) =>
      deleteInspection(dependencies, { landlordId: caller.landlordId, inspectionId: params.id }),
  },
];

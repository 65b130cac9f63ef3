import { idParamsSchema } from '../../http/fieldSchemas.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import {
  newResidenceSchema,
  residenceChangesSchema,
  residenceSchema,
} from './residences.schemas.js';
import {
  createResidence,
  getResidence,
  listResidences,
  updateResidence,
} from './residences.service.js';

export const residenceRoutes = [
  {
    method: 'post',
    path: '/admin/residences',
    operationId: 'adminCreateResidence',
    summary: 'Create a residence',
    access: 'admin',
    body: newResidenceSchema,
    acceptsIdempotencyKey: true,
    response: { status: 201, schema: residenceSchema },
    handle: (dependencies, { caller, body }) =>
      createResidence(dependencies, { ...body, landlordId: caller.landlordId }),
  },
  {
    method: 'get',
    path: '/admin/residences',
    operationId: 'adminListResidences',
    summary: 'List residences, newest first',
    access: 'admin',
    query: pageQuerySchema,
    response: { status: 200, schema: createPageSchema(residenceSchema) },
    handle: (dependencies, { caller, query }) =>
      listResidences(dependencies, { ...query, landlordId: caller.landlordId }),
  },
  {
    method: 'get',
    path: '/admin/residences/:id',
    operationId: 'adminGetResidence',
    summary: 'Get a residence',
    access: 'admin',
    params: idParamsSchema,
    response: { status: 200, schema: residenceSchema },
    handle: (dependencies, { caller, params }) =>
      getResidence(dependencies, { landlordId: caller.landlordId, residenceId: params.id }),
  },
  {
    method: 'patch',
    path: '/admin/residences/:id',
    operationId: 'adminUpdateResidence',
    summary: 'Change a residence',
    access: 'admin',
    params: idParamsSchema,
    body: residenceChangesSchema,
    response: { status: 200, schema: residenceSchema },
    handle: (dependencies, { caller, params, body }) =>
      updateResidence(dependencies, {
        landlordId: caller.landlordId,
        residenceId: params.id,
        changes: body,
      }),
  },
];

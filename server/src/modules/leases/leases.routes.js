import { idParamsSchema } from '../../http/fieldSchemas.js';
import { createPageSchema } from '../../http/pagination.js';
import {
  leaseChangesSchema,
  leaseListQuerySchema,
  leaseSchema,
  newLeaseSchema,
} from './leases.schemas.js';
import { createLease, getLease, listLeases, updateLease } from './leases.service.js';

export const leaseRoutes = [
  {
    method: 'post',
    path: '/admin/leases',
    operationId: 'adminCreateLease',
    summary: 'Create a lease',
    access: 'admin',
    body: newLeaseSchema,
    acceptsIdempotencyKey: true,
    response: { status: 201, schema: leaseSchema },
    handle: (dependencies, { caller, body }) =>
      createLease(dependencies, { ...body, landlordId: caller.landlordId }),
  },
  {
    method: 'get',
    path: '/admin/leases',
    operationId: 'adminListLeases',
    summary: 'List leases, newest first',
    access: 'admin',
    query: leaseListQuerySchema,
    response: { status: 200, schema: createPageSchema(leaseSchema) },
    handle: (dependencies, { caller, query }) =>
      listLeases(dependencies, { ...query, landlordId: caller.landlordId }),
  },
  {
    method: 'get',
    path: '/admin/leases/:id',
    operationId: 'adminGetLease',
    summary: 'Get a lease',
    access: 'admin',
    params: idParamsSchema,
    response: { status: 200, schema: leaseSchema },
    handle: (dependencies, { caller, params }) =>
      getLease(dependencies, { landlordId: caller.landlordId, leaseId: params.id }),
  },
  {
    method: 'patch',
    path: '/admin/leases/:id',
    operationId: 'adminUpdateLease',
    summary: 'Change or end a lease',
    access: 'admin',
    params: idParamsSchema,
    body: leaseChangesSchema,
    response: { status: 200, schema: leaseSchema },
    handle: (dependencies, { caller, params, body }) =>
      updateLease(dependencies, {
        landlordId: caller.landlordId,
        leaseId: params.id,
        changes: body,
      }),
  },
];

import { idParamsSchema } from '../../http/fieldSchemas.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { inviteSchema, newInviteSchema } from './invites.schemas.js';
import { createInvite, getInvite, listInvites } from './invites.service.js';

export const inviteRoutes = [
  {
    method: 'post',
    path: '/admin/invites',
    operationId: 'adminCreateInvite',
    summary: 'Invite a tenant to a lease, or an applicant',
    access: 'admin',
    body: newInviteSchema,
    acceptsIdempotencyKey: true,
    response: { status: 201, schema: inviteSchema },
    handle: (dependencies, { caller, body }) =>
      createInvite(dependencies, { ...body, landlordId: caller.landlordId }),
  },
  {
    method: 'get',
    path: '/admin/invites',
    operationId: 'adminListInvites',
    summary: 'List invites, newest first',
    access: 'admin',
    query: pageQuerySchema,
    response: { status: 200, schema: createPageSchema(inviteSchema) },
    handle: (dependencies, { caller, query }) =>
      listInvites(dependencies, { ...query, landlordId: caller.landlordId }),
  },
  {
    method: 'get',
    path: '/admin/invites/:id',
    operationId: 'adminGetInvite',
    summary: 'Get an invite',
    access: 'admin',
    params: idParamsSchema,
    response: { status: 200, schema: inviteSchema },
    handle: (dependencies, { caller, params }) =>
      getInvite(dependencies, { landlordId: caller.landlordId, inviteId: params.id }),
  },
];

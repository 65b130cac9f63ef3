import { idParamsSchema, idSchema } from '../../http/fieldSchemas.js';
import { removeTenant, withdrawInvite } from './tenancies.service.js';

export const tenancyRoutes = [
  {
    method: 'delete',
    path: '/admin/invites/:id',
    operationId: 'adminWithdrawInvite',
    summary: 'Withdraw an invite sent by mistake, with all access to its lease',
    access: 'admin',
    params: idParamsSchema,
    writesPdf: true,
    response: { status: 204 },
    errors: { 503: ['file_store_unavailable'] },
    handle: (dependencies, { caller, params }) =>
      withdrawInvite(dependencies, { landlordId: caller.landlordId, inviteId: params.id }),
  },
  {
    method: 'delete',
    path: '/admin/leases/:id/tenants/:userId',
    operationId: 'adminRemoveTenant',
    summary: 'Remove a tenant, who keeps read access to earlier records',
    access: 'admin',
    params: idParamsSchema.extend({ userId: idSchema }),
    writesPdf: true,
    response: { status: 204 },
    errors: { 503: ['file_store_unavailable'] },
    handle: (dependencies, { caller, params }) =>
      removeTenant(dependencies, {
        landlordId: caller.landlordId,
        leaseId: params.id,
        userId: params.userId,
      }),
  },
];

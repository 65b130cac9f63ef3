import { idParamsSchema } from '../../http/fieldSchemas.js';
import { createPageSchema } from '../../http/pagination.js';
import { userChangesSchema, userListQuerySchema, userSchema } from './users.schemas.js';
import { getUser, listUsers, updateUser } from './users.service.js';

export const userRoutes = [
  {
    method: 'get',
    path: '/admin/users',
    operationId: 'adminListUsers',
    summary: 'List tenants and applicants, newest first',
    access: 'admin',
    query: userListQuerySchema,
    response: { status: 200, schema: createPageSchema(userSchema) },
    handle: (dependencies, { caller, query }) =>
      listUsers(dependencies, { ...query, landlordId: caller.landlordId }),
  },
  {
    method: 'get',
    path: '/admin/users/:id',
    operationId: 'adminGetUser',
    summary: 'Get a user',
    access: 'admin',
    params: idParamsSchema,
    response: { status: 200, schema: userSchema },
    handle: (dependencies, { caller, params }) =>
      getUser(dependencies, { landlordId: caller.landlordId, userId: params.id }),
  },
  {
    method: 'patch',
    path: '/admin/users/:id',
    operationId: 'adminUpdateUser',
    summary: 'Correct a user; a new e-mail address ends their sessions',
    access: 'admin',
    params: idParamsSchema,
    body: userChangesSchema,
    response: { status: 200, schema: userSchema },
    errors: { 409: ['email_in_use'] },
    handle: (dependencies, { caller, params, body }) =>
      updateUser(dependencies, { landlordId: caller.landlordId, userId: params.id, changes: body }),
  },
];

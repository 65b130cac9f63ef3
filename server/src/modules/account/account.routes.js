import { accountChangesSchema, accountSchema } from './account.schemas.js';
import { getAccount, updateAccount } from './account.service.js';

export const accountRoutes = [
  {
    method: 'get',
    path: '/me',
    operationId: 'getAccount',
    summary: 'Get the profile, landlord, leases, preferences and other accounts',
    access: 'user',
    response: { status: 200, schema: accountSchema },
    handle: (dependencies, { caller }) => getAccount(dependencies, caller),
  },
  {
    method: 'patch',
    path: '/me',
    operationId: 'updateAccount',
    summary: 'Change the profile or the preferences',
    access: 'user',
    body: accountChangesSchema,
    response: { status: 200, schema: accountSchema },
    handle: (dependencies, { caller, body }) =>
      updateAccount(dependencies, { ...caller, changes: body }),
  },
];

import { adminLandlordSchema, landlordChangesSchema } from './landlords.schemas.js';
import { getLandlord, updateLandlord } from './landlords.service.js';

export const landlordRoutes = [
  {
    method: 'get',
    path: '/admin/landlord',
    operationId: 'adminGetLandlord',
    summary: 'Get the landlord that owns the API key',
    access: 'admin',
    response: { status: 200, schema: adminLandlordSchema },
    handle: (dependencies, { caller }) => getLandlord(dependencies, caller),
  },
  {
    method: 'patch',
    path: '/admin/landlord',
    operationId: 'adminUpdateLandlord',
    summary: 'Change the branding, settings and bank account',
    access: 'admin',
    body: landlordChangesSchema,
    response: { status: 200, schema: adminLandlordSchema },
    errors: { 404: ['file_not_found'], 409: ['payment_not_configured'] },
    handle: (dependencies, { caller, body }) =>
      updateLandlord(dependencies, { landlordId: caller.landlordId, changes: body }),
  },
];

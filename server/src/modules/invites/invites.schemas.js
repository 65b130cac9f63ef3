import { z } from 'zod';
import { emailSchema, idSchema, labelSchema, timestampSchema } from '../../http/fieldSchemas.js';
import { roleSchema } from '../users/users.schemas.js';

export const inviteSchema = z
  .object({
    id: idSchema,
    landlordId: idSchema,
    userId: idSchema,
    email: z.string(),
    role: roleSchema,
    leaseId: idSchema.nullable(),
    applicationId: idSchema.nullable(),
    status: z.enum(['pending', 'used', 'expired']),
    expiresAt: timestampSchema,
    createdAt: timestampSchema,
  })
  .meta({ id: 'Invite' });

export const newInviteSchema = z
  .strictObject({
    email: emailSchema,
    fullName: labelSchema,
    role: roleSchema,
    leaseId: idSchema.nullish(),
    applicationId: idSchema.nullish().meta({ description: 'An application of the invited user.' }),
  })
  .refine((invite) => (invite.role === 'tenant') === Boolean(invite.leaseId), {
    path: ['leaseId'],
    message: 'is required for role "tenant" and not allowed for role "applicant"',
  });

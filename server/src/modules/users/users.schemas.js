import { z } from 'zod';
import { emailSchema, idSchema, labelSchema, timestampSchema } from '../../http/fieldSchemas.js';
import { pageQuerySchema } from '../../http/pagination.js';
import { normalizePhone } from './phoneNumbers.js';

const MAX_PHONE_LENGTH = 40;

function convertToE164(text, context) {
  const phone = normalizePhone(text);
  if (phone) return phone;

  context.addIssue({ message: 'must be a French number or start with a country code' });
  return z.NEVER;
}

export const phoneSchema = z.string().max(MAX_PHONE_LENGTH).transform(convertToE164);

export const roleSchema = z.enum(['tenant', 'applicant']);

export const userSchema = z
  .object({
    id: idSchema,
    landlordId: idSchema,
    email: z.string(),
    fullName: z.string(),
    phone: z.string().nullable().meta({ description: 'E.164, such as `+33612345678`.' }),
    role: roleSchema,
    activatedAt: timestampSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'User' });

export const userChangesSchema = z
  .strictObject({ email: emailSchema, fullName: labelSchema, phone: phoneSchema.nullable() })
  .partial();

export const userListQuerySchema = pageQuerySchema.extend({ email: emailSchema.optional() });

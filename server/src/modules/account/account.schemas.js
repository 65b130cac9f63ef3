import { z } from 'zod';
import { dateSchema, idSchema, labelSchema, localeSchema } from '../../http/fieldSchemas.js';
import { deletionRequestSchema } from '../deletion/deletion.schemas.js';
import { landlordSchema } from '../landlords/landlords.schemas.js';
import { leaseStatusSchema } from '../leases/leases.schemas.js';
import { phoneSchema, roleSchema, userSchema } from '../users/users.schemas.js';

const notificationPreferencesSchema = z.strictObject({
  due_soon: z.boolean(),
  reply: z.boolean(),
  document: z.boolean(),
  status: z.boolean(),
  announcement: z.boolean(),
});

export const leaseSummarySchema = z
  .object({
    id: idSchema,
    residenceName: z.string(),
    city: z.string(),
    unitLabel: z.string(),
    startDate: dateSchema,
    endDate: dateSchema.nullable(),
    status: leaseStatusSchema,
  })
  .meta({ id: 'LeaseSummary' });

const leaseSummariesSchema = z
  .array(leaseSummarySchema)
  .meta({ description: 'The default lease comes first.' });

export const accountSchema = z
  .object({
    ...userSchema.shape,
    formattedPhone: z.string().nullable().meta({ description: 'Such as `06 12 34 56 78`.' }),
    locale: localeSchema.nullable(),
    deletionRequest: deletionRequestSchema.nullable(),
    notificationPreferences: notificationPreferencesSchema,
    landlord: landlordSchema,
    leases: leaseSummariesSchema,
    otherAccounts: z.array(
      z.object({
        userId: idSchema,
        role: roleSchema,
        landlord: landlordSchema,
        leases: leaseSummariesSchema,
      }),
    ),
  })
  .meta({ id: 'Account' });

export const accountChangesSchema = z
  .strictObject({
    fullName: labelSchema,
    phone: phoneSchema.nullable(),
    locale: localeSchema.meta({ description: 'The language of e-mails and pushes.' }),
    notificationPreferences: notificationPreferencesSchema.partial(),
  })
  .partial()
  .meta({ id: 'AccountChanges' });

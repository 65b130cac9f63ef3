import { z } from 'zod';
import {
  addressSchema,
  idSchema,
  labelSchema,
  localeSchema,
  timestampSchema,
} from '../../http/fieldSchemas.js';
import { bankAccountSchema, newBankAccountSchema } from './bankAccount.schemas.js';

const colorSchema = z
  .string()
  .trim()
  .regex(/^#[0-9A-Fa-f]{6}$/, 'must be a color such as #0F6E56')
  .toUpperCase();

export const landlordSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    logoUrl: z.url().nullable(),
    primaryColor: colorSchema,
    accentColor: colorSchema,
    address: z.string().nullable(),
    onlinePaymentEnabled: z.boolean(),
    currency: z.literal('EUR'),
    timeZone: z.string(),
    locale: localeSchema,
  })
  .meta({ id: 'Landlord' });

export const adminLandlordSchema = z
  .object({
    ...landlordSchema.shape,
    bankAccount: bankAccountSchema.nullable(),
    ibanChangedAt: timestampSchema
      .nullable()
      .meta({ description: 'When an IBAN last replaced a different one.' }),
  })
  .meta({ id: 'AdminLandlord' });

export const landlordChangesSchema = z
  .strictObject({
    name: labelSchema,
    logoFileKey: idSchema.nullable().meta({ description: 'An image from `POST /admin/files`.' }),
    primaryColor: colorSchema,
    accentColor: colorSchema,
    address: addressSchema.nullable(),
    onlinePaymentEnabled: z.boolean(),
    timeZone: labelSchema.meta({ description: 'An IANA name, such as `Europe/Paris`.' }),
    locale: localeSchema,
    bankAccount: newBankAccountSchema
      .nullable()
      .meta({ description: 'Replaces the whole account. Null turns bank transfers off.' }),
  })
  .partial();

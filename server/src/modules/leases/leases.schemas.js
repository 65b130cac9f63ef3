import { z } from 'zod';
import { centsSchema, dateSchema, idSchema, labelSchema } from '../../http/fieldSchemas.js';
import { pageQuerySchema } from '../../http/pagination.js';

const MAX_RENT_DUE_DAY = 28;
// The length and the characters that every SEPA bank accepts in a reference.
const MAX_PAYMENT_REFERENCE_LENGTH = 35;
const PAYMENT_REFERENCE_PATTERN = /^[A-Za-z0-9 /?:().,'+-]+$/;

const paymentReferenceSchema = z
  .string()
  .trim()
  .max(MAX_PAYMENT_REFERENCE_LENGTH)
  .regex(
    PAYMENT_REFERENCE_PATTERN,
    "must be unaccented letters, digits, spaces or / ? : ( ) . , ' + -",
  )
  .meta({ description: 'What tenants quote in a bank transfer. Generated when omitted.' });

export const leaseStatusSchema = z.enum(['active', 'ended']);

export const leaseSchema = z
  .object({
    id: idSchema,
    landlordId: idSchema,
    residenceId: idSchema,
    unitLabel: z.string(),
    tenantIds: z.array(idSchema),
    startDate: dateSchema,
    endDate: dateSchema.nullable(),
    rentDueDay: z.int(),
    rentCents: z.int().nullable(),
    serviceChargesCents: z.int().nullable(),
    paymentReference: z.string(),
    status: leaseStatusSchema,
  })
  .meta({ id: 'Lease' });

export const newLeaseSchema = z.strictObject({
  residenceId: idSchema,
  unitLabel: labelSchema,
  startDate: dateSchema,
  endDate: dateSchema.nullish(),
  rentDueDay: z.int().min(1).max(MAX_RENT_DUE_DAY),
  rentCents: centsSchema.nullish(),
  serviceChargesCents: centsSchema.nullish(),
  paymentReference: paymentReferenceSchema.optional(),
});

export const leaseChangesSchema = newLeaseSchema.extend({ status: leaseStatusSchema }).partial();

export const leaseListQuerySchema = pageQuerySchema.extend({ residenceId: idSchema.optional() });

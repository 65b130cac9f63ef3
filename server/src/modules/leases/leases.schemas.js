import { z } from 'zod';
import { centsSchema, dateSchema, idSchema, labelSchema } from '../../http/fieldSchemas.js';
import { pageQuerySchema } from '../../http/pagination.js';

const MAX_RENT_DUE_DAY = 28;

export const leaseStatusSchema = z.enum(['active', 'ended']);

export const leaseSchema = z
  .object({
    id: idSchema,
    residenceId: idSchema,
    unitLabel: z.string(),
    tenantIds: z.array(idSchema),
    startDate: dateSchema,
    endDate: dateSchema.nullable(),
    rentDueDay: z.int(),
    rentCents: z.int().nullable(),
    serviceChargesCents: z.int().nullable(),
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
});

export const leaseChangesSchema = newLeaseSchema.extend({ status: leaseStatusSchema }).partial();

export const leaseListQuerySchema = pageQuerySchema.extend({ residenceId: idSchema.optional() });

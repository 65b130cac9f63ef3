import { z } from 'zod';
import { dateSchema, idSchema } from '../../http/fieldSchemas.js';
import { leaseSummarySchema } from '../account/account.schemas.js';
import { landlordSchema } from '../landlords/landlords.schemas.js';

const pendingPaymentSchema = z
  .object({ id: idSchema, amountCents: z.int(), isOwn: z.boolean(), isSubmitted: z.boolean() })
  .meta({ id: 'PendingPayment' });

export const homeSchema = z
  .object({
    today: dateSchema.meta({ description: "The date in the landlord's time zone." }),
    lease: leaseSummarySchema,
    landlord: landlordSchema,
    balanceCents: z.int(),
    overdueCents: z.int(),
    balanceDueDate: dateSchema
      .nullable()
      .meta({ description: 'The date of the first unpaid charge that is not overdue.' }),
    nextDueDate: dateSchema.nullable(),
    nextDueAmountCents: z.int().nullable(),
    isNextDueAmountEstimated: z.boolean(),
    pendingPayment: z.union([pendingPaymentSchema, z.null()]),
  })
  .meta({ id: 'Home' });

import { z } from 'zod';
import { dateSchema, idSchema, labelSchema, MAX_AMOUNT_CENTS } from '../../http/fieldSchemas.js';
import { createPageSchema } from '../../http/pagination.js';
import { timePageQuerySchema } from '../../http/timePagination.js';

const MIN_YEAR = 1900;
const MAX_YEAR = 2199;

export const CHARGE_CATEGORIES = ['rent', 'service_charges', 'deposit', 'other'];

export const paymentMethodSchema = z.enum(['card', 'transfer', 'cash', 'cheque']);

const categorySchema = z.enum(CHARGE_CATEGORIES);
const kindSchema = z.enum(['charge', 'payment', 'adjustment']);

export const ledgerEntrySchema = z
  .object({
    id: idSchema,
    leaseId: idSchema,
    date: dateSchema,
    label: z.string(),
    kind: kindSchema,
    category: categorySchema.nullable(),
    amountCents: z.int(),
    runningBalanceCents: z.int(),
    paymentId: idSchema
      .nullable()
      .meta({ description: 'Set on a payment, and on the adjustment that reverses it.' }),
    paymentMethod: paymentMethodSchema.nullable(),
    isReversed: z.boolean(),
  })
  .meta({ id: 'LedgerEntry' });

export const ledgerPageSchema = createPageSchema(ledgerEntrySchema)
  .extend({ years: z.array(z.int()).meta({ description: 'Years with entries, newest first.' }) })
  .meta({ id: 'LedgerPage' });

const openItemSchema = ledgerEntrySchema
  .pick({ id: true, date: true, label: true, kind: true, category: true })
  .extend({ remainingCents: z.int() })
  .meta({ id: 'OpenItem' });

export const balanceSchema = z
  .object({
    balanceCents: z.int(),
    openItems: z.array(openItemSchema).meta({ description: 'Unpaid debits, oldest first.' }),
  })
  .meta({ id: 'Balance' });

export const ledgerQuerySchema = timePageQuerySchema.extend({
  year: z.coerce.number().int().min(MIN_YEAR).max(MAX_YEAR).optional(),
});

export const newLedgerEntrySchema = z
  .strictObject({
    date: dateSchema,
    label: labelSchema,
    kind: kindSchema.exclude(['payment']),
    amountCents: z
      .int()
      .min(-MAX_AMOUNT_CENTS)
      .max(MAX_AMOUNT_CENTS)
      .refine((amountCents) => amountCents !== 0, 'must not be 0'),
    category: categorySchema.nullish().meta({ description: 'A charge defaults to `rent`.' }),
  })
  .refine((entry) => entry.kind !== 'charge' || entry.amountCents >= 0, {
    path: ['amountCents'],
    message: 'must be positive when kind is "charge"',
  });

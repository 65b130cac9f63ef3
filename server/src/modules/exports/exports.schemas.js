import { z } from 'zod';
import { localeSchema } from '../../http/fieldSchemas.js';
import { ledgerQuerySchema } from '../ledger/ledger.schemas.js';

export const RENT_PROOF_MONTH_COUNTS = [3, 6, 12];

const paidMonthSchema = z.object({
  month: z.string().meta({ example: '2026-12' }),
  chargedCents: z.int(),
});

export const paidMonthsSchema = z
  .object({ months: z.array(paidMonthSchema).meta({ description: 'At most 12, newest first.' }) })
  .meta({ id: 'PaidMonths' });

export const newRentProofSchema = z.strictObject({
  monthCount: z.literal(RENT_PROOF_MONTH_COUNTS),
});

export const newStatementExportSchema = z.strictObject({
  format: z.enum(['pdf', 'csv']),
  year: ledgerQuerySchema.shape.year.nullish().meta({ description: 'Defaults to every year.' }),
  locale: localeSchema.optional().meta({
    description: "The language and separators of a CSV. Defaults to the landlord's, as a PDF does.",
  }),
});

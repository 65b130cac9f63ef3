import { z } from 'zod';
import { idSchema, timestampSchema } from '../../http/fieldSchemas.js';

const periodSchema = z.object({
  month: z.string().meta({ example: '2026-12' }),
  isPaidInFull: z.boolean(),
  remainingCents: z.int(),
});

export const receiptSchema = z
  .object({
    id: idSchema,
    paymentId: idSchema,
    fileKey: idSchema,
    number: z.string().meta({ example: '2026-0148' }),
    periodLabel: z.string().meta({ description: "In the landlord's locale." }),
    issuedAt: timestampSchema,
    periods: z.array(periodSchema).meta({
      description: 'As of `issuedAt`, oldest first. Empty for a payment made wholly in advance.',
    }),
  })
  .meta({ id: 'Receipt' });

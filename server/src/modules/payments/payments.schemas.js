import { z } from 'zod';
import {
  centsSchema,
  dateSchema,
  idSchema,
  labelSchema,
  timestampSchema,
} from '../../http/fieldSchemas.js';
import { createPageSchema } from '../../http/pagination.js';
import { paymentMethodSchema } from '../ledger/ledger.schemas.js';
import { receiptSchema } from '../receipts/receipts.schemas.js';

export const paymentSchema = z
  .object({
    id: idSchema,
    leaseId: idSchema,
    userId: idSchema.nullable(),
    amountCents: z.int(),
    date: dateSchema,
    method: paymentMethodSchema,
    source: z.enum(['online', 'landlord']),
    status: z.enum(['pending', 'succeeded', 'failed']),
    isSubmitted: z.boolean().meta({
      description: 'True once the payment is known to be authenticating, processing or succeeded.',
    }),
    failureReason: z.enum(['declined', 'cancelled', 'expired', 'timed_out']).nullable(),
    providerRef: z.string().nullable(),
    createdAt: timestampSchema,
    reversal: z.object({ reason: z.string(), reversedAt: timestampSchema }).nullable(),
    receipt: z.union([receiptSchema, z.null()]),
  })
  .meta({ id: 'Payment' });

export const paymentPageSchema = createPageSchema(paymentSchema).meta({ id: 'PaymentPage' });

export const checkoutSchema = z
  .object({
    ...paymentSchema.shape,
    checkoutUrl: z.url().nullable().meta({ description: 'Null when there is nothing to open.' }),
    returnUrl: z.url().meta({ description: 'Where checkout ends. The provider may add a query.' }),
  })
  .meta({ id: 'Checkout' });

export const newPaymentSchema = z.strictObject({
  amountCents: centsSchema.min(1),
  method: paymentMethodSchema,
  date: dateSchema.optional().meta({ description: "Defaults to today in the landlord's zone." }),
});

export const reversalSchema = z.strictObject({
  reason: labelSchema.meta({ description: 'Shown to the tenants.' }),
});

export const webhookHeadersSchema = z.object({
  'x-webhook-signature-512': z
    .string()
    .default('')
    .meta({ description: 'The hex HMAC-SHA512 of the raw body.' }),
});

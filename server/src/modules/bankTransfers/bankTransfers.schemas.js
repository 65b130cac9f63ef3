import { z } from 'zod';
import { timestampSchema } from '../../http/fieldSchemas.js';

const detailsSchema = z
  .object({
    beneficiaryName: z.string(),
    iban: z.string(),
    bic: z.string().nullable(),
    amountCents: z.int().nullable().meta({
      description: 'The balance. Null when nothing is due or an online payment is in progress.',
    }),
    reference: z.string(),
    recentIbanChangeAt: timestampSchema
      .nullable()
      .meta({ description: 'Set for 60 days after the IBAN has changed.' }),
    isPaymentInProgress: z.boolean(),
    qrCodeSvg: z.string().nullable().meta({
      description: 'The EPC QR code. Null during an online payment, and for an IBAN outside SEPA.',
    }),
  })
  .meta({ description: 'Null when the landlord has no bank account or the lease has ended.' });

export const bankTransferSchema = z
  .object({ details: detailsSchema.nullable() })
  .meta({ id: 'BankTransfer' });

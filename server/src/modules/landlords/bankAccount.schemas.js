import { isValidBIC, isValidIBAN } from 'ibantools';
import { z } from 'zod';
import { labelSchema } from '../../http/fieldSchemas.js';

const bankCodeSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s-]/g, ''))
  .toUpperCase();

export const bankAccountSchema = z
  .object({ iban: z.string(), bic: z.string().nullable(), beneficiaryName: z.string().nullable() })
  .meta({ id: 'BankAccount' });

export const newBankAccountSchema = z.strictObject({
  iban: bankCodeSchema
    .refine((iban) => isValidIBAN(iban), 'must be an IBAN with valid length and check digits')
    .meta({ example: 'FR76 3000 6000 0112 3456 7890 189' }),
  bic: bankCodeSchema
    .refine(isValidBIC, 'must be a BIC of 8 or 11 characters')
    .nullable()
    .default(null),
  beneficiaryName: labelSchema
    .nullable()
    .default(null)
    .meta({ description: "The account holder. Defaults to the landlord's name." }),
});

import { z } from 'zod';
import {
  addressSchema,
  createTextSchema,
  emailSchema,
  idSchema,
  labelSchema,
} from '../../http/fieldSchemas.js';
import { phoneSchema } from '../users/users.schemas.js';

const MAX_INFORMATION_COUNT = 30;
const MAX_INFORMATION_LENGTH = 1000;
const MAX_CONTACT_COUNT = 30;
// Emergency and service numbers such as 15, 112, 3949 and 116 117 have no E.164 form.
const SHORT_NUMBER_PATTERN = /^[1-9]\d{1,5}$/;

function normalizeContactPhone(text, context) {
  const digits = text.normalize('NFKC').replace(/[\s.-]/g, '');
  if (SHORT_NUMBER_PATTERN.test(digits)) return digits;

  const result = phoneSchema.safeParse(text);
  if (result.success) return result.data;

  context.addIssue({
    message: 'must be a short number, a French number or start with a country code',
  });
  return z.NEVER;
}

const informationSchema = z.strictObject({
  label: labelSchema,
  value: createTextSchema({ maxLength: MAX_INFORMATION_LENGTH }),
});

const newContactSchema = z.strictObject({
  name: labelSchema,
  description: labelSchema.nullable().default(null),
  phone: z.string().transform(normalizeContactPhone).nullable().default(null),
  email: emailSchema.nullable().default(null),
  isEmergency: z.boolean().default(false),
});

const contactSchema = z
  .object({
    name: z.string(),
    description: z.string().nullable(),
    phone: z.string().nullable().meta({ description: 'E.164, or a short number such as `112`.' }),
    email: z.string().nullable(),
    isEmergency: z.boolean(),
  })
  .meta({ id: 'ResidenceContact' });

export const residenceSchema = z
  .object({
    id: idSchema,
    landlordId: idSchema,
    name: z.string(),
    city: z.string(),
    address: z.string().nullable(),
    practicalInformation: z.array(informationSchema),
    contacts: z.array(contactSchema),
  })
  .meta({ id: 'Residence' });

export const newResidenceSchema = z.strictObject({
  name: labelSchema,
  city: labelSchema,
  address: addressSchema.nullish(),
  practicalInformation: z.array(informationSchema).max(MAX_INFORMATION_COUNT).optional(),
  contacts: z.array(newContactSchema).max(MAX_CONTACT_COUNT).optional(),
});

export const residenceChangesSchema = newResidenceSchema.partial();

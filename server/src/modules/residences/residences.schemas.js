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
const shortNumberSchema = z
  .string()
  .transform((text) => text.normalize('NFKC').replace(/[\s.-]/g, ''))
  .pipe(z.string().regex(/^[1-9]\d{1,5}$/, { abort: true }));

const contactPhoneSchema = z.union([shortNumberSchema, phoneSchema], {
  error: 'must be a short number, a French number or start with a country code',
});

const informationSchema = z.strictObject({
  label: labelSchema,
  value: createTextSchema({ maxLength: MAX_INFORMATION_LENGTH }),
});

const newContactSchema = z.strictObject({
  name: labelSchema,
  description: labelSchema.nullable().default(null),
  phone: contactPhoneSchema.nullable().default(null),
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

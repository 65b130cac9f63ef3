import { z } from 'zod';
import { addressSchema, idSchema, labelSchema } from '../../http/fieldSchemas.js';

export const residenceSchema = z
  .object({ id: idSchema, name: z.string(), city: z.string(), address: z.string().nullable() })
  .meta({ id: 'Residence' });

export const newResidenceSchema = z.strictObject({
  name: labelSchema,
  city: labelSchema,
  address: addressSchema.nullish(),
});

export const residenceChangesSchema = newResidenceSchema.partial();

import { z } from 'zod';
import { idSchema, timestampSchema } from '../../http/fieldSchemas.js';

export const dataExportSchema = z
  .object({
    name: z.string().meta({ description: "The archive's file name." }),
    url: z.url().meta({ description: 'Works until `expiresAt`, unless the session ends first.' }),
    expiresAt: timestampSchema,
  })
  .meta({ id: 'DataExport' });

export const dataExportQuerySchema = z.object({
  userId: idSchema,
  sessionId: idSchema,
  expires: z.coerce.number().int(),
  signature: z.string(),
});

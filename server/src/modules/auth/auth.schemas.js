import { z } from 'zod';
import { emailSchema, idSchema, localeSchema } from '../../http/fieldSchemas.js';

export const codeRequestSchema = z.strictObject({
  email: emailSchema,
  locale: localeSchema.optional().meta({ description: 'The language of the e-mail.' }),
});

export const codeVerificationSchema = z.strictObject({
  email: emailSchema,
  code: z
    .string()
    .overwrite((code) => code.replace(/\s/g, ''))
    .regex(/^\d{6}$/, 'must be six digits'),
});

export const accountSwitchSchema = z.strictObject({ userId: idSchema });

export const sessionSchema = z
  .object({ token: z.string(), userId: idSchema })
  .meta({ id: 'Session' });

export const realtimeTokenSchema = z.object({ token: z.string() }).meta({ id: 'RealtimeToken' });

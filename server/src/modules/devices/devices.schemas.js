import { z } from 'zod';
import { createTextSchema, idSchema } from '../../http/fieldSchemas.js';

const MAX_TOKEN_LENGTH = 512;

export const newDeviceSchema = z.strictObject({
  token: createTextSchema({ maxLength: MAX_TOKEN_LENGTH }),
  platform: z.enum(['ios', 'android', 'web']),
});

export const deviceSchema = z
  .object({ id: idSchema, ...newDeviceSchema.shape })
  .meta({ id: 'PushDevice' });

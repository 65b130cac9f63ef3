import { z } from 'zod';
import { FILE_VARIANTS } from '../files/fileContent.js';

export const signedUrlQuerySchema = z.object({
  expires: z.coerce.number().int(),
  signature: z.string(),
  variant: z.enum(FILE_VARIANTS).default('original'),
});

import { z } from 'zod';
import { idSchema, timestampSchema } from '../../http/fieldSchemas.js';
import { DOWNLOAD_CONTENT_TYPES } from './contentTypes.js';

export const fileSchema = z
  .object({
    fileKey: idSchema,
    name: z.string(),
    contentType: z.enum(DOWNLOAD_CONTENT_TYPES),
    byteCount: z.int().nullable(),
    pageCount: z.int().nullable(),
    width: z.int().nullable(),
    height: z.int().nullable(),
    url: z.url(),
    thumbnailUrl: z.url().nullable(),
    expiresAt: timestampSchema.meta({ description: 'When `url` and `thumbnailUrl` expire.' }),
  })
  .meta({ id: 'File' });

export const fileParamsSchema = z.object({ key: idSchema });

export const uploadFieldsSchema = z.strictObject({
  name: z.string().optional().meta({ description: 'Replaces the file name of the `file` part.' }),
});

export const uniqueFileKeysSchema = z
  .array(idSchema)
  .refine((fileKeys) => new Set(fileKeys).size === fileKeys.length, 'must not repeat a key')
  .meta({ uniqueItems: true });

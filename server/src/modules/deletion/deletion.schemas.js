import { z } from 'zod';
import { idSchema, timestampSchema } from '../../http/fieldSchemas.js';
import { pageQuerySchema } from '../../http/pagination.js';

const deletionStatusSchema = z.enum(['requested', 'done']);

export const deletionRequestSchema = z
  .object({
    id: idSchema,
    userId: idSchema.nullable().meta({ description: 'Null once the request is done.' }),
    status: deletionStatusSchema,
    createdAt: timestampSchema,
    dueAt: timestampSchema.meta({ description: 'The deadline for the landlord to complete it.' }),
    completedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'DeletionRequest' });

export const deletionRequestListQuerySchema = pageQuerySchema.extend({
  status: deletionStatusSchema.optional(),
});

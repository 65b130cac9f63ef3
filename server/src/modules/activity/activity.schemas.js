import { z } from 'zod';
import { idSchema, timestampSchema } from '../../http/fieldSchemas.js';
import { createPageSchema } from '../../http/pagination.js';

const activitySchema = z
  .object({
    id: idSchema,
    type: z.string().meta({ description: '`<subject>.<change>`, such as `payment.recorded`.' }),
    subjectId: idSchema,
    leaseId: idSchema.nullable(),
    userId: idSchema.nullable(),
    details: z.record(z.string(), z.unknown()),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Activity' });

export const activityPageSchema = createPageSchema(activitySchema).extend({
  nextCursor: z.string().meta({ description: 'Always set: store it and poll with it.' }),
});

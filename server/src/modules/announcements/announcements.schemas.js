import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  labelSchema,
  timestampSchema,
} from '../../http/fieldSchemas.js';
import { createPageSchema } from '../../http/pagination.js';
import { timePageQuerySchema } from '../../http/timePagination.js';

const MAX_BODY_LENGTH = 10_000;

export const announcementSchema = z
  .object({
    id: idSchema,
    residenceId: idSchema,
    title: z.string(),
    body: z.string(),
    publishedAt: timestampSchema,
  })
  .meta({ id: 'Announcement' });

export const announcementPageSchema = createPageSchema(announcementSchema).meta({
  id: 'AnnouncementPage',
});

export const newAnnouncementSchema = z.strictObject({
  residenceId: idSchema,
  title: labelSchema,
  body: createTextSchema({ maxLength: MAX_BODY_LENGTH }),
  publishedAt: timestampSchema
    .optional()
    .meta({ description: 'Defaults to now. A later time hides the announcement until then.' }),
});

export const announcementChangesSchema = newAnnouncementSchema
  .omit({ residenceId: true })
  .partial();

export const announcementListQuerySchema = timePageQuerySchema.extend({
  residenceId: idSchema.optional(),
});

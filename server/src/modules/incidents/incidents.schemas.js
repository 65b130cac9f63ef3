import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  labelSchema,
  timestampSchema,
} from '../../http/fieldSchemas.js';
import { pageQuerySchema } from '../../http/pagination.js';
import { fileSchema, uniqueFileKeysSchema } from '../files/files.schemas.js';

const MIN_TEXT_LENGTH = 3;
const MAX_TEXT_LENGTH = 500;
const MIN_PHOTO_COUNT = 1;
const MAX_PHOTO_COUNT = 5;

const categorySchema = z.enum(['plumbing', 'electrical', 'heating', 'locks', 'appliance', 'other']);
const statusSchema = z.enum(['received', 'in_progress', 'resolved']);

export const incidentSchema = z
  .object({
    id: idSchema,
    leaseId: idSchema,
    userId: idSchema.nullable().meta({ description: 'Null once the reporter is deleted.' }),
    reporterName: z.string().nullable(),
    category: categorySchema,
    room: z.string(),
    text: z.string(),
    photoKeys: z.array(idSchema),
    photos: z.array(fileSchema),
    status: statusSchema,
    inProgressAt: timestampSchema.nullable(),
    resolvedAt: timestampSchema.nullable(),
    unreadCount: z.int().meta({ description: 'Messages that the caller has not read.' }),
    canReply: z.boolean().meta({ description: 'False for a tenant removed from the lease.' }),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Incident' });

export const newIncidentSchema = z.strictObject({
  category: categorySchema,
  room: labelSchema,
  text: createTextSchema({ minLength: MIN_TEXT_LENGTH, maxLength: MAX_TEXT_LENGTH }),
  photoKeys: uniqueFileKeysSchema.min(MIN_PHOTO_COUNT).max(MAX_PHOTO_COUNT),
});

export const incidentChangesSchema = z.strictObject({ status: statusSchema });

export const incidentListQuerySchema = pageQuerySchema.extend({
  status: z
    .enum(['open', ...statusSchema.options])
    .optional()
    .meta({ description: '`open` selects `received` and `in_progress`.' }),
});

export const adminIncidentListQuerySchema = incidentListQuerySchema.extend({
  leaseId: idSchema.optional(),
});

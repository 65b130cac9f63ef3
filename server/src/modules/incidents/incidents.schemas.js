import { z } from 'zod';
import {
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  labelSchema,
  optionalNoteSchema,
  timestampSchema,
} from '../../http/fieldSchemas.js';
import { pageQuerySchema } from '../../http/pagination.js';
import { eventSchema } from '../events/events.schemas.js';
import { fileSchema, uniqueFileKeysSchema } from '../files/files.schemas.js';

const MIN_TEXT_LENGTH = 3;
const MAX_TEXT_LENGTH = 500;
const MIN_PHOTO_COUNT = 1;
const MAX_PHOTO_COUNT = 5;
const MAX_AVAILABILITY_LENGTH = 200;
const MAX_SCORE = 5;

const categorySchema = z.enum(['plumbing', 'electrical', 'heating', 'locks', 'appliance', 'other']);
const statusSchema = z.enum(['received', 'in_progress', 'resolved']);
const scoreSchema = z.int().min(1).max(MAX_SCORE);
const entryPermissionSchema = z.boolean().nullable().meta({
  description:
    "Whether someone may enter in the tenant's absence. With null, ask the tenant first.",
});

const ratingSchema = z
  .object({
    userId: idSchema,
    score: scoreSchema,
    comment: z.string().nullable(),
    ratedAt: timestampSchema,
  })
  .meta({ id: 'IncidentRating' });

export const incidentSchema = z
  .object({
    id: idSchema,
    leaseId: idSchema,
    userId: idSchema.nullable().meta({ description: 'Null once the reporter is deleted.' }),
    reporterName: z.string().nullable(),
    category: categorySchema,
    room: z.string(),
    text: z.string(),
    isUrgent: z.boolean(),
    isEntryAllowed: entryPermissionSchema,
    availability: z.string().nullable().meta({ description: 'When the tenant is home.' }),
    appointments: z.array(eventSchema).meta({ description: 'By start time, past ones included.' }),
    ratings: z.array(ratingSchema).meta({ description: 'A tenant receives only their own.' }),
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
  isUrgent: z.boolean().default(false),
  isEntryAllowed: entryPermissionSchema.optional(),
  availability: createOptionalTextSchema({ maxLength: MAX_AVAILABILITY_LENGTH }),
});

export const newRatingSchema = z.strictObject({ score: scoreSchema, comment: optionalNoteSchema });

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

import { z } from 'zod';
import { idSchema, labelSchema, timestampSchema } from '../../http/fieldSchemas.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';

const eventTypeSchema = z.enum(['event', 'works', 'appointment']);

export const eventSchema = z
  .object({
    id: idSchema,
    residenceId: idSchema,
    leaseId: idSchema.nullable(),
    incidentId: idSchema.nullable(),
    type: eventTypeSchema,
    title: z.string(),
    startAt: timestampSchema,
    endAt: timestampSchema.nullable(),
    place: z.string().nullable(),
  })
  .meta({ id: 'Event' });

export const eventPageSchema = createPageSchema(eventSchema);

export const newEventSchema = z.strictObject({
  residenceId: idSchema,
  leaseId: idSchema
    .nullish()
    .meta({ description: 'Shows the event to this lease only. Required for an appointment.' }),
  incidentId: idSchema
    .nullish()
    .meta({ description: 'Shows an appointment in the thread of this incident of its lease.' }),
  type: eventTypeSchema,
  title: labelSchema,
  startAt: timestampSchema,
  endAt: timestampSchema.nullish(),
  place: labelSchema.nullish(),
});

export const eventChangesSchema = newEventSchema
  .omit({ residenceId: true, leaseId: true })
  .partial();

export const eventListQuerySchema = pageQuerySchema.extend({
  residenceId: idSchema.optional(),
  leaseId: idSchema.optional(),
});

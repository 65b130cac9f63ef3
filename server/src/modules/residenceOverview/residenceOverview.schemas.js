import { z } from 'zod';
import { announcementSchema } from '../announcements/announcements.schemas.js';
import { eventSchema } from '../events/events.schemas.js';
import { residenceSchema } from '../residences/residences.schemas.js';

export const residenceOverviewSchema = z
  .object({
    ...residenceSchema.shape,
    events: z.array(eventSchema).meta({ description: 'Upcoming or under way, by start time.' }),
    announcements: z.array(announcementSchema).meta({ description: 'The newest, newest first.' }),
    nextAnnouncementCursor: z
      .string()
      .nullable()
      .meta({ description: 'The `cursor` of `GET /residence/announcements` for older ones.' }),
  })
  .meta({ id: 'ResidenceOverview' });

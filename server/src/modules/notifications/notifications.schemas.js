import { z } from 'zod';
import { dateSchema, idSchema, timestampSchema } from '../../http/fieldSchemas.js';
import { createPageSchema } from '../../http/pagination.js';

const incidentDetails = { category: z.string(), room: z.string() };

function createVariantSchema({ kind, targetTypes, details }) {
  return z.object({
    id: idSchema,
    userId: idSchema,
    leaseId: idSchema.nullable(),
    kind: z.literal(kind),
    targetType: z.enum(targetTypes),
    targetId: idSchema,
    details: z.object(details),
    readAt: timestampSchema.nullable(),
    createdAt: timestampSchema,
  });
}

const VARIANTS = [
  {
    kind: 'due_soon',
    targetTypes: ['lease'],
    details: { dueDate: dateSchema, amountCents: z.int() },
  },
  { kind: 'reply', targetTypes: ['incident'], details: incidentDetails },
  { kind: 'reply', targetTypes: ['conversation'], details: {} },
  {
    kind: 'status',
    targetTypes: ['incident'],
    details: { status: z.string(), ...incidentDetails },
  },
  {
    kind: 'status',
    targetTypes: ['application'],
    details: { status: z.string(), title: z.string() },
  },
  {
    kind: 'document',
    targetTypes: ['document', 'inspection', 'application'],
    details: {
      event: z.enum(['available', 'to_sign', 'requested', 'rejected', 'accepted', 'signed']),
      title: z.string(),
    },
  },
  {
    kind: 'announcement',
    targetTypes: ['announcement', 'event'],
    details: { title: z.string(), residenceName: z.string() },
  },
];

const notificationSchema = z.union(VARIANTS.map(createVariantSchema)).meta({ id: 'Notification' });

export const unreadCountSchema = z.object({
  unreadCount: z.int().meta({ description: 'Over all leases of the account.' }),
});

export const notificationPageSchema = createPageSchema(notificationSchema)
  .extend(unreadCountSchema.shape)
  .meta({ id: 'NotificationPage' });

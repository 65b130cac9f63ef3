import { z } from 'zod';
import { dateSchema, idSchema } from '../../http/fieldSchemas.js';
import { leaseSummarySchema } from '../account/account.schemas.js';
import { documentSchema, inspectionKindSchema } from '../documents/documents.schemas.js';
import { eventSchema } from '../events/events.schemas.js';
import { incidentSchema } from '../incidents/incidents.schemas.js';
import { landlordSchema } from '../landlords/landlords.schemas.js';

const pendingPaymentSchema = z
  .object({ id: idSchema, amountCents: z.int(), isOwn: z.boolean(), isSubmitted: z.boolean() })
  .meta({ id: 'PendingPayment' });

const pendingDocumentSchema = documentSchema
  .pick({
    id: true,
    type: true,
    title: true,
    status: true,
    needsAction: true,
    publishedAt: true,
    rejectedAt: true,
    requestedNote: true,
  })
  .extend({ inspection: z.object({ id: idSchema, kind: inspectionKindSchema }).nullable() });

const openIncidentSchema = incidentSchema.pick({
  id: true,
  category: true,
  room: true,
  text: true,
  status: true,
  createdAt: true,
  unreadCount: true,
  photos: true,
});

export const unreadCountsSchema = z
  .object({ notifications: z.int(), directMessages: z.int(), incidentMessages: z.int() })
  .meta({ id: 'UnreadCounts' });

export const homeSchema = z
  .object({
    today: dateSchema.meta({ description: "The date in the landlord's time zone." }),
    lease: leaseSummarySchema,
    landlord: landlordSchema,
    balanceCents: z.int(),
    overdueCents: z.int(),
    balanceDueDate: dateSchema
      .nullable()
      .meta({ description: 'The date of the first unpaid charge that is not overdue.' }),
    nextDueDate: dateSchema.nullable(),
    nextDueAmountCents: z.int().nullable(),
    isNextDueAmountEstimated: z.boolean(),
    acceptsBankTransfer: z.boolean().meta({ description: '`GET /bank-transfer` has details.' }),
    pendingPayment: z.union([pendingPaymentSchema, z.null()]),
    pendingDocuments: z
      .array(pendingDocumentSchema)
      .meta({ description: 'The three newest that the user has to sign or to send.' }),
    openIncidents: z
      .array(openIncidentSchema)
      .meta({ description: 'The three newest, each with its first photo.' }),
    nextEvent: z.union([eventSchema, z.null()]),
    unreadCounts: unreadCountsSchema,
  })
  .meta({ id: 'Home' });

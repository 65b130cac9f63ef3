import { idParamsSchema } from '../../http/fieldSchemas.js';
import {
  eventChangesSchema,
  eventListQuerySchema,
  eventPageSchema,
  eventSchema,
  newEventSchema,
} from './events.schemas.js';
import { createEvent, deleteEvent, getEvent, listEvents, updateEvent } from './events.service.js';

export const eventRoutes = [
  {
    method: 'post',
    path: '/admin/events',
    operationId: 'adminCreateEvent',
    summary: 'Create an event, works or an appointment',
    access: 'admin',
    body: newEventSchema,
    acceptsIdempotencyKey: true,
    response: { status: 201, schema: eventSchema },
    handle: (dependencies, { caller, body }) =>
      createEvent(dependencies, { ...body, landlordId: caller.landlordId }),
  },
  {
    method: 'get',
    path: '/admin/events',
    operationId: 'adminListEvents',
    summary: 'List events, past ones included, last created first',
    access: 'admin',
    query: eventListQuerySchema,
    response: { status: 200, schema: eventPageSchema },
    handle: (dependencies, { caller, query }) =>
      listEvents(dependencies, { ...query, landlordId: caller.landlordId }),
  },
  {
    method: 'get',
    path: '/admin/events/:id',
    operationId: 'adminGetEvent',
    summary: 'Get an event',
    access: 'admin',
    params: idParamsSchema,
    response: { status: 200, schema: eventSchema },
    handle: (dependencies, { caller, params }) =>
      getEvent(dependencies, { landlordId: caller.landlordId, eventId: params.id }),
  },
  {
    method: 'patch',
    path: '/admin/events/:id',
    operationId: 'adminUpdateEvent',
    summary: 'Correct or reschedule an event',
    access: 'admin',
    params: idParamsSchema,
    body: eventChangesSchema,
    response: { status: 200, schema: eventSchema },
    handle: (dependencies, { caller, params, body }) =>
      updateEvent(dependencies, {
        landlordId: caller.landlordId,
        eventId: params.id,
        changes: body,
      }),
  },
  {
    method: 'delete',
    path: '/admin/events/:id',
    operationId: 'adminDeleteEvent',
    summary: 'Delete an event and its notifications',
    access: 'admin',
    params: idParamsSchema,
    response: { status: 204 },
    handle: (dependencies, { caller, params }) =>
      deleteEvent(dependencies, { landlordId: caller.landlordId, eventId: params.id }),
  },
];

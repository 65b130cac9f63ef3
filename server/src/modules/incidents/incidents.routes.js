import { idParamsSchema } from '../../http/fieldSchemas.js';
import { createPageSchema } from '../../http/pagination.js';
import { buildThreadRoutes } from '../messages/threadRoutes.js';
import {
  adminIncidentListQuerySchema,
  incidentChangesSchema,
  incidentListQuerySchema,
  incidentSchema,
  newIncidentSchema,
  newRatingSchema,
} from './incidents.schemas.js';
import {
  createIncident,
  getIncident,
  getIncidentThread,
  listIncidents,
  updateIncidentStatus,
} from './incidents.service.js';
import { rateIncident } from './ratings.service.js';

const detailRoute = {
  method: 'get',
  summary: 'Get an incident',
  params: idParamsSchema,
  response: { status: 200, schema: incidentSchema },
  handle: (dependencies, { caller, params }) =>
    getIncident(dependencies, { caller, incidentId: params.id }),
};

function getThread(dependencies, { caller, params }) {
  return getIncidentThread(dependencies, { caller, incidentId: params.id });
}

export const incidentRoutes = [
  {
    method: 'get',
    path: '/incidents',
    operationId: 'listIncidents',
    summary: "List the lease's incidents, newest first",
    access: 'tenant',
    query: incidentListQuerySchema,
    response: { status: 200, schema: createPageSchema(incidentSchema) },
    handle: (dependencies, { caller, query }) =>
      listIncidents(dependencies, { ...query, caller, leaseId: caller.leaseId }),
  },
  {
    method: 'post',
    path: '/incidents',
    operationId: 'createIncident',
    summary: 'Report an incident',
    access: 'tenant',
    body: newIncidentSchema,
    acceptsIdempotencyKey: true,
    response: { status: 201, schema: incidentSchema },
    errors: { 404: ['file_not_found'], 409: ['lease_ended'] },
    handle: (dependencies, { caller, body }) => createIncident(dependencies, { ...body, caller }),
  },
  { ...detailRoute, path: '/incidents/:id', operationId: 'getIncident', access: 'user' },
  {
    method: 'post',
    path: '/incidents/:id/rating',
    operationId: 'rateIncident',
    summary: "Rate the repair of a resolved incident, or replace one's rating",
    access: 'user',
    params: idParamsSchema,
    body: newRatingSchema,
    response: { status: 200, schema: incidentSchema },
    errors: { 409: ['incident_not_resolved', 'tenant_removed'] },
    handle: (dependencies, { caller, params, body }) =>
      rateIncident(dependencies, { ...body, caller, incidentId: params.id }),
  },
  ...buildThreadRoutes({
    path: '/incidents/:id/messages',
    access: 'user',
    params: idParamsSchema,
    operationIds: {
      list: 'listIncidentMessages',
      send: 'sendIncidentMessage',
      markRead: 'markIncidentMessagesRead',
    },
    sendErrors: { 409: ['tenant_removed'] },
    getThread,
  }),
  {
    method: 'get',
    path: '/admin/incidents',
    operationId: 'adminListIncidents',
    summary: 'List incidents, newest first',
    access: 'admin',
    query: adminIncidentListQuerySchema,
    response: { status: 200, schema: createPageSchema(incidentSchema) },
    handle: (dependencies, { caller, query }) => listIncidents(dependencies, { ...query, caller }),
  },
  {
    ...detailRoute,
    path: '/admin/incidents/:id',
    operationId: 'adminGetIncident',
    access: 'admin',
  },
  {
    method: 'patch',
    path: '/admin/incidents/:id',
    operationId: 'adminUpdateIncident',
    summary: "Move an incident's status forward",
    access: 'admin',
    params: idParamsSchema,
    body: incidentChangesSchema,
    response: { status: 200, schema: incidentSchema },
    errors: { 409: ['invalid_status_transition'] },
    handle: (dependencies, { caller, params, body }) =>
      updateIncidentStatus(dependencies, {
        landlordId: caller.landlordId,
        incidentId: params.id,
        status: body.status,
      }),
  },
  ...buildThreadRoutes({
    path: '/admin/incidents/:id/messages',
    access: 'admin',
    params: idParamsSchema,
    operationIds: {
      list: 'adminListIncidentMessages',
      send: 'adminSendIncidentMessage',
      markRead: 'adminMarkIncidentMessagesRead',
    },
    getThread,
  }),
];

import { buildIncidentBody, createResolvedIncident } from '../../support/incidents.js';
import {
  ANY_LANDLORD,
  ANY_USER,
  LANDLORD_ONLY,
  LANDLORD_UPLOAD,
  LEASE_ROUTE,
  LEASE_TENANTS,
  TENANT_ONLY,
  TENANT_UPLOAD,
} from '../policies.js';
import { nameRecord, nameTenant, queryLease } from './inputs.js';

const NEW_MESSAGE = { text: 'Hello' };

function buildIncidentReadReceipt({ incident, incidentMessage }) {
  return { params: { id: incident.id }, body: { lastMessageId: incidentMessage.id } };
}

function buildDirectReadReceipt({ directMessage }, user) {
  return { params: { id: user.userId }, body: { lastMessageId: directMessage.id } };
}

export const threadRows = [
  ['listIncidents', LEASE_ROUTE, queryLease],
  [
    'createIncident',
    LEASE_ROUTE,
    async (fixture, user) => ({ ...queryLease(fixture), body: await buildIncidentBody(user) }),
  ],
  [
    'createIncident',
    { ...TENANT_UPLOAD, applicant: 'tenant_required' },
    async ({ incident: { photoKeys } }, user) => ({
      body: await buildIncidentBody(user, { photoKeys }),
    }),
    { title: "the tenant's photo" },
  ],
  ['getIncident', LEASE_TENANTS, nameRecord('incident')],
  [
    'rateIncident',
    LEASE_TENANTS,
    nameRecord('target', { score: 4 }),
    { createTarget: ({ tenant }) => createResolvedIncident(tenant) },
  ],
  ['listIncidentMessages', LEASE_TENANTS, nameRecord('incident')],
  ['sendIncidentMessage', LEASE_TENANTS, nameRecord('incident', NEW_MESSAGE)],
  ['markIncidentMessagesRead', LEASE_TENANTS, buildIncidentReadReceipt],
  ['adminListIncidents', ANY_LANDLORD, queryLease],
  ['adminGetIncident', LANDLORD_ONLY, nameRecord('incident')],
  ['adminUpdateIncident', LANDLORD_ONLY, nameRecord('incident', { status: 'in_progress' })],
  ['adminListIncidentMessages', LANDLORD_ONLY, nameRecord('incident')],
  ['adminSendIncidentMessage', LANDLORD_ONLY, nameRecord('incident', NEW_MESSAGE)],
  ['adminMarkIncidentMessagesRead', LANDLORD_ONLY, buildIncidentReadReceipt],
  ['listMessages', ANY_USER, queryLease],
  ['sendMessage', ANY_USER, () => ({ body: NEW_MESSAGE })],
  [
    'sendMessage',
    TENANT_UPLOAD,
    ({ directMessage: { attachmentKeys } }) => ({ body: { attachmentKeys } }),
    { title: "the tenant's attachment" },
  ],
  ['markMessagesRead', TENANT_ONLY, buildDirectReadReceipt],
  ['adminListConversations', ANY_LANDLORD],
  ['adminListMessages', LANDLORD_ONLY, nameTenant()],
  ['adminSendMessage', LANDLORD_ONLY, nameTenant(NEW_MESSAGE)],
  [
    'adminSendMessage',
    LANDLORD_UPLOAD,
    ({ personalDocument }, user) => ({
      params: { id: user.userId },
      body: { attachmentKeys: [personalDocument.fileKey] },
    }),
    { title: "the landlord's file" },
  ],
  ['adminMarkMessagesRead', LANDLORD_ONLY, nameTenant({})],
  [
    'adminMarkMessagesRead',
    LANDLORD_ONLY,
    buildDirectReadReceipt,
    { title: "the tenant's message" },
  ],
];

import { createInspection } from '../../support/inspections.js';
import { ANY_LANDLORD, LANDLORD_ONLY, LANDLORD_UPLOAD, LEASE_ROUTE } from '../policies.js';
import { buildSignature } from './documents.js';
import { nameRecord, queryLease } from './inputs.js';

const ROOM = { room: 'Kitchen', condition: 'good' };
const INSPECTION_FIELDS = {
  kind: 'move_out',
  date: '2027-01-08',
  rooms: [ROOM],
  meterReadings: [{ type: 'gas', value: 12, unit: 'm3' }],
  keys: [{ label: 'Front door', count: 2 }],
};
const ADDENDUM_FIELDS = { text: 'The blind sticks.', photoKeys: [] };

const withPublished = { createTarget: ({ tenant }) => createInspection(tenant) };
const withRecent = {
  createTarget: ({ tenant }) => createInspection(tenant, { date: '2027-01-08' }),
};
const withDraft = { createTarget: ({ tenant }) => createInspection(tenant, { status: 'draft' }) };

function buildInspectionWithLandlordPhoto({ inspection }, user) {
  const rooms = [{ ...ROOM, photoKeys: inspection.rooms[0].photoKeys }];
  return { body: { ...INSPECTION_FIELDS, rooms, leaseId: user.lease?.id } };
}

export const inspectionRows = [
  ['listInspections', LEASE_ROUTE, queryLease],
  ['getInspection', LEASE_ROUTE, nameRecord('inspection')],
  ['signInspection', LEASE_ROUTE, buildSignature, withPublished],
  ['createAddendum', LEASE_ROUTE, nameRecord('target', ADDENDUM_FIELDS), withRecent],
  [
    'adminCreateInspection',
    LANDLORD_ONLY,
    ({ lease }) => ({ body: { ...INSPECTION_FIELDS, leaseId: lease.id, status: 'to_sign' } }),
  ],
  [
    'adminCreateInspection',
    LANDLORD_UPLOAD,
    buildInspectionWithLandlordPhoto,
    { title: "the landlord's photo" },
  ],
  ['adminListInspections', ANY_LANDLORD, queryLease],
  ['adminGetInspection', LANDLORD_ONLY, nameRecord('inspection')],
  ['adminUpdateInspection', LANDLORD_ONLY, nameRecord('target', INSPECTION_FIELDS), withDraft],
  ['adminPublishInspection', LANDLORD_ONLY, nameRecord('target'), withDraft],
  ['adminDeleteInspection', LANDLORD_ONLY, nameRecord('target'), withDraft],
];

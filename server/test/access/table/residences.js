import { createResidence } from '../../support/accounts.js';
import { buildEventBody, createAnnouncement, createEvent } from '../../support/residence.js';
import { ANY_LANDLORD, LANDLORD_ONLY, LEASE_ROUTE } from '../policies.js';
import { nameRecord, queryLease, queryResidence } from './inputs.js';

const RESIDENCE_FIELDS = {
  name: 'Les Acacias',
  city: 'Lyon',
  practicalInformation: [{ label: 'Bins', value: 'Tuesday' }],
  contacts: [{ name: 'Caretaker', email: 'caretaker@example.com' }],
};
const TITLE_CHANGE = { title: 'Postponed' };

const withResidence = { createTarget: ({ landlord }) => createResidence(landlord) };
const withAnnouncement = { createTarget: ({ tenant }) => createAnnouncement(tenant) };
const withEvent = { createTarget: ({ tenant }) => createEvent(tenant) };

function buildEventForTenantLease({ lease }, user) {
  return { body: buildEventBody({ lease: user.lease ?? lease }, { leaseId: lease.id }) };
}

function buildAppointmentForTenantIncident({ incident, ...fixture }, user) {
  const lease = user.lease ?? fixture.lease;
  const fields = { type: 'appointment', leaseId: lease.id, incidentId: incident.id };
  return { body: buildEventBody({ lease }, fields) };
}

export const residenceRows = [
  ['getResidence', LEASE_ROUTE, queryLease],
  ['listAnnouncements', LEASE_ROUTE, queryLease],
  ['adminCreateResidence', ANY_LANDLORD, () => ({ body: RESIDENCE_FIELDS })],
  ['adminListResidences', ANY_LANDLORD],
  ['adminGetResidence', LANDLORD_ONLY, nameRecord('target'), withResidence],
  ['adminUpdateResidence', LANDLORD_ONLY, nameRecord('target', RESIDENCE_FIELDS), withResidence],
  [
    'adminCreateAnnouncement',
    LANDLORD_ONLY,
    ({ lease: { residenceId } }) => ({ body: { residenceId, title: 'Lift', body: 'Repaired.' } }),
  ],
  ['adminListAnnouncements', ANY_LANDLORD, queryResidence],
  ['adminGetAnnouncement', LANDLORD_ONLY, nameRecord('announcement')],
  ['adminUpdateAnnouncement', LANDLORD_ONLY, nameRecord('target', TITLE_CHANGE), withAnnouncement],
  ['adminDeleteAnnouncement', LANDLORD_ONLY, nameRecord('target'), withAnnouncement],
  ['adminCreateEvent', LANDLORD_ONLY, ({ tenant }) => ({ body: buildEventBody(tenant) })],
  ['adminCreateEvent', LANDLORD_ONLY, buildEventForTenantLease, { title: "the tenant's lease" }],
  [
    'adminCreateEvent',
    LANDLORD_ONLY,
    buildAppointmentForTenantIncident,
    { title: "the tenant's incident" },
  ],
  ['adminListEvents', ANY_LANDLORD, queryResidence],
  ['adminGetEvent', LANDLORD_ONLY, nameRecord('appointment')],
  ['adminUpdateEvent', LANDLORD_ONLY, nameRecord('target', TITLE_CHANGE), withEvent],
  ['adminDeleteEvent', LANDLORD_ONLY, nameRecord('target'), withEvent],
];

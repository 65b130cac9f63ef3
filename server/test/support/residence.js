import { createRecord, getBody } from './client.js';

export function createAnnouncement({ landlord, lease }, fields) {
  return createRecord(landlord.api, '/admin/announcements', {
    residenceId: lease.residenceId,
    title: 'New bike room',
    body: 'Your entrance badge opens it.',
    ...fields,
  });
}

export function buildEventBody({ lease }, fields) {
  return {
    residenceId: lease.residenceId,
    type: 'works',
    title: 'Water off',
    startAt: '2027-01-14T09:00:00+01:00',
    ...fields,
  };
}

export function createEvent(tenant, fields) {
  return createRecord(tenant.landlord.api, '/admin/events', buildEventBody(tenant, fields));
}

export async function listAnnouncementTitles(tenant) {
  const { announcements } = await getBody(tenant.api, '/residence');
  return announcements.map((announcement) => announcement.title);
}

export async function listEventTitles(tenant) {
  const { events } = await getBody(tenant.api, '/residence');
  return events.map((event) => event.title);
}

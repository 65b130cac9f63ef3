export function updateResidence({ admin, lease }, changes) {
  return admin.patch(`/admin/residences/${lease.residenceId}`, changes);
}

export function postEvent({ admin, lease }, fields) {
  return admin.post('/admin/events', {
    residenceId: lease.residenceId,
    type: 'works',
    title: 'Stairwell painting',
    ...fields,
  });
}

export function postAnnouncement({ admin, lease }, fields) {
  return admin.post('/admin/announcements', {
    residenceId: lease.residenceId,
    body: 'Ask the caretaker for details.',
    ...fields,
  });
}

export function postAppointment(tenant, incident, fields) {
  const link = { type: 'appointment', leaseId: incident.leaseId, incidentId: incident.id };
  return postEvent(tenant, { ...link, title: 'Plumber', ...fields });
}

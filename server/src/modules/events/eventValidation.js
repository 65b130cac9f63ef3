import { isAfter } from 'date-fns/isAfter';
import { requireRecord, ValidationError } from '../../errors.js';
import { findIncidentAccess } from '../incidents/incidents.repository.js';
import { lockLease } from '../leases/leases.service.js';
import { getResidence } from '../residences/residences.service.js';

export function validateEvent({ type, leaseId, startAt, endAt }) {
  if (type === 'appointment' && !leaseId) {
    throw new ValidationError([
      { field: 'leaseId', message: 'is required for type "appointment"' },
    ]);
  }
  if (endAt && !isAfter(endAt, startAt)) {
    throw new ValidationError([{ field: 'endAt', message: `must be after startAt ${startAt}` }]);
  }
}

export async function validateAudience(transaction, { landlordId, residenceId, leaseId }) {
  await getResidence({ db: transaction }, { landlordId, residenceId });
  if (!leaseId) return;

  // The lock keeps the lease in its residence until the event is stored.
  const lease = await lockLease(transaction, { landlordId, leaseId });
  if (lease.residenceId !== residenceId) {
    throw new ValidationError([{ field: 'leaseId', message: 'must be a lease of residenceId' }]);
  }
}

export async function validateIncidentLink(db, { landlordId, type, leaseId, incidentId }) {
  if (!incidentId) return;
  if (type !== 'appointment') {
    throw new ValidationError([{ field: 'incidentId', message: 'requires type "appointment"' }]);
  }

  const incident = await findIncidentAccess(db, { caller: { landlordId }, incidentId });
  if (requireRecord(incident, 'incident').leaseId !== leaseId) {
    throw new ValidationError([{ field: 'incidentId', message: 'must be an incident of leaseId' }]);
  }
}

import { runInTransaction } from '../../db/transaction.js';
import { ConflictError, requireRecord } from '../../errors.js';
import { recordActivity } from '../activity/activity.service.js';
import { findIncidentAccess } from './incidents.repository.js';
import { getIncident, publishIncidentUpdate } from './incidents.service.js';
import { upsertRating } from './ratings.repository.js';

function assertCanRate({ canReply, status }) {
  if (!canReply) throw new ConflictError('tenant_removed', 'a removed tenant cannot rate a repair');
  if (status !== 'resolved') {
    throw new ConflictError('incident_not_resolved', `status is "${status}", expected "resolved"`);
  }
}

/** Stores or replaces the caller's rating, and returns the incident. */
export function rateIncident(dependencies, { caller, incidentId, score, comment }) {
  const { landlordId, userId } = caller;

  return runInTransaction(dependencies.db, async (transaction) => {
    const access = await findIncidentAccess(transaction, { caller, incidentId });
    const { leaseId } = requireRecord(access, 'incident');
    assertCanRate(access);

    const ratedAt = dependencies.clock.getCurrentTime();
    const hasChanged = await upsertRating(transaction, {
      incidentId,
      userId,
      score,
      comment,
      ratedAt,
    });
    if (hasChanged) {
      await recordActivity(transaction, {
        landlordId,
        type: 'incident.rated',
        subjectId: incidentId,
        leaseId,
        userId,
        details: { score },
        createdAt: ratedAt,
      });
      await publishIncidentUpdate(transaction, { leaseId, incidentId });
    }
    return getIncident({ ...dependencies, db: transaction }, { caller, incidentId });
  });
}

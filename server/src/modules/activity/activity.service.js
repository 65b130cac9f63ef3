import { buildPage } from '../../http/pagination.js';
import { insertActivity, selectActivities } from './activity.repository.js';

/**
 * Adds an entry to the landlord's feed. Entries outlive deleted accounts, so `details` holds no
 * personal data.
 * @param {{ landlordId, type, subjectId, leaseId?, userId?, details?, createdAt }} activity
 */
export function recordActivity(transaction, activity) {
  return insertActivity(transaction, { details: {}, ...activity });
}

export async function listActivities({ db }, { landlordId, cursor = '0', limit }) {
  const rows = await selectActivities(db, { landlordId, cursor, limit });
  const { items } = buildPage(rows, { limit });
  return { items, nextCursor: String(rows.at(-1)?.cursor ?? cursor) };
}

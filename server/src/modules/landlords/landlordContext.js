import { findLandlordWithToday } from './landlords.repository.js';

/** Returns the landlord, the current time, and its date in the landlord's time zone. */
export async function loadLandlordContext({ db, clock }, { landlordId }) {
  const currentTime = clock.getCurrentTime();
  const { today, ...landlord } = await findLandlordWithToday(db, { landlordId, currentTime });
  return { landlord, currentTime, today };
}

import { sql } from '../../db/queries.js';
import { buildLandlordToday } from './landlords.repository.js';

const DAYTIME_START = '09:00';
const DAYTIME_END = '20:00';

/** Selects the `id` and `today` of the landlords whose users a scheduled job may notify now. */
export function buildDaytimeLandlords(currentTime) {
  return sql`
    SELECT id, ${buildLandlordToday(currentTime)} AS today
    FROM landlords, timezone(time_zone, ${currentTime}::timestamptz) AS local_time
    WHERE local_time::time >= ${DAYTIME_START} AND local_time::time < ${DAYTIME_END}`;
}

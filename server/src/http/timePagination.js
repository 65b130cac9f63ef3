import { z } from 'zod';
import { sql } from '../db/queries.js';
import { pageQuerySchema } from './pagination.js';

// A cursor is `<epoch milliseconds>_<sequence_number>`, so it stays valid when its row is deleted.
export const timePageQuerySchema = pageQuerySchema.extend({
  cursor: z
    .string()
    .regex(/^-?\d{1,13}_\d{1,15}$/, 'must be the nextCursor of a previous page')
    .optional(),
});

/** The `cursor` column for `paginateByTime`. `timeColumn` is a date or a millisecond timestamp. */
export function buildTimeCursor(timeColumn) {
  return sql`concat((extract(epoch FROM ${timeColumn}) * 1000)::bigint, '_', sequence_number)`;
}

/** Like `paginateNewestFirst`, for rows whose time order can differ from their insertion order. */
export function paginateByTime(timeColumn, { cursor, limit }) {
  const orderAndLimit = sql`ORDER BY ${timeColumn} DESC, sequence_number DESC LIMIT ${limit + 1}`;
  if (!cursor) return orderAndLimit;

  const [epochMs, sequenceNumber] = cursor.split('_').map(Number);
  // pg sends a Date in the process's time zone, where midnight UTC can be the previous day.
  const cursorTime = new Date(epochMs).toISOString();
  return sql`
    AND (${timeColumn}, sequence_number) < (${cursorTime}, ${sequenceNumber})
    ${orderAndLimit}`;
}

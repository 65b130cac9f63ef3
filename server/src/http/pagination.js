import { z } from 'zod';
import { sql } from '../db/queries.js';

const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 200;

export const pageQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,15}$/, 'must be the nextCursor of a previous page')
    .optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});

export function createPageSchema(itemSchema) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** The `parameterTypes` that `paginateNewestFirst` needs in a batched query. */
export const PAGE_PARAMETER_TYPES = { cursor: 'bigint', limit: 'integer' };

/** Ends a WHERE clause with the keyset condition, order and limit that `buildPage` expects. */
export function paginateNewestFirst(sequenceColumn, { cursor, limit }) {
  return sql`
    AND ${sequenceColumn} < coalesce(${cursor}::bigint, ${Number.MAX_SAFE_INTEGER})
    ORDER BY ${sequenceColumn} DESC
    LIMIT ${limit} + 1`;
}

/** Builds a page from at most `limit + 1` rows that each have a `cursor` column. */
export function buildPage(rows, { limit }) {
  return {
    items: rows.slice(0, limit).map(({ cursor, ...item }) => item),
    nextCursor: rows.length > limit ? String(rows[limit - 1].cursor) : null,
  };
}

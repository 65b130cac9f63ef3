import { addDays } from 'date-fns/addDays';
import { z } from 'zod';
import { computeSha256 } from '../crypto.js';
import { executeStatement, queryRow, sql } from '../db/queries.js';
import { runInTransaction } from '../db/transaction.js';
import { ConflictError } from '../errors.js';

const IDEMPOTENCY_KEY_TTL_DAYS = 30;
const MAX_IDEMPOTENCY_KEY_LENGTH = 255;

export const idempotencyHeadersSchema = z.object({
  'idempotency-key': z
    .string()
    .min(1)
    .max(MAX_IDEMPOTENCY_KEY_LENGTH)
    .optional()
    .meta({
      description: `A repeat within ${IDEMPOTENCY_KEY_TTL_DAYS} days returns the first result.`,
    }),
});

/** Runs `operation(dependencies)` at most once per key, and commits its result with its changes. */
export function runIdempotently(dependencies, { callerId, url, key, body }, operation) {
  const keyHash = computeSha256(JSON.stringify([url, key]));
  const bodyHash = computeSha256(JSON.stringify(body ?? null));
  const expiresAt = addDays(dependencies.clock.getCurrentTime(), IDEMPOTENCY_KEY_TTL_DAYS);

  return runInTransaction(dependencies.db, async (transaction) => {
    // On conflict, the no-op update waits for a concurrent request and returns its committed row.
    const record = await queryRow(
      transaction,
      sql`
        INSERT INTO idempotency_keys (caller_id, key_hash, body_hash, expires_at)
        VALUES (${callerId}, ${keyHash}, ${bodyHash}, ${expiresAt})
        ON CONFLICT (caller_id, key_hash) DO UPDATE SET expires_at = idempotency_keys.expires_at
        RETURNING body_hash, result`,
    );
    if (!record.bodyHash.equals(bodyHash)) {
      throw new ConflictError(
        'idempotency_key_reused',
        'Idempotency-Key was used with another body',
      );
    }
    if (record.result) return record.result;

    const result = await operation({ ...dependencies, db: transaction });
    await executeStatement(
      transaction,
      sql`
        UPDATE idempotency_keys SET result = ${JSON.stringify(result)}
        WHERE caller_id = ${callerId} AND key_hash = ${keyHash}`,
    );
    return result;
  });
}

export function deleteExpiredIdempotencyKeys({ db, clock }) {
  return executeStatement(
    db,
    sql`DELETE FROM idempotency_keys WHERE expires_at <= ${clock.getCurrentTime()}`,
  );
}

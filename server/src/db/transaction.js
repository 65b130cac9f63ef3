import pg from 'pg';

/**
 * Runs `operation(transaction)` and commits, or rolls back when it throws.
 * When `db` is already a transaction, as under an idempotency key, the operation joins it.
 */
export async function runInTransaction(db, operation) {
  if (!(db instanceof pg.Pool)) return operation(db);

  const transaction = await db.connect();
  try {
    await transaction.query('BEGIN');
    const result = await operation(transaction);
    await transaction.query('COMMIT');
    return result;
  } catch (error) {
    await transaction.query('ROLLBACK');
    throw error;
  } finally {
    transaction.release();
  }
}

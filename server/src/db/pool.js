import pg from 'pg';

const MAX_CONNECTION_COUNT = 16;
const CONNECTION_TIMEOUT_MS = 10_000;

const types = new pg.TypeOverrides();
// Sums of cents and sequence numbers stay far below 2^53.
types.setTypeParser(pg.types.builtins.INT8, Number);
// A calendar date has no time zone, so it stays a YYYY-MM-DD string.
types.setTypeParser(pg.types.builtins.DATE, String);

export function createPool({ databaseUrl, logger }) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types,
  });

  // Without these listeners, a dropped connection is an unhandled 'error' event.
  const logConnectionError = (error) => logger.warn(`database connection lost: ${error.message}`);
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

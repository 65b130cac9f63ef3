import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';
import { ConfigError } from '../src/config.js';

/** DATABASE_URL, or the `palier_dev` database of a local PostgreSQL. */
export const DEV_DATABASE_URL =
  process.env.DATABASE_URL || `postgres://${userInfo().username}@localhost:5432/palier_dev`;

function buildDatabaseUrl(databaseName) {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function quoteDatabaseName(databaseUrl) {
  return pg.escapeIdentifier(getDatabaseName(databaseUrl));
}

async function runMaintenanceQuery(text, values) {
  const client = new pg.Client(buildDatabaseUrl('postgres'));
  try {
    await client.connect();
  } catch (error) {
    throw new ConfigError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). ` +
        'Start it, or set DATABASE_URL=postgres://user:password@host:port/palier_dev.',
    );
  }
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfAbsent(databaseUrl) {
  const { rowCount } = await runMaintenanceQuery('SELECT FROM pg_database WHERE datname = $1', [
    getDatabaseName(databaseUrl),
  ]);
  if (rowCount === 0) {
    await runMaintenanceQuery(`CREATE DATABASE ${quoteDatabaseName(databaseUrl)}`);
  }
}

/** Creates a database with a random name beside the dev database, and returns its URL. */
export async function createTemporaryDatabase({ templateUrl } = {}) {
  const databaseUrl = buildDatabaseUrl(`palier_test_${randomBytes(6).toString('hex')}`);
  const templateName = templateUrl ? quoteDatabaseName(templateUrl) : 'template0';
  await runMaintenanceQuery(
    `CREATE DATABASE ${quoteDatabaseName(databaseUrl)} TEMPLATE ${templateName}`,
  );
  return databaseUrl;
}

export async function dropDatabase(databaseUrl) {
  await runMaintenanceQuery(`DROP DATABASE ${quoteDatabaseName(databaseUrl)} WITH (FORCE)`);
}

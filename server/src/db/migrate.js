import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { difference, noop } from 'es-toolkit';
import { Logger, runMigrations as migrateJobQueue } from 'graphile-worker';
import { runner as runSqlMigrations } from 'node-pg-migrate';
import { ConfigError } from '../config.js';
import { queryColumn, sql } from './queries.js';

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../../migrations');

/** Applies the pending migrations and returns their names. */
export async function migrateDatabase(databaseUrl) {
  await migrateJobQueue({ connectionString: databaseUrl, logger: new Logger(() => noop) });
  const migrations = await runSqlMigrations({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    log: noop,
  });
  return migrations.map((migration) => migration.name);
}

async function selectAppliedMigrationNames(db) {
  const [hasTable] = await queryColumn(db, sql`SELECT to_regclass('migrations') IS NOT NULL`);
  return hasTable ? queryColumn(db, sql`SELECT name FROM migrations`) : [];
}

/** A newer schema passes, so that the previous release can restart during an upgrade. */
export async function assertDatabaseIsMigrated(db) {
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  const migrationNames = fileNames
    .filter((fileName) => fileName.endsWith('.sql'))
    .map((fileName) => path.basename(fileName, '.sql'));

  const [pendingName] = difference(migrationNames, await selectAppliedMigrationNames(db));
  if (pendingName) {
    throw new ConfigError(`Migration ${pendingName} is pending. Run "npm run migrate".`);
  }
}

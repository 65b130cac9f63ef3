import path from 'node:path';
import { noop } from 'es-toolkit';
import { Logger, runMigrations as migrateJobQueue } from 'graphile-worker';
import { runner as runSqlMigrations } from 'node-pg-migrate';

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

import { systemClock } from '../adapters/systemClock.js';
import { readDatabaseUrl } from '../config.js';
import { createPool } from '../db/pool.js';
import { runCommand } from './runCommand.js';

/** Runs `operation({ db, clock })` against DATABASE_URL and prints its result as one JSON line. */
export function runOperatorCommand(operation) {
  return runCommand(async () => {
    const db = createPool({ databaseUrl: readDatabaseUrl(process.env), logger: console });
    const result = await operation({ db, clock: systemClock });
    console.log(JSON.stringify(result));
    await db.end();
  });
}

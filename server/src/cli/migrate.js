import { readDatabaseUrl } from '../config.js';
import { migrateDatabase } from '../db/migrate.js';
import { runCommand } from './runCommand.js';

await runCommand(async () => {
  const migrationNames = await migrateDatabase(readDatabaseUrl(process.env));
  migrationNames.forEach((name) => console.log(`Applied ${name}`));
  console.log('The database schema is current.');
});

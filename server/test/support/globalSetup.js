import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { runCommand } from '../../src/cli/runCommand.js';
import { migrateDatabase } from '../../src/db/migrate.js';

/** Migrates one template database, which each test file copies. */
export default async function createTemplateDatabase(project) {
  const templateUrl = await runCommand(createTemporaryDatabase);
  await migrateDatabase(templateUrl);
  project.provide('templateUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}

import { createRecord } from './client.js';
import { runQueuedJobs } from './jobs.js';
import { server } from './testServer.js';

export function requestDeletion(user) {
  return createRecord(user.api, '/deletion-requests');
}

/** Returns the response, whatever its status. */
export function completeDeletion({ landlord }, request) {
  return landlord.api.post(`/admin/deletion-requests/${request.id}/completion`);
}

/** Requests and completes the deletion, then runs the job that deletes the stored files. */
export async function deleteAccount(user) {
  await completeDeletion(user, await requestDeletion(user)).expect(200);
  await runQueuedJobs();
}

/** Searches every column of every table, those of the job queue included. */
export async function listTablesContaining(text) {
  const { db } = server.dependencies;
  const { rows: tables } = await db.query(`
    SELECT tablename AS name, format('%I.%I', schemaname, tablename) AS identifier FROM pg_tables
    WHERE schemaname NOT IN ('pg_catalog', 'information_schema')
    ORDER BY tablename`);

  const tableNames = [];
  for (const { name, identifier } of tables) {
    const { rowCount } = await db.query(
      `SELECT FROM ${identifier} AS record WHERE strpos(record::text, $1) > 0`,
      [text],
    );
    if (rowCount > 0) tableNames.push(name);
  }
  return tableNames;
}

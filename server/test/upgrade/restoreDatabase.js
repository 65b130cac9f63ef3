import pg from 'pg';
import { createTemporaryDatabase } from '../../dev/databases.js';

export async function restoreDatabase({ databaseDump }) {
  const databaseUrl = await createTemporaryDatabase();
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(databaseDump).finally(() => client.end());
  return databaseUrl;
}

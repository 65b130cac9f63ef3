import { afterAll, beforeAll, expect, it } from 'vitest';
import { createApiClient } from '../../dev/apiClient.js';
import { API_KEYS, LOGINS } from '../../dev/seed/logins.js';
import { signIn } from '../../dev/signIn.js';
import { migrateDatabase } from '../../src/db/migrate.js';
import { startTestServer } from '../support/testServer.js';
import { readRecording } from './recordings.js';
import { restoreDatabase } from './restoreDatabase.js';

// What release 0.1.0 stores when Camille's lease moves to a new residence and Léa is removed.
const LEASE_CHANGES = `
  SET search_path TO public;
  INSERT INTO residences (landlord_id, name, city)
  SELECT landlord_id, 'Le Belvédère', 'Lyon' FROM users WHERE email = '${LOGINS.camille.email}';
  UPDATE leases SET residence_id = (SELECT id FROM residences WHERE name = 'Le Belvédère')
  FROM lease_tenants JOIN users ON users.id = user_id
  WHERE leases.id = lease_id AND email = '${LOGINS.camille.email}';
  UPDATE lease_tenants SET removed_at = added_at
  FROM users WHERE users.id = user_id AND email = '${LOGINS.lea.email}'`;

let server;

beforeAll(async () => {
  const { databaseDump, recordedAt } = await readRecording('0.1.0');
  const databaseUrl = await restoreDatabase({ databaseDump: databaseDump + LEASE_CHANGES });
  await migrateDatabase(databaseUrl);
  server = await startTestServer({ databaseUrl });
  server.clock.setTime(recordedAt);
});
afterAll(() => server.stop());

function signInAs(login) {
  return signIn({ baseUrl: server.url, inbox: server.inbox }, login);
}

it('shows the appointment of a lease that moved before the upgrade', async () => {
  const tenant = await signInAs(LOGINS.camille);

  expect(await tenant.get('/residence')).toMatchObject({
    name: 'Le Belvédère',
    events: [{ type: 'appointment' }],
  });
});

it('hides a later change of unit from a tenant who was removed before the upgrade', async () => {
  const tenant = await signInAs(LOGINS.lea);
  const admin = createApiClient({ baseUrl: server.url, token: API_KEYS.tilleul });
  const { lease } = await tenant.get('/home');

  await admin.patch(`/admin/leases/${lease.id}`, { unitLabel: 'Apt 99' });

  expect(await tenant.get('/home')).toMatchObject({ lease });
});

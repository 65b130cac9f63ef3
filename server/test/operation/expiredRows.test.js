import { expect, it } from 'vitest';
import { createLandlord, inviteTenant, requestSignInCode } from '../support/accounts.js';
import { listItems } from '../support/client.js';
import { runScheduledJob } from '../support/jobs.js';
import { server } from '../support/testServer.js';

const { db } = server.dependencies;

it.each([
  ['keeps', 29, 1],
  ['deletes', 30, 2],
])('%s an idempotency key after %i days', async (_action, days, expectedResidenceCount) => {
  const { api } = await createLandlord();
  const residence = { name: 'Les Acacias', city: 'Lyon' };
  const postResidence = () =>
    api.post('/admin/residences').set('Idempotency-Key', 'key-1').send(residence).expect(201);
  await postResidence();
  server.clock.advanceTime({ days });

  await runScheduledJob('delete_expired_idempotency_keys');

  await postResidence();
  expect(await listItems(api, '/admin/residences')).toHaveLength(expectedResidenceCount);
});

it.each([
  ['keeps', 24, 1],
  ['deletes', 25, 0],
])('%s the row of a sign-in code after %i hours', async (_action, hours, expectedRowCount) => {
  const { email } = await inviteTenant();
  await requestSignInCode(email);
  server.clock.advanceTime({ hours });

  await runScheduledJob('delete_expired_sign_in_codes');

  const { rowCount } = await db.query('SELECT FROM sign_in_codes WHERE email = $1', [email]);
  expect(rowCount).toBe(expectedRowCount);
});

it('deletes only the rate limits whose window has ended', async () => {
  await db.query("INSERT INTO rate_limits (key, expire) VALUES ('ended', $1), ('open', $2)", [
    Date.parse('2020-01-01'),
    Date.parse('2099-01-01'),
  ]);

  await runScheduledJob('delete_expired_rate_limits');

  const { rows } = await db.query('SELECT key FROM rate_limits');
  expect(rows).toEqual([{ key: 'open' }]);
});

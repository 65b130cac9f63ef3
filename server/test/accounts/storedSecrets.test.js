import { createHmac, hash } from 'node:crypto';
import { expect, it } from 'vitest';
import { queryColumn, sql } from '../../src/db/queries.js';
import {
  createLandlord,
  createTenant,
  inviteTenant,
  requestSignInCode,
} from '../support/accounts.js';
import { server } from '../support/testServer.js';

it('stores the SHA-256 of a session token', async () => {
  const { token, userId } = await createTenant();

  const storedValues = await queryColumn(
    server.dependencies.db,
    sql`SELECT encode(token_hash, 'hex') FROM session_tokens WHERE user_id = ${userId}`,
  );

  expect(storedValues).toEqual([hash('sha256', token)]);
});

it('stores the SHA-256 of an API key', async () => {
  const { id, apiKey } = await createLandlord();

  const storedValues = await queryColumn(
    server.dependencies.db,
    sql`SELECT encode(api_key_hash, 'hex') FROM landlords WHERE id = ${id}`,
  );

  expect(storedValues).toEqual([hash('sha256', apiKey)]);
});

it("stores the HMAC of a sign-in code under the server's secret key", async () => {
  const { email } = await inviteTenant();
  const code = await requestSignInCode(email);

  const storedValues = await queryColumn(
    server.dependencies.db,
    sql`SELECT code_hash FROM sign_in_codes WHERE email = ${email}`,
  );

  const expectedHmac = createHmac('sha256', server.settings.HMAC_SECRET_KEY)
    .update(`["sign-in-code","${email}","${code}"]`)
    .digest('hex');
  expect(storedValues).toEqual([expectedHmac]);
});

import { range } from 'es-toolkit';
import { describe, expect, it, vi } from 'vitest';
import { createBatchedQuery, createBatchedRowQuery } from '../src/db/batchedQuery.js';
import { sql } from '../src/db/queries.js';
import { runInTransaction } from '../src/db/transaction.js';
import { createTenant } from './support/accounts.js';
import { createClient } from './support/client.js';
import { postCharge } from './support/payments.js';
import { server } from './support/testServer.js';

const { db } = server.dependencies;

const selectCountdown = createBatchedQuery(
  { rowCount: 'integer' },
  ({ rowCount }) => sql`
    SELECT row_number FROM generate_series(1, ${rowCount}) AS row_number ORDER BY row_number DESC`,
);

const echoText = createBatchedRowQuery({ text: 'text' }, ({ text }) => sql`SELECT ${text} AS text`);

describe('a batched query', () => {
  it('gives each concurrent call its own rows, in order', async () => {
    const results = await Promise.all(
      [2, 0, 1].map((rowCount) => selectCountdown(db, { rowCount })),
    );

    expect(results).toEqual([[{ rowNumber: 2 }, { rowNumber: 1 }], [], [{ rowNumber: 1 }]]);
  });

  it('sends 20 concurrent calls as 3 statements', async () => {
    const querySpy = vi.spyOn(db, 'query');

    await Promise.all(range(20).map((rowCount) => selectCountdown(db, { rowCount })));

    expect(querySpy).toHaveBeenCalledTimes(3);
  });

  it('keeps array syntax in a value as text', async () => {
    const rows = await Promise.all(['a","b}', 'NULL', '\\'].map((text) => echoText(db, { text })));

    expect(rows).toEqual([{ text: 'a","b}' }, { text: 'NULL' }, { text: '\\' }]);
  });

  it('passes an undefined parameter as NULL', async () => {
    const rows = await Promise.all([echoText(db, {}), echoText(db, { text: 'second' })]);

    expect(rows).toEqual([{ text: null }, { text: 'second' }]);
  });

  it("keeps a transaction's call apart from a concurrent call on the pool", async () => {
    const findSetting = createBatchedRowQuery(
      { name: 'text' },
      ({ name }) => sql`SELECT current_setting(${name}) AS value`,
    );

    const rows = await runInTransaction(db, async (transaction) => {
      await transaction.query("SET LOCAL application_name = 'transaction'");
      const parameters = { name: 'application_name' };
      return Promise.all([findSetting(transaction, parameters), findSetting(db, parameters)]);
    });

    expect(rows).toEqual([{ value: 'transaction' }, { value: 'palier' }]);
  });
});

describe('concurrent requests for Home', () => {
  it('each get the balance of their own token', async () => {
    const [firstTenant, secondTenant] = await Promise.all([createTenant(), createTenant()]);
    await postCharge(firstTenant, { amountCents: 100 });
    await postCharge(secondTenant, { amountCents: 200 });
    const clients = [firstTenant.api, createClient('unknown-token'), secondTenant.api];

    const responses = await Promise.all(clients.map((client) => client.get('/home')));

    const results = responses.map(({ status, body }) => [status, body.balanceCents]);
    expect(results).toEqual([
      [200, 100],
      [401, undefined],
      [200, 200],
    ]);
  });
});

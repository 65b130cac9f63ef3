import { difference, partition } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { getOperation, operations } from '../support/openApiCheck.js';
import { listLeakedSecrets, prepareFixture } from './fixture.js';
import { ALLOWED, LEASE_ROUTE } from './policies.js';
import { sendOperation } from './requests.js';
import { accessTable } from './table/index.js';
import { queryLease } from './table/inputs.js';

/** Returns ALLOWED, a problem code, or the values that the caller must not have received. */
async function getOutcome(fixture, { operationId, buildInput }, caller) {
  const input = await buildInput(fixture, caller.user);
  const response = await sendOperation(caller.api, getOperation(operationId), input);

  const secrets = listLeakedSecrets(fixture, {
    callerName: caller.name,
    text: response.text ?? '',
  });
  // A problem's detail may repeat what the caller sent.
  const leakedValues = secrets.filter(
    (value) => response.ok || !JSON.stringify(input).includes(value),
  );
  if (leakedValues.length > 0) return { leakedValues };
  return response.ok ? ALLOWED : response.body.code;
}

describe('the access table', () => {
  it('has a row for every HTTP operation in openapi.json', () => {
    // realtime.test.js covers the WebSocket upgrade.
    const httpOperations = operations.filter((operation) => !operation.responses[101]);

    const missingIds = difference(
      httpOperations.map((operation) => operation.operationId),
      accessTable.map((row) => row.operationId),
    );

    expect(missingIds).toEqual([]);
  });

  it("would report the tenant's conversation as a leak to a co-tenant", async () => {
    const fixture = await prepareFixture();

    const { text } = await fixture.tenant.api.get('/messages');

    expect(listLeakedSecrets(fixture, { callerName: 'coTenant', text })).toContain(
      'Private to the tenant',
    );
  });
});

describe("a request that names the tenant's records", () => {
  it.each(accessTable.map((row) => [row.title, row]))(
    '%s follows its policy',
    async (_title, row) => {
      const fixture = await prepareFixture(row);
      const [allowedCallers, refusedCallers] = partition(
        fixture.callers,
        (caller) => row.policy[caller.name] === ALLOWED,
      );

      // Refused callers go first, so that a later success proves that the record existed for them.
      const outcomes = {};
      for (const caller of [...refusedCallers, ...allowedCallers]) {
        outcomes[caller.name] = await getOutcome(fixture, row, caller);
      }

      expect(outcomes).toEqual(row.policy);
    },
  );
});

describe("a neighbor's read of their own lease", () => {
  const leaseReads = accessTable.filter(
    ({ operationId, policy, buildInput }) =>
      policy === LEASE_ROUTE &&
      buildInput === queryLease &&
      getOperation(operationId).method === 'get',
  );

  it.each(leaseReads.map((row) => row.operationId))(
    "%s holds nothing of the tenant's",
    async (operationId) => {
      const fixture = await prepareFixture();

      const { text } = await sendOperation(
        fixture.neighbor.api,
        getOperation(operationId),
        {},
      ).expect(200);

      expect(listLeakedSecrets(fixture, { callerName: 'neighbor', text })).toEqual([]);
    },
  );
});

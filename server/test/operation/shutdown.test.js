import { beforeEach, describe, expect, it } from 'vitest';
import { createTenant, inviteTenant } from '../support/accounts.js';
import { countQueuedJobs } from '../support/jobs.js';
import { connectRealtime } from '../support/realtime.js';
import { startReplica, synchronizeClock } from '../support/serverProcess.js';
import { lockTable } from '../support/tableLocks.js';
import { server } from '../support/testServer.js';

async function startBlockedRequest(replica) {
  const { token } = await createTenant();
  const lock = await lockTable('payments');
  // A forced exit rejects the request, which would otherwise be an unhandled rejection.
  const outcome = fetch(`${replica.url}/payments`, {
    headers: { Authorization: `Bearer ${token}` },
  }).catch((error) => error);
  await lock.waitForBlockedQuery();
  return { lock, outcome };
}

beforeEach(synchronizeClock);

describe('SIGTERM', () => {
  it('answers a request in progress before it exits', async () => {
    const replica = await startReplica();
    const { lock, outcome } = await startBlockedRequest(replica);

    await replica.sendSigterm();
    await lock.release();

    expect((await outcome).status).toBe(200);
    expect(await replica.waitForExit()).toBe(0);
  });

  it('completes a job in progress before it exits', async () => {
    const { email } = await inviteTenant();
    const lock = await lockTable('invites');
    const replica = await startReplica();
    await lock.waitForBlockedQuery();

    await replica.sendSigterm();
    await lock.release();
    await replica.waitForExit();

    expect(server.inbox.listMessages(email)).toHaveLength(1);
    expect(await countQueuedJobs()).toBe(0);
  });

  it('closes a socket with the code for a service restart', async () => {
    const replica = await startReplica();
    const connection = await connectRealtime(await createTenant(), { baseUrl: replica.url });

    await replica.sendSigterm();

    expect(await connection.waitForClose()).toBe(1012);
  });

  it('exits with status 0 when a socket never answers the close frame', async () => {
    const replica = await startReplica();
    const connection = await connectRealtime(await createTenant(), { baseUrl: replica.url });
    connection.stopReading();

    await replica.sendSigterm();

    expect(await replica.waitForExit()).toBe(0);
  });

  it('exits with status 1 when a request outlasts SHUTDOWN_TIMEOUT_SECONDS', async () => {
    const replica = await startReplica({ SHUTDOWN_TIMEOUT_SECONDS: '1' });
    await startBlockedRequest(replica);

    await replica.sendSigterm();

    expect(await replica.waitForExit()).toBe(1);
  });
});

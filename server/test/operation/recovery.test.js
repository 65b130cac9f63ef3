import { mkdir, mkdtemp, readdir, rm, utimes } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { subMinutes } from 'date-fns/subMinutes';
import { afterEach, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { executeStatement, queryColumn, sql } from '../../src/db/queries.js';
import { runInTransaction } from '../../src/db/transaction.js';
import { startJobWorker } from '../../src/jobs/worker.js';
import { storeGeneratedPdf } from '../../src/modules/documents/documentFiles.js';
import { createLandlord, inviteTenant } from '../support/accounts.js';
import { buildPdf, isFileStored } from '../support/files.js';
import { runFileCleanupAfter, runQueuedJobs, runScheduledJob } from '../support/jobs.js';
import { startReplica, synchronizeClock } from '../support/serverProcess.js';
import { lockTable } from '../support/tableLocks.js';
import { server } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const LOCK_HOLDERS_QUERY = sql`
  SELECT DISTINCT locked_by FROM graphile_worker.jobs WHERE locked_by IS NOT NULL`;

function unlockAllJobs() {
  return executeStatement(
    server.dependencies.db,
    sql`SELECT graphile_worker.force_unlock_workers(ARRAY(${LOCK_HOLDERS_QUERY}))`,
  );
}

/** Kills a replica during an invitation's job, and returns the invited address. */
async function abandonInvitationJob() {
  const { email } = await inviteTenant();
  const lock = await lockTable('invites');
  const replica = await startReplica();
  await lock.waitForBlockedQuery();
  await replica.sendSigkill();
  await lock.release();
  return email;
}

/** Returns the key of a PDF that was stored by a transaction that then rolled back. */
async function storePdfAndRollBack() {
  const uploader = { landlordId: (await createLandlord()).id };
  const pdf = { uploader, title: 'Lease', content: await buildPdf() };
  return runInTransaction(server.dependencies.db, async (transaction) => {
    const fileKey = await storeGeneratedPdf({ ...server.dependencies, db: transaction }, pdf);
    await transaction.query('ROLLBACK');
    return fileKey;
  });
}

async function createDirectories(agesInMinutesByName) {
  const parentDirectory = await mkdtemp(path.join(tmpdir(), 'palier-test-'));
  onTestFinished(() => rm(parentDirectory, { recursive: true }));
  for (const [name, ageInMinutes] of Object.entries(agesInMinutesByName)) {
    const modifiedAt = subMinutes(new Date(), ageInMinutes);
    await mkdir(path.join(parentDirectory, name));
    await utimes(path.join(parentDirectory, name), modifiedAt, modifiedAt);
  }
  return parentDirectory;
}

beforeEach(synchronizeClock);
afterEach(unlockAllJobs);

describe('job recovery', () => {
  it('runs the job of a killed replica once its lock is a minute old', async () => {
    const email = await abandonInvitationJob();
    server.clock.advanceTime({ seconds: 61 });

    await runScheduledJob('unlock_abandoned_jobs');
    await runQueuedJobs();

    expect(server.inbox.listMessages(email)).toHaveLength(1);
  });

  it('leaves a job that another replica locked less than a minute ago', async () => {
    await abandonInvitationJob();

    await runScheduledJob('unlock_abandoned_jobs');

    expect(await queryColumn(server.dependencies.db, LOCK_HOLDERS_QUERY)).toHaveLength(1);
  });

  it("runs later jobs after it fails to save a job's outcome", async () => {
    const { db } = server.dependencies;
    await inviteTenant();
    await db.query(`
      CREATE FUNCTION refuse_statement() RETURNS trigger LANGUAGE plpgsql
        AS 'BEGIN RAISE admin_shutdown; END';
      CREATE TRIGGER refuse_completion BEFORE DELETE ON graphile_worker._private_jobs
        EXECUTE FUNCTION refuse_statement()`);
    onTestFinished(startJobWorker(server.dependencies).stop);
    await waitUntil(() => server.logLines.join().includes('Failed to complete jobs'));
    await db.query('DROP FUNCTION refuse_statement CASCADE');

    const { email } = await inviteTenant();

    await waitUntil(() => server.inbox.listMessages(email).length > 0);
    expect(server.inbox.listMessages(email)).toHaveLength(1);
  });
});

describe('file recovery', () => {
  it('deletes the content that a rolled back transaction stored', async () => {
    const fileKey = await storePdfAndRollBack();

    await runFileCleanupAfter({ hours: 25 });

    expect(await isFileStored(fileKey)).toBe(false);
  });

  it('deletes only its own temporary uploads that are over an hour old', async () => {
    const temporaryDirectory = await createDirectories({
      'other-program': 70,
      'palier-upload-old': 70,
      'palier-upload-recent': 50,
    });

    await startReplica({ TMPDIR: temporaryDirectory });

    expect(await readdir(temporaryDirectory)).toEqual(['other-program', 'palier-upload-recent']);
  });
});

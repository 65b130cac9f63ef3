import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, vi } from 'vitest';
import { notifyUsers } from '../../src/modules/notifications/notifications.service.js';
import { createRecord, listItems } from './client.js';
import { runQueuedJobs } from './jobs.js';
import { server } from './testServer.js';

const JOB_UNLOCK_TIMEOUT_MS = 10_000;

/** Creates a notification without its target record. The default is a reply in the conversation. */
export function notifyUser(user, fields) {
  return notifyUsers(server.dependencies.db, {
    userIds: [user.userId],
    kind: 'reply',
    targetType: 'conversation',
    targetId: randomUUID(),
    details: {},
    createdAt: server.clock.getCurrentTime(),
    ...fields,
  });
}

export function notifyOfDocument(user, title) {
  const details = { event: 'to_sign', title };
  return notifyUser(user, { kind: 'document', targetType: 'document', details });
}

export function listNotifications(user) {
  return listItems(user.api, '/notifications');
}

export async function listNotificationDetails(user) {
  const notifications = await listNotifications(user);
  return notifications.map((notification) => notification.details);
}

export async function disableKind(user, kind) {
  const notificationPreferences = { [kind]: false };
  await user.api.patch('/me').send({ notificationPreferences }).expect(200);
}

export function registerDevice(user, token = randomUUID()) {
  return createRecord(user.api, '/devices', { token, platform: 'ios' });
}

/** The worker records a failure after it returns, and a job that is still locked cannot run. */
export async function retryFailedJobs() {
  await vi.waitFor(async () => {
    const { rows } = await server.dependencies.db.query(
      'SELECT id FROM graphile_worker.jobs WHERE locked_at IS NOT NULL',
    );
    expect(rows).toEqual([]);
  }, JOB_UNLOCK_TIMEOUT_MS);
  await runQueuedJobs({ afterMinutes: 60 });
}

export function spyOnAdapter(adapterName, methodName) {
  const spy = vi.spyOn(server.dependencies[adapterName], methodName);
  onTestFinished(() => spy.mockRestore());
  return spy;
}

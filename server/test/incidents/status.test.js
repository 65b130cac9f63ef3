import { beforeEach, describe, expect, it } from 'vitest';
import { createTenant } from '../support/accounts.js';
import { getBody, listItems } from '../support/client.js';
import { createIncident, setIncidentStatus } from '../support/incidents.js';
import { openIncidentThread } from '../support/messages.js';
import { listNotifications } from '../support/notifications.js';
import { connectRealtime } from '../support/realtime.js';
import { server } from '../support/testServer.js';

describe('incident status', () => {
  let tenant;
  let incident;

  beforeEach(async () => {
    tenant = await createTenant();
    incident = await createIncident(tenant);
  });

  function setStatus(status) {
    return setIncidentStatus(tenant.landlord, incident, status);
  }

  it.each([
    ['received', 'in_progress', 200],
    ['received', 'resolved', 200],
    ['in_progress', 'resolved', 200],
    ['in_progress', 'received', 409],
    ['resolved', 'in_progress', 409],
    ['resolved', 'received', 409],
  ])('from %s to %s answers %i', async (currentStatus, nextStatus, expectedHttpStatus) => {
    await setStatus(currentStatus).expect(200);

    const response = await setStatus(nextStatus);

    expect(response.status).toBe(expectedHttpStatus);
  });

  it('records when each change happened', async () => {
    server.clock.setTime('2027-01-09T08:05:00Z');
    await setStatus('in_progress');
    server.clock.setTime('2027-01-11T10:30:00Z');
    await setStatus('resolved');

    expect(await getBody(tenant.api, `/incidents/${incident.id}`)).toMatchObject({
      inProgressAt: expect.stringContaining('2027-01-09T08:05'),
      resolvedAt: expect.stringContaining('2027-01-11T10:30'),
      updatedAt: expect.stringContaining('2027-01-11T10:30'),
    });
  });

  it('ends as resolved after concurrent updates', async () => {
    await Promise.all([setStatus('resolved'), setStatus('in_progress')]);

    expect(await listItems(tenant.api, '/incidents')).toMatchObject([{ status: 'resolved' }]);
  });

  it("stays resolved after a tenant's reply", async () => {
    await setStatus('resolved');

    await openIncidentThread(tenant, incident).user.sendMessage();

    expect(await listItems(tenant.api, '/incidents')).toMatchObject([{ status: 'resolved' }]);
  });

  it('publishes incident.updated', async () => {
    const socket = await connectRealtime(tenant);

    await setStatus('in_progress');

    expect(await socket.waitForFrame('incident.updated')).toMatchObject({
      data: { incidentId: incident.id },
    });
  });

  it('notifies the tenant', async () => {
    await setStatus('in_progress');

    expect(await listNotifications(tenant)).toMatchObject([
      {
        kind: 'status',
        targetType: 'incident',
        targetId: incident.id,
        details: { status: 'in_progress', category: 'plumbing', room: 'kitchen' },
      },
    ]);
  });

  it('notifies once when the request is repeated', async () => {
    await setStatus('in_progress');
    await setStatus('in_progress').expect(200);

    expect(await listNotifications(tenant)).toHaveLength(1);
  });

  it('has its notification acknowledged by reading a thread with no message', async () => {
    await setStatus('in_progress');

    await openIncidentThread(tenant, incident).user.markRead();

    expect(await listNotifications(tenant)).toMatchObject([{ readAt: expect.any(String) }]);
  });
});

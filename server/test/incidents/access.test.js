import { beforeEach, describe, expect, it } from 'vitest';
import {
  createApplicant,
  createCoTenant,
  createLandlord,
  createLease,
  createNeighbor,
  createTenant,
  inviteTenant,
  removeTenant,
} from '../support/accounts.js';
import { listItems } from '../support/client.js';
import { deleteAccount } from '../support/deletion.js';
import { uploadLandlordFile } from '../support/files.js';
import { createIncident } from '../support/incidents.js';
import { openIncidentThread } from '../support/messages.js';
import { server } from '../support/testServer.js';

let tenant;
let incident;
let thread;

beforeEach(async () => {
  tenant = await createTenant();
  incident = await createIncident(tenant);
  thread = openIncidentThread(tenant, incident);
});

/** Returns the HTTP statuses of: detail, photo, message list, mark as read and reply. */
async function requestIncidentRoutes({ api }, prefix = '') {
  const path = `${prefix}/incidents/${incident.id}`;
  const responses = await Promise.all([
    api.get(path),
    api.get(`${prefix}/files/${incident.photoKeys[0]}/url`),
    api.get(`${path}/messages`),
    api.post(`${path}/messages/read`),
    api.post(`${path}/messages`).send({ text: 'Hello' }),
  ]);
  return responses.map((response) => response.status);
}

describe('incident access', () => {
  const ALLOWED_STATUSES = [200, 200, 200, 204, 201];
  const DENIED_STATUSES = [404, 404, 404, 404, 404];

  it('is allowed to a co-tenant', async () => {
    expect(await requestIncidentRoutes(await createCoTenant(tenant))).toEqual(ALLOWED_STATUSES);
  });

  it('is allowed to the landlord', async () => {
    expect(await requestIncidentRoutes(tenant.landlord, '/admin')).toEqual(ALLOWED_STATUSES);
  });

  it("is allowed when the lease is not the tenant's default one", async () => {
    const lease = await createLease(tenant.landlord, { startDate: '2026-12-01' });
    await inviteTenant({ landlord: tenant.landlord, lease, email: tenant.email });

    expect(await requestIncidentRoutes(tenant)).toEqual(ALLOWED_STATUSES);
  });

  it('is denied to a neighbor', async () => {
    expect(await requestIncidentRoutes(await createNeighbor(tenant))).toEqual(DENIED_STATUSES);
  });

  it('is denied to an applicant', async () => {
    const applicant = await createApplicant({ landlord: tenant.landlord });

    expect(await requestIncidentRoutes(applicant)).toEqual(DENIED_STATUSES);
  });

  it('is denied to another landlord', async () => {
    expect(await requestIncidentRoutes(await createLandlord(), '/admin')).toEqual(DENIED_STATUSES);
  });
});

describe("the landlord's list", () => {
  it("omits other landlords' incidents", async () => {
    await createIncident(await createTenant());

    expect(await listItems(tenant.landlord.api, '/admin/incidents')).toMatchObject([
      { id: incident.id },
    ]);
  });

  it('filters by lease', async () => {
    await createIncident(await createNeighbor(tenant));

    const incidents = await listItems(
      tenant.landlord.api,
      `/admin/incidents?leaseId=${tenant.lease.id}`,
    );

    expect(incidents).toMatchObject([{ id: incident.id }]);
  });
});

describe('a removed tenant', () => {
  beforeEach(async () => {
    await thread.user.sendMessage({ text: 'Before removal' });
    server.clock.advanceTime({ minutes: 1 });
    await removeTenant(tenant);
  });

  it('reads an earlier incident but cannot reply', async () => {
    expect(await requestIncidentRoutes(tenant)).toEqual([200, 200, 200, 204, 409]);
  });

  it('lists earlier incidents only', async () => {
    await createIncident(await createCoTenant(tenant));

    expect(await listItems(tenant.api, '/incidents')).toMatchObject([
      { id: incident.id, canReply: false },
    ]);
  });

  it('lists earlier messages only', async () => {
    await thread.landlord.sendMessage();

    expect(await thread.user.listMessages()).toMatchObject([{ text: 'Before removal' }]);
  });

  it('has no unread count for a later message', async () => {
    await thread.landlord.sendMessage();

    expect(await listItems(tenant.api, '/incidents')).toMatchObject([{ unreadCount: 0 }]);
  });

  it('is not notified of a later message', async () => {
    await thread.landlord.sendMessage();

    expect(await listItems(tenant.api, '/notifications')).toEqual([]);
  });

  it("cannot read a later message's attachment", async () => {
    const { fileKey } = await uploadLandlordFile(tenant.landlord);
    await thread.landlord.sendMessage({ attachmentKeys: [fileKey] });

    const response = await tenant.api.get(`/files/${fileKey}/url`);

    expect(response.status).toBe(404);
  });
});

describe('a deleted user', () => {
  it('leaves an anonymous incident', async () => {
    const coTenant = await createCoTenant(tenant);

    await deleteAccount(tenant);

    expect(await listItems(coTenant.api, '/incidents')).toMatchObject([
      { id: incident.id, userId: null, reporterName: null },
    ]);
  });

  it('leaves anonymous incident messages', async () => {
    await thread.user.sendMessage({ text: 'Still dripping' });

    await deleteAccount(tenant);

    expect(await thread.landlord.listMessages()).toMatchObject([
      { text: 'Still dripping', senderRole: 'tenant', senderId: null, senderName: null },
    ]);
  });
});

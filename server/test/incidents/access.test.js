import { mapValues } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createCoTenant,
  createLease,
  createTenant,
  inviteTenant,
  removeTenant,
} from '../support/accounts.js';
import { listItems } from '../support/client.js';
import { uploadLandlordFile } from '../support/files.js';
import { createIncident } from '../support/incidents.js';
import { openIncidentThread } from '../support/messages.js';
import { listNotifications } from '../support/notifications.js';

let tenant;
let incident;
let thread;

beforeEach(async () => {
  tenant = await createTenant();
  incident = await createIncident(tenant);
  thread = openIncidentThread(tenant, incident);
});

/** Returns the HTTP status of each request that the tenant sends to read the incident. */
async function getReadStatuses() {
  const path = `/incidents/${incident.id}`;
  const responses = {
    detail: await tenant.api.get(path),
    photo: await tenant.api.get(`/files/${incident.photoKeys[0]}/url`),
    messages: await tenant.api.get(`${path}/messages`),
    readReceipt: await tenant.api.post(`${path}/messages/read`),
  };
  return mapValues(responses, (response) => response.status);
}

function postReply() {
  return tenant.api.post(`/incidents/${incident.id}/messages`).send({ text: 'Hello' });
}

it("gives full access to an incident outside the tenant's default lease", async () => {
  const lease = await createLease(tenant.landlord, { startDate: '2026-12-01' });
  await inviteTenant({ landlord: tenant.landlord, lease, email: tenant.email });

  expect(await getReadStatuses()).toEqual({
    detail: 200,
    photo: 200,
    messages: 200,
    readReceipt: 204,
  });
  expect(await postReply()).toMatchObject({ status: 201 });
});

describe('a removed tenant', () => {
  beforeEach(async () => {
    await thread.user.sendMessage({ text: 'Before removal' });
    await removeTenant(tenant);
  });

  it('reads an earlier incident', async () => {
    expect(await getReadStatuses()).toEqual({
      detail: 200,
      photo: 200,
      messages: 200,
      readReceipt: 204,
    });
  });

  it('cannot reply', async () => {
    const response = await postReply();

    expect(response.body).toMatchObject({ status: 409, code: 'tenant_removed' });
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

    expect(await listNotifications(tenant)).toEqual([]);
  });

  it("cannot read a later message's attachment", async () => {
    const { fileKey } = await uploadLandlordFile(tenant.landlord);
    await thread.landlord.sendMessage({ attachmentKeys: [fileKey] });

    const response = await tenant.api.get(`/files/${fileKey}/url`);

    expect(response.status).toBe(404);
  });
});

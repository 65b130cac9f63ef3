import { beforeEach, describe, expect, it } from 'vitest';
import { createCoTenant, createTenant, updateLease } from '../support/accounts.js';
import { listItems } from '../support/client.js';
import { createIncident } from '../support/incidents.js';
import { openIncidentThread } from '../support/messages.js';
import { listNotifications } from '../support/notifications.js';
import { connectRealtime } from '../support/realtime.js';

describe('incident replies', () => {
  let tenant;
  let coTenant;
  let incident;
  let thread;

  beforeEach(async () => {
    tenant = await createTenant();
    coTenant = await createCoTenant(tenant);
    incident = await createIncident(tenant);
    thread = openIncidentThread(tenant, incident);
  });

  async function getUnreadCounts() {
    const [tenantView] = await listItems(tenant.api, '/incidents');
    const [coTenantView] = await listItems(coTenant.api, '/incidents');
    const [landlordView] = await listItems(tenant.landlord.api, '/admin/incidents');
    return {
      tenant: tenantView.unreadCount,
      coTenant: coTenantView.unreadCount,
      landlord: landlordView.unreadCount,
    };
  }

  it('are unread for everyone but the sender', async () => {
    await thread.user.sendMessage();

    expect(await getUnreadCounts()).toEqual({ tenant: 0, coTenant: 1, landlord: 1 });
  });

  it('stay unread for the co-tenant when one tenant reads them', async () => {
    await thread.user.markRead(await thread.landlord.sendMessage());

    expect(await getUnreadCounts()).toEqual({ tenant: 0, coTenant: 1, landlord: 0 });
  });

  it("get no readAt when only the sender's co-tenant reads them", async () => {
    const message = await thread.user.sendMessage();

    await openIncidentThread(coTenant, incident).user.markRead(message);

    expect(await thread.user.listMessages()).toMatchObject([{ readAt: null }]);
  });

  it('from the landlord notify the co-tenant too', async () => {
    await thread.landlord.sendMessage();

    expect(await listNotifications(coTenant)).toMatchObject([
      {
        kind: 'reply',
        targetType: 'incident',
        targetId: incident.id,
        details: { category: 'plumbing', room: 'kitchen' },
      },
    ]);
  });

  it('publish message.created to the co-tenant', async () => {
    const socket = await connectRealtime(coTenant);

    await thread.user.sendMessage();

    const { data } = await socket.waitForFrame('message.created');
    expect(data).toEqual({ threadType: 'incident', threadId: incident.id });
  });

  it('are accepted after the lease ends', async () => {
    await updateLease(tenant, { status: 'ended' });

    await thread.user.sendMessage({ text: 'Was it repaired?' });

    expect(await thread.landlord.listMessages()).toMatchObject([{ text: 'Was it repaired?' }]);
  });
});

import { beforeEach, describe, expect, it } from 'vitest';
import { createCoTenant, createTenant } from '../support/accounts.js';
import { listItems } from '../support/client.js';
import { getDirectUnreadCount, openDirectThread } from '../support/messages.js';
import { disableKind, listNotifications } from '../support/notifications.js';
import { connectRealtime } from '../support/realtime.js';
import { server } from '../support/testServer.js';

let tenant;
let thread;

beforeEach(async () => {
  tenant = await createTenant();
  thread = openDirectThread(tenant);
});

describe('marking a thread as read', () => {
  it('leaves later messages unread', async () => {
    const seenMessage = await thread.landlord.sendMessage();
    await thread.landlord.sendMessage();

    await thread.user.markRead(seenMessage);

    expect(await getDirectUnreadCount(tenant)).toBe(1);
  });

  it('never moves the read cursor backward', async () => {
    const olderMessage = await thread.landlord.sendMessage();
    await thread.user.markRead(await thread.landlord.sendMessage());

    await thread.user.markRead(olderMessage);

    expect(await getDirectUnreadCount(tenant)).toBe(0);
  });

  it.each([
    ['user', 'landlord'],
    ['landlord', 'user'],
  ])("by the %s sets readAt on the %s's messages only", async (reader, sender) => {
    await thread[sender].sendMessage();
    const ownMessage = await thread[reader].sendMessage();

    await thread[reader].markRead(ownMessage);

    expect(await thread.user.listMessages()).toMatchObject([
      { readAt: null },
      { readAt: expect.any(String) },
    ]);
  });

  it('keeps the first readAt', async () => {
    const message = await thread.user.sendMessage();
    await thread.landlord.markRead(message);
    server.clock.advanceTime({ days: 1 });

    await thread.landlord.markRead(message);

    expect(await thread.user.listMessages()).toMatchObject([
      { readAt: expect.stringContaining('2027-01-08') },
    ]);
  });

  it("refuses another thread's message", async () => {
    const message = await openDirectThread(await createCoTenant(tenant)).user.sendMessage();

    const response = await tenant.api.post('/messages/read').send({ lastMessageId: message.id });

    expect(response.status).toBe(404);
  });

  it("acknowledges the thread's notifications", async () => {
    await thread.user.markRead(await thread.landlord.sendMessage());

    expect(await listNotifications(tenant)).toMatchObject([{ readAt: expect.any(String) }]);
  });

  it('publishes message.read once when the request is repeated', async () => {
    const message = await thread.user.sendMessage();
    const socket = await connectRealtime(tenant);

    await thread.landlord.markRead(message);
    await thread.landlord.markRead(message);

    // Frames arrive in commit order, so this one follows every message.read.
    await thread.landlord.sendMessage();
    await socket.waitForFrame('notification.created');
    expect(socket.frames.filter((frame) => frame.type === 'message.read')).toHaveLength(1);
  });
});

describe("the landlord's conversations", () => {
  function listConversations() {
    return listItems(tenant.landlord.api, '/admin/conversations');
  }

  it('are sorted by their last message', async () => {
    await thread.user.sendMessage();
    await openDirectThread(await createCoTenant(tenant)).user.sendMessage({ text: 'Older' });
    await thread.landlord.sendMessage({ text: 'Newer' });

    expect(await listConversations()).toMatchObject([
      { fullName: 'Camille Martin', lastMessage: { text: 'Newer' } },
      { fullName: 'Łukasz Nguyễn', lastMessage: { text: 'Older' } },
    ]);
  });

  it("count the user's unread messages", async () => {
    await thread.landlord.markRead(await thread.user.sendMessage());
    await thread.user.sendMessage();
    await thread.landlord.sendMessage();

    expect(await listConversations()).toMatchObject([{ userId: tenant.userId, unreadCount: 1 }]);
  });

  it("omit other landlords' users", async () => {
    await openDirectThread(await createTenant()).user.sendMessage();

    expect(await listConversations()).toEqual([]);
  });
});

it('counts an unread message when reply notifications are off', async () => {
  await disableKind(tenant, 'reply');

  await thread.landlord.sendMessage();

  expect(await getDirectUnreadCount(tenant)).toBe(1);
});

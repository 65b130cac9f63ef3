import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';
import { deleteFiles } from '../../src/modules/files/fileDeletion.js';
import {
  createApplicant,
  createCoTenant,
  createTenant,
  inviteTenant,
  updateLease,
} from '../support/accounts.js';
import { getBody, listInvalidFields, listItems } from '../support/client.js';
import { deleteAccount } from '../support/deletion.js';
import {
  buildPdf,
  downloadFile,
  uploadLandlordFile,
  uploadPhotos,
  uploadUserFile,
} from '../support/files.js';
import { openDirectThread } from '../support/messages.js';
import { listNotifications } from '../support/notifications.js';
import { connectRealtime } from '../support/realtime.js';
import { server } from '../support/testServer.js';

let tenant;
let thread;

beforeEach(async () => {
  tenant = await createTenant();
  thread = openDirectThread(tenant);
});

describe('a direct conversation', () => {
  it('lists both sides with their names, newest first', async () => {
    await thread.user.sendMessage();
    await thread.landlord.sendMessage();

    expect(await thread.user.listMessages()).toMatchObject([
      { senderRole: 'landlord', senderName: 'Tilleul Gestion', senderId: tenant.landlord.id },
      { senderRole: 'tenant', senderName: 'Camille Martin', senderId: tenant.userId },
    ]);
  });

  it('repeats no message when one arrives between two pages', async () => {
    for (const text of ['A', 'B', 'C']) await thread.user.sendMessage({ text });
    const { nextCursor } = await getBody(tenant.api, '/messages?limit=2');
    await thread.landlord.sendMessage();

    const page = await getBody(tenant.api, `/messages?limit=2&cursor=${nextCursor}`);

    expect(page).toMatchObject({ items: [{ text: 'A' }], nextCursor: null });
  });

  it('is kept when an applicant becomes a tenant', async () => {
    const applicant = await createApplicant();
    await openDirectThread(applicant).user.sendMessage();

    await inviteTenant({ landlord: applicant.landlord, email: applicant.email });

    expect(await listItems(applicant.api, '/messages')).toMatchObject([
      { senderRole: 'applicant' },
    ]);
  });

  it('accepts a message after the lease has ended', async () => {
    await updateLease(tenant, { status: 'ended' });

    await thread.user.sendMessage({ text: 'About my deposit' });

    expect(await thread.landlord.listMessages()).toMatchObject([{ text: 'About my deposit' }]);
  });

  it('is hidden from a co-tenant', async () => {
    const coTenant = await createCoTenant(tenant);
    await thread.landlord.sendMessage();

    expect(await listItems(coTenant.api, '/messages')).toEqual([]);
  });

  it('is deleted with its user', async () => {
    await thread.user.sendMessage();
    await thread.user.markRead(await thread.landlord.sendMessage());

    await deleteAccount(tenant);

    const { rowCount } = await server.dependencies.db.query(
      'SELECT FROM messages WHERE thread_id = $1',
      [tenant.userId],
    );
    expect(rowCount).toBe(0);
  });
});

describe('sending a message', () => {
  it('accepts 4000 emoji', async () => {
    const response = await tenant.api.post('/messages').send({ text: '🔑'.repeat(4000) });

    expect(response.status).toBe(201);
  });

  it('trims the text', async () => {
    expect(await thread.user.sendMessage({ text: ' Hello\n' })).toMatchObject({ text: 'Hello' });
  });

  it('keeps five attachments in order', async () => {
    const attachmentKeys = await uploadPhotos(tenant, 5);

    expect(await thread.user.sendMessage({ attachmentKeys })).toMatchObject({ attachmentKeys });
  });

  it.each([
    ['blank text without attachment', { text: ' \n' }, 'text'],
    ['4001 characters', { text: 'a'.repeat(4001) }, 'text'],
    ['six attachments', { attachmentKeys: range(6).map(() => randomUUID()) }, 'attachmentKeys'],
    ['a repeated attachment', { attachmentKeys: Array(2).fill(randomUUID()) }, 'attachmentKeys'],
  ])('refuses %s', async (_description, body, expectedField) => {
    const response = await tenant.api.post('/messages').send(body);

    expect(listInvalidFields(response)).toEqual([expectedField]);
  });

  it('stores clientId', async () => {
    const clientId = randomUUID();

    await thread.user.sendMessage({ clientId });

    expect(await thread.user.listMessages()).toMatchObject([{ clientId }]);
  });

  it('stores one message when a retry overlaps the first request', async () => {
    const postMessage = () =>
      tenant.api.post('/messages').set('Idempotency-Key', 'draft').send({ text: 'Hi' }).expect(201);

    await Promise.all([postMessage(), postMessage()]);

    expect(await thread.user.listMessages()).toHaveLength(1);
  });

  it('publishes message.created', async () => {
    const socket = await connectRealtime(tenant);

    await thread.landlord.sendMessage();

    const { data } = await socket.waitForFrame('message.created');
    expect(data).toEqual({ threadType: 'direct', threadId: tenant.userId });
  });

  it("notifies of the landlord's messages only", async () => {
    await thread.user.sendMessage();
    await thread.landlord.sendMessage();

    expect(await listNotifications(tenant)).toMatchObject([
      { kind: 'reply', targetType: 'conversation', targetId: tenant.userId },
    ]);
  });

  it("adds it to the landlord's activity", async () => {
    await thread.user.sendMessage();

    const activities = await listItems(tenant.landlord.api, '/admin/activity');

    expect(activities.at(-1)).toMatchObject({
      type: 'message.created',
      userId: tenant.userId,
      details: { incidentId: null, isSentByLandlord: false },
    });
  });
});

describe('an attachment', () => {
  it('needs no text', async () => {
    const { fileKey } = await uploadUserFile(tenant, { name: 'meter.jpg' });

    const response = await tenant.api.post('/messages').send({ attachmentKeys: [fileKey] });

    expect(response.body).toMatchObject({ text: '', attachments: [{ name: 'meter.jpg' }] });
  });

  it('can be downloaded by the recipient', async () => {
    const content = await buildPdf();
    const { fileKey } = await uploadLandlordFile(tenant.landlord, { content });

    await thread.landlord.sendMessage({ attachmentKeys: [fileKey] });

    expect(await downloadFile(tenant, fileKey)).toEqual(content);
  });

  it('is hidden from a co-tenant', async () => {
    const coTenant = await createCoTenant(tenant);
    const { fileKey } = await uploadUserFile(tenant);
    await thread.user.sendMessage({ attachmentKeys: [fileKey] });

    const response = await coTenant.api.get(`/files/${fileKey}/url`);

    expect(response.status).toBe(404);
  });

  it("must be the sender's own upload", async () => {
    const { fileKey } = await uploadLandlordFile(tenant.landlord);

    const response = await tenant.api.post('/messages').send({ attachmentKeys: [fileKey] });

    expect(response.body.code).toBe('file_not_found');
  });

  it('leaves the message when its file is deleted', async () => {
    const { fileKey } = await uploadUserFile(tenant);
    await thread.user.sendMessage({ attachmentKeys: [fileKey] });

    await deleteFiles(server.dependencies.db, { fileKeys: [fileKey] });

    expect(await thread.user.listMessages()).toMatchObject([{ text: 'Hello', attachments: [] }]);
  });
});

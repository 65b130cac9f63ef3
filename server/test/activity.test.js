import { describe, expect, it } from 'vitest';
import { runInTransaction } from '../src/db/transaction.js';
import { recordActivity } from '../src/modules/activity/activity.service.js';
import { createLandlord, createResidence, createTenant } from './support/accounts.js';
import { getBody, listItems } from './support/client.js';
import { server } from './support/testServer.js';

describe('GET /admin/activity', () => {
  it("lists the landlord's own changes, oldest first", async () => {
    await createTenant();
    const { landlord } = await createTenant();

    const activities = await listItems(landlord.api, '/admin/activity');

    expect(activities.map((activity) => activity.type)).toEqual([
      'residence.created',
      'lease.created',
      'invite.created',
      'invite.used',
    ]);
  });

  it('keeps the cursor when nothing is new', async () => {
    const { landlord } = await createTenant();
    const { nextCursor } = await getBody(landlord.api, '/admin/activity');

    const page = await getBody(landlord.api, `/admin/activity?cursor=${nextCursor}`);

    expect(page).toEqual({ items: [], nextCursor });
  });

  it('delivers a change that started before the last poll and committed after it', async () => {
    const landlord = await createLandlord();
    const slowChange = {
      landlordId: landlord.id,
      type: 'landlord.updated',
      subjectId: landlord.id,
      createdAt: server.clock.getCurrentTime(),
    };

    const { nextCursor } = await runInTransaction(server.dependencies.db, async (transaction) => {
      await recordActivity(transaction, slowChange);
      await createResidence(landlord);
      return getBody(landlord.api, '/admin/activity');
    });

    const activities = await listItems(landlord.api, `/admin/activity?cursor=${nextCursor}`);
    expect(activities).toMatchObject([{ type: 'landlord.updated' }]);
  });
});

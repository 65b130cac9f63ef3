import { describe, expect, it } from 'vitest';
import { createLandlord, createLease, inviteTenant } from '../support/accounts.js';
import { getBody, listInvalidFields, listItems } from '../support/client.js';

describe('leases', () => {
  it('lists the invited tenants', async () => {
    const { landlord, lease, userId } = await inviteTenant();

    const { tenantIds } = await getBody(landlord.api, `/admin/leases/${lease.id}`);

    expect(tenantIds).toEqual([userId]);
  });

  it('filters the list by residence', async () => {
    const landlord = await createLandlord();
    const lease = await createLease(landlord);
    await createLease(landlord);

    const leases = await listItems(landlord.api, `/admin/leases?residenceId=${lease.residenceId}`);

    expect(leases).toEqual([lease]);
  });

  it('keeps the fields that a change omits', async () => {
    const landlord = await createLandlord();
    const lease = await createLease(landlord, { rentCents: 68000 });

    await landlord.api.patch(`/admin/leases/${lease.id}`).send({ rentDueDay: 5 });

    expect(await getBody(landlord.api, `/admin/leases/${lease.id}`)).toEqual({
      ...lease,
      rentDueDay: 5,
    });
  });

  it.each([
    ['rentDueDay', 29],
    ['startDate', '2027-02-30'],
    ['endDate', '2025-08-31'],
    ['rentCents', 680.5],
    ['unitLabel', 'Apt\u00003B'],
    ['rent', 68000],
  ])('refuses %s set to %j', async (field, value) => {
    const landlord = await createLandlord();
    const lease = await createLease(landlord, { startDate: '2025-09-01' });

    const response = await landlord.api.patch(`/admin/leases/${lease.id}`).send({ [field]: value });

    expect(listInvalidFields(response)).toEqual([field]);
  });
});

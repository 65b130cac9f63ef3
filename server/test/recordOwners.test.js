import { expect, it } from 'vitest';
import { createTenant } from './support/accounts.js';
import { getBody } from './support/client.js';
import { recordPayment } from './support/payments.js';

it.each(['users', 'invites', 'residences', 'leases', 'applications', 'documents'])(
  'includes landlordId in %s',
  async (resource) => {
    const { landlord, userId } = await createTenant();
    await landlord.api
      .post('/admin/applications')
      .send({ userId, listingTitle: 'Studio', requiredPieces: [{ label: 'Tax notice' }] })
      .expect(201);

    const { items } = await getBody(landlord.api, `/admin/${resource}`);

    expect(items).toMatchObject([{ landlordId: landlord.id }]);
  },
);

it('includes paymentId in a receipt', async () => {
  const payment = await recordPayment(await createTenant(), { amountCents: 75000 });

  expect(payment.receipt.paymentId).toBe(payment.id);
});

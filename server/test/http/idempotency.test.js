import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { createLandlord, createResidence } from '../support/accounts.js';
import { listItems } from '../support/client.js';

function postWithKey(landlord, path, body) {
  return landlord.api.post(path).set('Idempotency-Key', 'key-1').send(body);
}

function postResidence(landlord, name = 'Les Acacias') {
  return postWithKey(landlord, '/admin/residences', { name, city: 'Lyon' });
}

describe('Idempotency-Key', () => {
  it('returns the first result for a repeat', async () => {
    const landlord = await createLandlord();
    const firstResponse = await postResidence(landlord);

    const secondResponse = await postResidence(landlord);

    expect(secondResponse).toMatchObject({ status: 201, body: firstResponse.body });
  });

  it('creates one record for concurrent repeats', async () => {
    const landlord = await createLandlord();

    await Promise.all(range(30).map(() => postResidence(landlord).expect(201)));

    expect(await listItems(landlord.api, '/admin/residences')).toHaveLength(1);
  });

  it('answers 409 for the same key with another body', async () => {
    const landlord = await createLandlord();
    await postResidence(landlord, 'Les Acacias');

    const response = await postResidence(landlord, 'La Filature');

    expect(response.body).toMatchObject({ status: 409, code: 'idempotency_key_reused' });
  });

  it('is scoped to the caller', async () => {
    const firstResponse = await postResidence(await createLandlord());

    const secondResponse = await postResidence(await createLandlord());

    expect(secondResponse.body.id).not.toBe(firstResponse.body.id);
  });

  it('stays unused when the request fails', async () => {
    const landlord = await createLandlord();
    const { id: residenceId } = await createResidence(landlord);
    const lease = { residenceId, unitLabel: 'Apt 3B', startDate: '2027-01-01', rentDueDay: 5 };
    await postWithKey(landlord, '/admin/leases', { ...lease, endDate: '2026-01-01' }).expect(400);

    const response = await postWithKey(landlord, '/admin/leases', lease);

    expect(response.status).toBe(201);
  });
});

import { describe, expect, it } from 'vitest';
import { createLandlord, createResidence, inviteTenant } from '../support/accounts.js';
import { anonymousApi, getBody, listInvalidFields } from '../support/client.js';
import { getOperation } from '../support/openApiCheck.js';
import { buildEventBody } from '../support/residence.js';

describe('problem responses', () => {
  it('describes an unknown route', async () => {
    const response = await anonymousApi.get('/unknown');

    expect(response).toMatchObject({
      type: 'application/problem+json',
      body: { status: 404, code: 'not_found' },
    });
  });

  it('names the body when it is not JSON', async () => {
    const landlord = await createLandlord();

    const response = await landlord.api.post('/admin/residences').type('json').send('{"name":');

    expect(listInvalidFields(response)).toEqual(['body']);
  });

  it('names each missing field when there is no body', async () => {
    const landlord = await createLandlord();

    const response = await landlord.api.post('/admin/residences');

    expect(listInvalidFields(response)).toEqual(['name', 'city']);
  });

  it.each(['2027-01-08T10:00:00-16:00', '2027-01-08T10:00:00.0123456789Z', 'tomorrow'])(
    'names a field whose time is %s',
    async (startAt) => {
      const tenant = await inviteTenant();

      const response = await tenant.landlord.api
        .post('/admin/events')
        .send(buildEventBody(tenant, { startAt }));

      expect(listInvalidFields(response)).toEqual(['startAt']);
    },
  );

  it('refuses a body over 256 KiB', async () => {
    const landlord = await createLandlord();

    const response = await landlord.api
      .post('/admin/residences')
      .send({ name: 'a'.repeat(256 * 1024) });

    expect(response.body).toMatchObject({ status: 413, code: 'body_too_large' });
  });
});

describe('pagination', () => {
  it('returns each record once across pages', async () => {
    const landlord = await createLandlord();
    for (const name of ['A', 'B', 'C']) await createResidence(landlord, { name });

    const firstPage = await getBody(landlord.api, '/admin/residences?limit=2');
    const lastPage = await getBody(
      landlord.api,
      `/admin/residences?limit=2&cursor=${firstPage.nextCursor}`,
    );

    expect(firstPage.items).toMatchObject([{ name: 'C' }, { name: 'B' }]);
    expect(lastPage).toMatchObject({ items: [{ name: 'A' }], nextCursor: null });
  });

  it.each([
    ['limit', '201'],
    ['cursor', 'abc'],
  ])('refuses %s=%s', async (field, value) => {
    const landlord = await createLandlord();

    const response = await landlord.api.get(`/admin/residences?${field}=${value}`);

    expect(listInvalidFields(response)).toEqual([field]);
  });
});

describe('openapi.json', () => {
  it.each([
    ['adminAcceptDocument', false],
    ['adminRejectDocument', true],
  ])('marks the body of %s as required: %s', (operationId, expected) => {
    expect(getOperation(operationId).requestBody.required).toBe(expected);
  });
});

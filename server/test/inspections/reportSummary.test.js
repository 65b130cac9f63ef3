import { expect, it } from 'vitest';
import {
  createCoTenant,
  createLandlord,
  createLease,
  createResidence,
  createTenant,
} from '../support/accounts.js';
import { downloadPdfPages } from '../support/files.js';
import { createInspection } from '../support/inspections.js';

it.each([
  ['12 rue des Acacias', 'Apt 3B 12 rue des Acacias Lyon TENANT'],
  ['12 rue des Acacias, 69003 Lyon', 'Apt 3B 12 rue des Acacias, 69003 Lyon TENANT'],
  [null, 'Apt 3B Lyon TENANT'],
])('prints the city once in the report of address %j', async (address, expectedText) => {
  const landlord = await createLandlord();
  const residence = await createResidence(landlord, { address });
  const lease = await createLease(landlord, { residenceId: residence.id });
  const tenant = await createTenant({ landlord, lease });

  const { fileKey } = await createInspection(tenant);

  const [page] = await downloadPdfPages(tenant, fileKey);
  expect(page.replace(/\s+/g, ' ')).toContain(expectedText);
});

it('prints each tenant on a line, so that names of opposite directions do not mix', async () => {
  const tenant = await createTenant({ fullName: 'Camille Martin' });
  await createCoTenant(tenant, { fullName: 'Inès Benali' });

  const { fileKey } = await createInspection(tenant);

  const [page] = await downloadPdfPages(tenant, fileKey);
  expect(page.split('\n')).toEqual(expect.arrayContaining(['Camille Martin', 'Inès Benali']));
});

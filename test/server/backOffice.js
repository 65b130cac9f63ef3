// Creates test data through the admin API of the server at TEST_API_URL.
import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { createApiClient } from '../../server/dev/apiClient';

export function createClient(token) {
  return createApiClient({ baseUrl: process.env.TEST_API_URL, token });
}

/** Returns the landlord's date, `dayOffset` days from today. */
export function getLandlordDate(dayOffset = 0) {
  const today = new Date().toLocaleDateString('sv', { timeZone: 'Europe/Paris' });
  return formatISO(addDays(parseISO(today), dayOffset), { representation: 'date' });
}

export async function readSignInCode(email) {
  const messages = await createClient().get(`/dev/inbox/${email}`);
  return messages.find((message) => message.signInCode).signInCode;
}

/** Returns the `credentials` of a new session, and an `api` client that acts as the user. */
export async function createSession(email) {
  await createClient().post('/auth/code', { email });
  const credentials = await createClient().post('/auth/verify', {
    email,
    code: await readSignInCode(email),
  });
  return { credentials, api: createClient(credentials.token) };
}

/** Returns the admin client of a new landlord, with online payment on. */
export async function createLandlord(changes) {
  const { apiKey } = await createClient().post('/dev/landlords');
  const admin = createClient(apiKey);
  await admin.patch('/admin/landlord', {
    primaryColor: '#0F6E56',
    onlinePaymentEnabled: true,
    ...changes,
  });
  return admin;
}

export async function createLease(admin, fields) {
  const residence = await admin.post('/admin/residences', { name: 'Les Acacias', city: 'Lyon' });
  return admin.post('/admin/leases', {
    residenceId: residence.id,
    unitLabel: 'Apt 3B',
    startDate: '2024-09-01',
    rentDueDay: 10,
    ...fields,
  });
}

async function inviteUser(
  admin,
  { email = `${randomUUID()}@example.com`, fullName = 'Camille Martin', ...fields },
) {
  const { userId } = await admin.post('/admin/invites', { email, fullName, ...fields });
  return { admin, email, userId };
}

export function postCharge({ admin, lease }, fields) {
  return admin.post(`/admin/leases/${lease.id}/ledger-entries`, {
    kind: 'charge',
    label: 'Rent',
    date: getLandlordDate(),
    ...fields,
  });
}

export function recordPayment({ admin, lease }, fields) {
  return admin.post(`/admin/leases/${lease.id}/payments`, { method: 'cash', ...fields });
}

/** Returns `{ admin, lease, email, userId }`. Creates the landlord and lease unless they are given. */
export async function inviteTenant({ admin, lease, balanceCents, ...fields } = {}) {
  const tenantAdmin = admin ?? (await createLandlord());
  const tenantLease = lease ?? (await createLease(tenantAdmin));
  const invitee = await inviteUser(tenantAdmin, {
    ...fields,
    role: 'tenant',
    leaseId: tenantLease.id,
  });

  const tenant = { ...invitee, lease: tenantLease };
  if (balanceCents) await postCharge(tenant, { amountCents: balanceCents });
  return tenant;
}

/** Returns the result of `inviteTenant` with that of `createSession`. */
export async function createTenant(options) {
  const tenant = await inviteTenant(options);
  return { ...tenant, ...(await createSession(tenant.email)) };
}

export async function createApplicant({ admin, ...fields } = {}) {
  const applicant = await inviteUser(admin ?? (await createLandlord()), {
    ...fields,
    role: 'applicant',
  });
  return { ...applicant, ...(await createSession(applicant.email)) };
}

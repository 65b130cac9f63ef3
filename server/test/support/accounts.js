import { randomUUID } from 'node:crypto';
import * as credentialsService from '../../src/modules/landlords/credentials.service.js';
import { anonymousApi, createClient, createRecord } from './client.js';
import { server } from './testServer.js';

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

/** Returns `{ id, apiKey, api }`, where `api` calls the admin routes. */
export async function createLandlord(changes) {
  const { landlordId, apiKey } = await credentialsService.createLandlord(server.dependencies, {
    name: 'Tilleul Gestion',
    paymentProfileId: 'pro_test',
  });
  const landlord = { id: landlordId, apiKey, api: createClient(apiKey) };
  if (changes) await updateLandlord({ landlord }, changes);
  return landlord;
}

export async function updateLandlord({ landlord }, changes) {
  await landlord.api.patch('/admin/landlord').send(changes).expect(200);
}

export function createResidence(landlord, fields) {
  return createRecord(landlord.api, '/admin/residences', {
    name: 'Les Acacias',
    city: 'Lyon',
    ...fields,
  });
}

export async function createLease(landlord, fields = {}) {
  return createRecord(landlord.api, '/admin/leases', {
    residenceId: fields.residenceId ?? (await createResidence(landlord)).id,
    unitLabel: 'Apt 3B',
    startDate: '2025-09-01',
    rentDueDay: 10,
    ...fields,
  });
}

async function inviteUser(
  landlord,
  { email = generateEmail(), fullName = 'Camille Martin', ...fields },
) {
  const invite = await createRecord(landlord.api, '/admin/invites', { email, fullName, ...fields });
  return { landlord, invite, userId: invite.userId, email: invite.email };
}

/** Creates the landlord and the lease unless they are given. */
export async function inviteTenant({ landlord, lease, ...fields } = {}) {
  const tenantLandlord = landlord ?? (await createLandlord());
  const tenantLease = lease ?? (await createLease(tenantLandlord));
  const invitee = await inviteUser(tenantLandlord, {
    ...fields,
    role: 'tenant',
    leaseId: tenantLease.id,
  });
  return { ...invitee, lease: tenantLease };
}

export async function requestSignInCode(email) {
  await anonymousApi.post('/auth/code').send({ email }).expect(204);
  return server.inbox.listMessages(email).find((message) => message.signInCode).signInCode;
}

export function verifySignInCode(email, code) {
  return anonymousApi.post('/auth/verify').send({ email, code });
}

export async function signIn(email) {
  const response = await verifySignInCode(email, await requestSignInCode(email)).expect(200);
  return { token: response.body.token, api: createClient(response.body.token) };
}

export async function signOut({ api }) {
  await api.delete('/auth/session').expect(204);
}

/** Returns a signed-in tenant: `{ api, token, userId, email, landlord, lease, invite }`. */
export async function createTenant(options) {
  const invitee = await inviteTenant(options);
  return { ...invitee, ...(await signIn(invitee.email)) };
}

export function createCoTenant({ landlord, lease }, fields) {
  return createTenant({ landlord, lease, fullName: 'Łukasz Nguyễn', ...fields });
}

/** Returns the tenant of another lease in the same residence. */
export async function createNeighbor({ landlord, lease }) {
  const neighborLease = await createLease(landlord, {
    residenceId: lease.residenceId,
    unitLabel: 'Apt 4C',
  });
  return createTenant({ landlord, lease: neighborLease, fullName: 'Hugo Lefèvre' });
}

export async function createApplicant({ landlord, ...fields } = {}) {
  const invitee = await inviteUser(landlord ?? (await createLandlord()), {
    ...fields,
    role: 'applicant',
  });
  return { ...invitee, ...(await signIn(invitee.email)) };
}

export async function updateAccount({ api }, changes) {
  await api.patch('/me').send(changes).expect(200);
}

/** Changes the user's address as their landlord, and returns the new one. */
export async function correctEmail({ landlord, userId }, email = generateEmail()) {
  await landlord.api.patch(`/admin/users/${userId}`).send({ email }).expect(200);
  return email;
}

export async function updateLease({ landlord, lease }, changes) {
  await landlord.api.patch(`/admin/leases/${lease.id}`).send(changes).expect(200);
}

export async function removeTenant({ landlord, lease, userId }) {
  // Access ends at the removal's timestamp, so no earlier record may share it.
  server.clock.advanceTime({ minutes: 1 });
  await landlord.api.delete(`/admin/leases/${lease.id}/tenants/${userId}`).expect(204);
}

export async function withdrawInvite({ landlord, invite }) {
  await landlord.api.delete(`/admin/invites/${invite.id}`).expect(204);
}

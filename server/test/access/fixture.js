import { once } from 'es-toolkit';
import {
  createApplicant,
  createCoTenant,
  createLandlord,
  createLease,
  createNeighbor,
  createResidence,
  createTenant,
} from '../support/accounts.js';
import { createApplication } from '../support/applications.js';
import { anonymousApi } from '../support/client.js';
import { sendDocument } from '../support/documents.js';
import { uploadUserFile } from '../support/files.js';
import { createIncident } from '../support/incidents.js';
import { createInspection } from '../support/inspections.js';
import { openDirectThread, openIncidentThread } from '../support/messages.js';
import { listNotifications } from '../support/notifications.js';
import { postCharge, recordPayment } from '../support/payments.js';
import { createAnnouncement, createEvent } from '../support/residence.js';
import { resetServer, server } from '../support/testServer.js';

const PERSONAL_TEXT = 'Private to the tenant';
const LEASE_TEXT = 'Private to the lease';
const RESIDENCE_TEXT = 'Private to the residence';
export const LANDLORD_TEXT = 'Private to the landlord';
const APPLICATION_TEXT = 'Private to the applicant';

async function createUsers() {
  const landlord = await createLandlord({ name: LANDLORD_TEXT, onlinePaymentEnabled: true });
  const residence = await createResidence(landlord, { name: RESIDENCE_TEXT });
  const lease = await createLease(landlord, { residenceId: residence.id, unitLabel: LEASE_TEXT });
  const tenant = await createTenant({ landlord, lease, fullName: LEASE_TEXT });
  return {
    tenant,
    coTenant: await createCoTenant(tenant),
    neighbor: await createNeighbor(tenant),
    applicant: await createApplicant({ landlord }),
    foreignTenant: await createTenant(),
  };
}

async function createRecords({ tenant, applicant }) {
  const incident = await createIncident(tenant, { text: LEASE_TEXT });
  const attachmentKeys = [(await uploadUserFile(tenant)).fileKey];
  const { application } = await createApplication({ applicant, listingTitle: APPLICATION_TEXT });
  return {
    application,
    incident,
    incidentMessage: await openIncidentThread(tenant, incident).landlord.sendMessage({
      text: LEASE_TEXT,
    }),
    directMessage: await openDirectThread(tenant).user.sendMessage({
      text: PERSONAL_TEXT,
      attachmentKeys,
    }),
    ledgerEntry: await postCharge(tenant, { label: LEASE_TEXT }),
    payment: await recordPayment(tenant, { amountCents: 100 }),
    sharedDocument: await sendDocument(tenant, { title: LEASE_TEXT }),
    personalDocument: await sendDocument(tenant, { title: PERSONAL_TEXT, type: 'other' }),
    inspection: await createInspection(tenant),
    announcement: await createAnnouncement(tenant, { title: RESIDENCE_TEXT }),
    appointment: await createEvent(tenant, {
      title: LEASE_TEXT,
      type: 'appointment',
      leaseId: tenant.lease.id,
    }),
    notification: (await listNotifications(tenant))[0],
  };
}

/** `user` is the caller's own account, or one of a landlord's tenants. */
function buildCallers({ tenant, foreignTenant, ...otherUsers }) {
  const users = Object.entries({ foreignTenant, ...otherUsers, tenant });
  return [
    { name: 'anonymous', api: anonymousApi, user: tenant },
    { name: 'foreignLandlord', api: foreignTenant.landlord.api, user: foreignTenant },
    ...users.map(([name, user]) => ({ name, api: user.api, user })),
    { name: 'landlord', api: tenant.landlord.api, user: tenant },
  ];
}

/** Returns groups of `values` that only the landlord and `readerNames` may receive. */
function buildSecrets({ tenant, applicant }, records) {
  const { directMessage, personalDocument, sharedDocument, incident, inspection, payment } =
    records;
  return [
    {
      readerNames: ['tenant'],
      values: [
        PERSONAL_TEXT,
        tenant.email,
        directMessage.id,
        ...directMessage.attachmentKeys,
        personalDocument.id,
        personalDocument.fileKey,
        records.notification.id,
      ],
    },
    {
      readerNames: ['tenant', 'coTenant'],
      values: [
        LEASE_TEXT,
        tenant.userId,
        tenant.lease.id,
        payment.id,
        payment.receipt.fileKey,
        incident.id,
        ...incident.photoKeys,
        sharedDocument.fileKey,
        inspection.id,
        inspection.fileKey,
        ...inspection.rooms[0].photoKeys,
      ],
    },
    {
      readerNames: ['tenant', 'coTenant', 'neighbor'],
      values: [RESIDENCE_TEXT, tenant.lease.residenceId],
    },
    {
      readerNames: ['applicant'],
      values: [APPLICATION_TEXT, applicant.email, records.application.id],
    },
    {
      readerNames: ['tenant', 'coTenant', 'neighbor', 'applicant'],
      values: [LANDLORD_TEXT, tenant.landlord.id],
    },
  ];
}

/** Creates a tenant with one record of each kind, and every kind of caller around them. */
async function createAccessFixture() {
  await resetServer();
  // Each test resets the clock, and must find these records in its past.
  server.clock.advanceTime({ minutes: -5 });

  const users = await createUsers();
  const records = await createRecords(users);
  const { landlord, lease } = users.tenant;
  return {
    ...users,
    ...records,
    landlord,
    lease,
    callers: buildCallers(users),
    secrets: buildSecrets(users, records),
  };
}

export function listLeakedSecrets({ secrets }, { callerName, text }) {
  if (callerName === 'landlord') return [];
  return secrets
    .filter(({ readerNames }) => !readerNames.includes(callerName))
    .flatMap(({ values }) => values)
    .filter((value) => text.includes(value));
}

const getSharedFixture = once(createAccessFixture);

/** Returns the fixture for a row of the access table. Rows share one, which is slow to create. */
export async function prepareFixture({ endsSessions, createTarget } = {}) {
  const fixture = await (endsSessions ? createAccessFixture() : getSharedFixture());
  return { ...fixture, target: await createTarget?.(fixture) };
}

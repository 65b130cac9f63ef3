import { parseISO } from 'date-fns';
import { getEarlierTime } from './dates.js';
import {
  markNotificationRead,
  sendDocument,
  signRecord,
  submitDocument,
} from './documents/documentActions.js';
import {
  buildEnergyCertificate,
  buildEnglishLease,
  buildFrenchLease,
  buildParkingAmendment,
} from './documents/leaseTexts.js';
import { publishMoveInInspection } from './documents/moveInInspection.js';
import { seedApplication } from './documents/seedApplication.js';
import { seedFormerTenant } from './documents/seedFormerTenant.js';
import { seedNewTenant } from './documents/seedNewTenant.js';
import { LOGINS } from './logins.js';
import { renderImage } from './renderImage.js';

async function loadTenancy(admin, lease, { login, logoName }) {
  const { content: logo } = await renderImage(logoName, 'png');
  return {
    admin,
    lease,
    tenantName: login.fullName,
    landlord: { ...(await admin.get('/admin/landlord')), logo },
    residence: await admin.get(`/admin/residences/${lease.residenceId}`),
  };
}

async function seedSignedLease({ clock, users }, tenancy, { userName, title, text }) {
  clock.setTime(getEarlierTime(parseISO(tenancy.lease.startDate), { days: 4 }));
  const { id } = await sendDocument(tenancy, { type: 'lease', status: 'to_sign', title, text });
  await signRecord(users, { userName, path: `/documents/${id}` });
}

async function seedInspection({ clock, users }, tenancy, { meterReadings, ...signature }) {
  clock.setTime(parseISO(`${tenancy.lease.startDate}T11:20`));
  const { id } = await publishMoveInInspection(tenancy, meterReadings);
  await signRecord(users, { ...signature, path: `/inspections/${id}` });
}

async function seedMoveInDocuments(context, tenancy) {
  await seedSignedLease(context, tenancy, {
    userName: 'camille',
    title: `Lease, ${tenancy.lease.unitLabel}`,
    text: buildEnglishLease(tenancy),
  });
  const certificate = await sendDocument(tenancy, {
    ownerUserId: context.users.camille.userId,
    type: 'certificate',
    title: 'Energy certificate',
    status: 'available',
    text: buildEnergyCertificate(tenancy),
  });
  await markNotificationRead(context.users.camille, { targetId: certificate.id });
  await seedInspection(context, tenancy, {
    userName: 'camille',
    remarks: 'The left wardrobe door in the bedroom rubs a little when it closes.',
    meterReadings: [
      { type: 'electricity', value: 18_342, unit: 'kWh', serialNumber: '0219 6104 8827' },
      { type: 'cold_water', value: 412.68, unit: 'm3', serialNumber: 'C18-204517' },
      { type: 'hot_water', value: 176.2, unit: 'm3', serialNumber: 'H18-204518' },
    ],
  });
}

async function seedRecentDocuments({ clock, users: { camille } }, tenancy) {
  const { admin, lease } = tenancy;
  const today = new Date();
  const request = { ownerUserId: camille.userId, leaseId: lease.id, status: 'requested' };

  clock.setTime(getEarlierTime(today, { days: 9 }));
  const identityCard = await admin.post('/admin/documents', {
    ...request,
    type: 'identity',
    title: 'Identity card',
    requestedNote: 'The copy that we hold has expired. Please send your new card.',
  });
  clock.setTime(getEarlierTime(today, { days: 8, hour: 19 }));
  await submitDocument(camille, {
    documentId: identityCard.id,
    upload: await renderImage('document-identity-camille'),
  });

  clock.setTime(getEarlierTime(today, { days: 6 }));
  await admin.post('/admin/documents', {
    ...request,
    type: 'certificate',
    title: `Home insurance ${today.getFullYear()}`,
    requestedNote: 'Your insurer’s certificate for this year, showing your name and address.',
  });

  clock.setTime(getEarlierTime(today, { days: 4, hour: 15 }));
  await sendDocument(tenancy, {
    type: 'amendment',
    title: 'Parking amendment',
    status: 'to_sign',
    text: buildParkingAmendment(tenancy),
  });
}

export async function seedDocuments(context) {
  const { admins, leases } = context;

  const camilleTenancy = await loadTenancy(admins.tilleul, leases.camille, {
    login: LOGINS.camille,
    logoName: 'tilleul-logo',
  });
  await seedMoveInDocuments(context, camilleTenancy);
  await seedRecentDocuments(context, camilleTenancy);

  const sharedTenancy = { admin: admins.tilleul, lease: leases.coTenants };
  await seedInspection(context, sharedTenancy, {
    userName: 'ines',
    remarks: 'One hob ring is slow to heat.',
    meterReadings: [
      { type: 'electricity', value: 26_905, unit: 'kWh', serialNumber: '0219 6104 9153' },
      { type: 'cold_water', value: 655.04, unit: 'm3', serialNumber: 'C18-204533' },
    ],
  });

  const hugoTenancy = await loadTenancy(admins.quaiNord, leases.hugo, {
    login: LOGINS.hugo,
    logoName: 'quai-nord-logo',
  });
  await seedSignedLease(context, hugoTenancy, {
    userName: 'hugo',
    title: `Bail, ${leases.hugo.unitLabel}`,
    text: buildFrenchLease(hugoTenancy),
  });

  await seedFormerTenant(context);
  await seedNewTenant(context);
  await seedApplication(context);
}

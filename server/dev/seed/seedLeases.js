import { addDays, startOfMonth, subDays, subMonths } from 'date-fns';
import { formatIsoDate } from './dates.js';
import { LOGINS } from './logins.js';

const MAX_RENT_DUE_DAY = 28;
const DAYS_UNTIL_NEXT_RENT = 2;

function getStartDate(monthsAgo) {
  return formatIsoDate(startOfMonth(subMonths(new Date(), monthsAgo)));
}

function getUpcomingDueDay() {
  const dayOfMonth = addDays(new Date(), DAYS_UNTIL_NEXT_RENT).getDate();
  return dayOfMonth > MAX_RENT_DUE_DAY ? 1 : dayOfMonth;
}

async function seedLease(admin, { logins, ...fields }) {
  const { id: leaseId } = await admin.post('/admin/leases', fields);
  for (const { email, fullName } of logins) {
    await admin.post('/admin/invites', { email, fullName, role: 'tenant', leaseId });
  }
  return admin.get(`/admin/leases/${leaseId}`);
}

export async function seedLeases({ tilleul, quaiNord }) {
  const acacias = await tilleul.post('/admin/residences', {
    name: 'Les Acacias',
    city: 'Lyon',
    address: '12 rue des Acacias\n69003 Lyon',
  });
  const filature = await quaiNord.post('/admin/residences', {
    name: 'La Filature',
    city: 'Lille',
    address: '27 rue de Wazemmes\n59000 Lille',
  });
  const reletUnit = {
    residenceId: acacias.id,
    unitLabel: 'Apt 2C',
    rentDueDay: 5,
    rentCents: 64_000,
    serviceChargesCents: 6_000,
  };

  return {
    camille: await seedLease(tilleul, {
      logins: [LOGINS.camille],
      residenceId: acacias.id,
      unitLabel: 'Apt 3B',
      paymentReference: 'ACACIAS-3B',
      startDate: getStartDate(16),
      rentDueDay: getUpcomingDueDay(),
      rentCents: 68_000,
      serviceChargesCents: 7_000,
    }),
    coTenants: await seedLease(tilleul, {
      logins: [LOGINS.lukasz, LOGINS.ines],
      residenceId: acacias.id,
      unitLabel: 'Apt 5A',
      startDate: getStartDate(5),
      rentDueDay: 1,
      rentCents: 113_000,
      serviceChargesCents: 12_000,
    }),
    lea: await seedLease(tilleul, {
      ...reletUnit,
      logins: [LOGINS.lea],
      startDate: getStartDate(14),
      endDate: formatIsoDate(subDays(new Date(), 4)),
    }),
    theo: await seedLease(tilleul, {
      ...reletUnit,
      logins: [LOGINS.theo],
      startDate: formatIsoDate(subDays(new Date(), 2)),
    }),
    hugo: await seedLease(quaiNord, {
      logins: [LOGINS.hugo],
      residenceId: filature.id,
      unitLabel: 'Loft 12',
      startDate: getStartDate(8),
      rentDueDay: 5,
      rentCents: 84_500,
      serviceChargesCents: 6_500,
    }),
  };
}

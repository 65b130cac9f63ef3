import {
  addDays,
  addMonths,
  format,
  max,
  min,
  parseISO,
  setDate,
  setHours,
  startOfToday,
  subDays,
} from 'date-fns';
import { fr } from 'date-fns/locale/fr';
import { sortBy } from 'es-toolkit';
import { formatIsoDate } from './dates.js';

const POSTING_LEAD_DAYS = 10;
const CHEQUE_RETURN_DAYS = 4;
const OFFICE_HOUR = 10;
const CAMILLE_PAID_MONTH_COUNT = 16;
const CAMILLE_METHODS_BY_MONTH_INDEX = { 0: 'cheque', 6: 'cash', 11: 'card', 15: 'card' };
const PART_PAYMENT_CENTS = 62_500;

const ENGLISH_LABELS = {
  formatRent: (date) => `${format(date, 'MMMM')} rent`,
  serviceCharges: 'Service charges',
  deposit: 'Security deposit',
};
const FRENCH_LABELS = {
  formatRent: (date) => `Loyer ${format(date, 'MMMM yyyy', { locale: fr })}`,
  serviceCharges: 'Provision pour charges',
  deposit: 'Dépôt de garantie',
};

/** Returns the lease's due dates before today, and the first one from today on. */
function listDueDates(lease) {
  const pastDates = [];
  let dueDate = setDate(parseISO(lease.startDate), lease.rentDueDay);
  while (dueDate < startOfToday()) {
    pastDates.push(dueDate);
    dueDate = addMonths(dueDate, 1);
  }
  return { pastDates, upcomingDate: dueDate };
}

function postCharge({ admin, lease }, { date, ...fields }) {
  const charge = { ...fields, kind: 'charge', date: formatIsoDate(date) };
  return admin.post(`/admin/leases/${lease.id}/ledger-entries`, charge);
}

function postPayment({ admin, lease }, { date, method = 'transfer', amountCents }) {
  return admin.post(`/admin/leases/${lease.id}/payments`, {
    amountCents: amountCents ?? lease.rentCents + lease.serviceChargesCents,
    method,
    date: formatIsoDate(date),
  });
}

// Each plan function returns steps: `{ date, run }`, where `run` calls the admin API on `date`.

function planPayment(account, payment) {
  return { date: payment.date, run: () => postPayment(account, payment) };
}

function planDeposit(account) {
  const date = parseISO(account.lease.startDate);
  const amountCents = account.lease.rentCents;
  const charge = { date, label: account.labels.deposit, category: 'deposit', amountCents };
  return [
    { date, run: () => postCharge(account, charge) },
    planPayment(account, { date, amountCents }),
  ];
}

function planRent(account, date) {
  const { lease, labels } = account;
  const charges = [
    { label: labels.formatRent(date), category: 'rent', amountCents: lease.rentCents },
    {
      label: labels.serviceCharges,
      category: 'service_charges',
      amountCents: lease.serviceChargesCents,
    },
  ];
  return charges.map((charge) => ({
    // Nothing is posted before the deposit, so the deposit's payment settles the deposit.
    date: max([subDays(date, POSTING_LEAD_DAYS), parseISO(lease.startDate)]),
    run: () => postCharge(account, { ...charge, date }),
  }));
}

function planBouncedCheque(account, date) {
  let cheque;
  async function recordCheque() {
    cheque = await postPayment(account, { date, method: 'cheque' });
  }
  function reverseCheque() {
    const reversal = { reason: 'Cheque returned unpaid' };
    return account.admin.post(`/admin/payments/${cheque.id}/reversal`, reversal);
  }

  const returnDate = addDays(date, CHEQUE_RETURN_DAYS);
  return [
    { date, run: recordCheque },
    { date: returnDate, run: reverseCheque },
    planPayment(account, { date: addDays(returnDate, 1) }),
  ];
}

function planCamilleLedger(account) {
  const { pastDates, upcomingDate } = listDueDates(account.lease);
  const paidDates = pastDates.slice(-CAMILLE_PAID_MONTH_COUNT);
  return [
    ...planDeposit(account),
    ...[...paidDates, upcomingDate].flatMap((date) => planRent(account, date)),
    ...paidDates.map((date, index) =>
      planPayment(account, { date, method: CAMILLE_METHODS_BY_MONTH_INDEX[index] }),
    ),
  ];
}

function planCoTenantLedger(account) {
  const { pastDates } = listDueDates(account.lease);
  return [
    ...planDeposit(account),
    ...pastDates.flatMap((date) => planRent(account, date)),
    ...pastDates.slice(0, -2).map((date) => planPayment(account, { date })),
    ...planBouncedCheque(account, pastDates.at(-2)),
    planPayment(account, { date: pastDates.at(-1), amountCents: PART_PAYMENT_CENTS }),
  ];
}

function planHugoLedger(account) {
  const { pastDates, upcomingDate } = listDueDates(account.lease);
  const lastPostedDate = addDays(startOfToday(), POSTING_LEAD_DAYS);
  const postedDates = [...pastDates, upcomingDate].filter((date) => date <= lastPostedDate);
  return [
    ...planDeposit(account),
    ...postedDates.flatMap((date) => planRent(account, date)),
    ...postedDates.slice(0, -1).map((date) => planPayment(account, { date })),
  ];
}

export async function seedLedgers({ clock, admins, leases }) {
  const { tilleul, quaiNord } = admins;
  const steps = [
    ...planCamilleLedger({ admin: tilleul, lease: leases.camille, labels: ENGLISH_LABELS }),
    ...planCoTenantLedger({ admin: tilleul, lease: leases.coTenants, labels: ENGLISH_LABELS }),
    ...planHugoLedger({ admin: quaiNord, lease: leases.hugo, labels: FRENCH_LABELS }),
  ];

  // A landlord's receipt numbers span its leases, so the steps of all leases run in date order.
  for (const step of sortBy(steps, [({ date }) => date.getTime()])) {
    clock.setTime(min([setHours(step.date, OFFICE_HOUR), new Date()]));
    await step.run();
  }
}

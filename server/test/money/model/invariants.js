import { sortBy, sumBy, uniq } from 'es-toolkit';
import { expect } from 'vitest';
import { getBody, listItems } from '../../support/client.js';
import { server } from '../../support/testServer.js';

function checkBalances(model, { home, balance, entries }) {
  expect(home.balanceCents).toBe(model.balanceCents);
  expect(balance.balanceCents).toBe(model.balanceCents);
  expect(entries[0].runningBalanceCents).toBe(model.balanceCents);

  const openCents = sumBy(balance.openItems, (item) => item.remainingCents);
  expect(openCents).toBe(Math.max(model.balanceCents, 0));
}

function checkBookings(model, { entries, payments }) {
  const bookings = payments.map(({ id, status, receipt }) => ({
    id,
    isSucceeded: status === 'succeeded',
    entryAmounts: entries
      .filter((entry) => entry.paymentId === id)
      .map((entry) => entry.amountCents),
    hasReceipt: receipt !== null,
  }));
  const actualBookings = bookings.filter(
    (booking) => booking.isSucceeded || booking.hasReceipt || booking.entryAmounts.length > 0,
  );
  const expectedBookings = model.bookedPayments.map(({ id, amountCents, isReversed }) => ({
    id,
    isSucceeded: true,
    entryAmounts: isReversed ? [amountCents, -amountCents] : [-amountCents],
    hasReceipt: !isReversed,
  }));
  expect(sortBy(actualBookings, ['id'])).toEqual(sortBy(expectedBookings, ['id']));
}

function checkReceiptNumbers({ payments }) {
  const numbers = payments.flatMap((payment) => payment.receipt?.number ?? []);
  expect(numbers).toEqual(uniq(numbers));
}

function checkSingleCheckout({ payments }) {
  const pendingPayments = payments.filter((payment) => payment.status === 'pending');
  expect(pendingPayments.length).toBeLessThanOrEqual(1);

  const payableCheckouts = payments.filter(
    ({ id }) => server.fakePaymentProvider.payments.get(id)?.status === 'requires_payment_method',
  );
  expect(pendingPayments).toEqual(expect.arrayContaining(payableCheckouts));
}

/** Compares what the API reports for the lease with `model`. */
export async function checkInvariants(model, { tenant, coTenant }) {
  const [home, balance, entries, payments] = await Promise.all([
    getBody(coTenant.api, '/home'),
    getBody(tenant.api, '/balance'),
    listItems(tenant.api, '/ledger?limit=200'),
    listItems(tenant.landlord.api, `/admin/leases/${tenant.lease.id}/payments?limit=200`),
  ]);
  checkBalances(model, { home, balance, entries });
  checkBookings(model, { entries, payments });
  checkReceiptNumbers({ payments });
  checkSingleCheckout({ payments });
}

import { randomUUID } from 'node:crypto';
import { uniqBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect } from 'vitest';
import { runPaymentExpiryAfter } from '../../support/jobs.js';
import {
  closeCheckout,
  postCharge,
  recordPayment,
  reversePayment,
  sendPaymentWebhook,
  setProviderStatus,
} from '../../support/payments.js';
import { server } from '../../support/testServer.js';
import { checkInvariants } from './invariants.js';

// A failed or cancelled payment can still succeed, because the money may move after all.
const NEXT_PROVIDER_STATUSES = {
  requires_payment_method: ['processing', 'succeeded', 'failed'],
  processing: ['succeeded', 'failed'],
  failed: ['succeeded'],
  cancelled: ['succeeded'],
  succeeded: [],
};

// The repeated amounts make exact settlements frequent.
const centsArbitrary = fc.oneof(fc.constantFrom(25000, 75000), fc.integer({ min: 1, max: 100000 }));
const dateArbitrary = fc.constantFrom('2026-11-10', '2026-12-31', '2027-01-08', '2027-02-10');
const providerStatusArbitrary = fc.constantFrom('processing', 'succeeded', 'failed');

function selectItem(items, index) {
  return items[index % items.length];
}

function bookPayment(model, { id, amountCents }) {
  if (model.bookedPayments.some((payment) => payment.id === id)) return;
  model.bookedPayments.push({ id, amountCents, isReversed: false });
  model.balanceCents -= amountCents;
}

async function postEntry(model, { tenant }, fields) {
  await postCharge(tenant, fields);
  model.balanceCents += fields.amountCents;
}

async function recordCash(model, { tenant }, { amountCents, date }) {
  const { id } = await recordPayment(tenant, { amountCents, date, method: 'cash' });
  bookPayment(model, { id, amountCents });
}

async function recordCashWithRetry(model, { tenant: { landlord, lease } }, { amountCents }) {
  const idempotencyKey = randomUUID();
  function postPayment() {
    return landlord.api
      .post(`/admin/leases/${lease.id}/payments`)
      .set('Idempotency-Key', idempotencyKey)
      .send({ amountCents, method: 'cash' })
      .expect(201);
  }

  const [response] = await Promise.all([postPayment(), postPayment()]);
  bookPayment(model, { id: response.body.id, amountCents });
}

async function reverseTwiceAtOnce(model, { tenant }, { index }) {
  const payment = selectItem(model.bookedPayments, index);
  const responses = await Promise.all([
    reversePayment(tenant, payment),
    reversePayment(tenant, payment),
  ]);

  const statuses = responses.map((response) => response.status).sort();
  expect(statuses).toEqual(payment.isReversed ? [409, 409] : [201, 409]);
  if (!payment.isReversed) model.balanceCents += payment.amountCents;
  payment.isReversed = true;
}

async function startCheckoutsAtOnce(model, { tenant, coTenant }, { isCoTenantFirst }) {
  const payers = isCoTenantFirst ? [coTenant, tenant, coTenant] : [tenant, coTenant, tenant];
  const responses = await Promise.all(payers.map((payer) => payer.api.post('/payments')));

  const bodies = responses.filter((response) => response.ok).map((response) => response.body);
  const [checkout, ...otherCheckouts] = uniqBy(bodies, (body) => body.id);
  expect(otherCheckouts).toEqual([]);
  if (!checkout) {
    expect(model.balanceCents).toBeLessThanOrEqual(0);
  } else if (checkout.id !== model.checkouts[0]?.id) {
    expect(checkout.amountCents).toBe(model.balanceCents);
    model.checkouts.unshift(checkout);
  }
}

async function closeNewestCheckout({ checkouts: [checkout] }, { tenant, coTenant }) {
  await closeCheckout(checkout.userId === tenant.userId ? tenant : coTenant, checkout);
}

/** Each change emits a webhook, which only `deliverWebhooks` sends. */
function changeProviderStatus(model, _tenants, { index, statuses }) {
  const checkout = selectItem(model.checkouts, index);
  for (const status of statuses) {
    const currentStatus = server.fakePaymentProvider.payments.get(checkout.id).status;
    if (!NEXT_PROVIDER_STATUSES[currentStatus].includes(status)) continue;
    setProviderStatus(checkout, status);
    model.webhooks.unshift({ checkout, status });
  }
}

/** Sends any of the webhooks emitted so far, at once, whether or not they were sent before. */
async function deliverWebhooks(model, _tenants, { indexes }) {
  async function deliverWebhook({ checkout, status }) {
    const fields = { status };
    const response = await sendPaymentWebhook(checkout, `payment_${status}`, { fields });
    expect(response.status).toBe(200);
    if (status === 'succeeded') bookPayment(model, checkout);
  }

  await Promise.all(indexes.map((index) => deliverWebhook(selectItem(model.webhooks, index))));
}

async function bookEverySourceAtOnce(model, tenants, { indexes, amountCents, date }) {
  await Promise.all([
    deliverWebhooks(model, tenants, { indexes }),
    recordCash(model, tenants, { amountCents }),
    postEntry(model, tenants, { amountCents: 75000, date }),
  ]);
}

async function advanceTime(_model, _tenants, { hours }) {
  await runPaymentExpiryAfter({ hours });
}

/** Returns an arbitrary of the command that calls `action(model, tenants, parameters)`. */
function defineCommand(action, parameterArbitraries, isApplicable = () => true) {
  return fc.record(parameterArbitraries).map((parameters) => ({
    check: isApplicable,
    async run(model, tenants) {
      await action(model, tenants, parameters);
      await checkInvariants(model, tenants);
    },
    toString: () => `${action.name}(${JSON.stringify(parameters)})`,
  }));
}

const hasBookedPayment = (model) => model.bookedPayments.length > 0;
const hasCheckout = (model) => model.checkouts.length > 0;
const hasWebhook = (model) => model.webhooks.length > 0;

const datedAmount = { amountCents: centsArbitrary, date: dateArbitrary };
const webhookSelection = { indexes: fc.array(fc.nat(5), { minLength: 1, maxLength: 4 }) };

export const commandArbitraries = [
  defineCommand(postEntry, { ...datedAmount, kind: fc.constant('charge') }),
  defineCommand(postEntry, {
    ...datedAmount,
    kind: fc.constant('charge'),
    category: fc.constant('service_charges'),
  }),
  defineCommand(postEntry, { ...datedAmount, kind: fc.constant('adjustment') }),
  defineCommand(postEntry, {
    amountCents: centsArbitrary.map((amountCents) => -amountCents),
    date: dateArbitrary,
    kind: fc.constant('adjustment'),
  }),
  defineCommand(recordCash, datedAmount),
  defineCommand(recordCashWithRetry, { amountCents: centsArbitrary }),
  defineCommand(reverseTwiceAtOnce, { index: fc.nat(9) }, hasBookedPayment),
  defineCommand(startCheckoutsAtOnce, { isCoTenantFirst: fc.constant(true) }),
  defineCommand(startCheckoutsAtOnce, { isCoTenantFirst: fc.constant(false) }),
  defineCommand(closeNewestCheckout, {}, hasCheckout),
  defineCommand(
    changeProviderStatus,
    {
      index: fc.nat(1),
      statuses: fc.array(providerStatusArbitrary, { minLength: 1, maxLength: 3 }),
    },
    hasCheckout,
  ),
  defineCommand(deliverWebhooks, webhookSelection, hasWebhook),
  defineCommand(bookEverySourceAtOnce, { ...datedAmount, ...webhookSelection }, hasWebhook),
  defineCommand(advanceTime, { hours: fc.constantFrom(1, 73) }, hasCheckout),
];

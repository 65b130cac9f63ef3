import { describe, expect, it, vi } from 'vitest';
import { listActivitiesOfType } from '../support/activity.js';
import { runPaymentExpiryAfter } from '../support/jobs.js';
import { createCheckout, getPayment } from '../support/payments.js';

describe('expire_pending_payments', () => {
  it.each([
    ['requires_payment_method', { minutes: 10 }, { status: 'pending' }],
    ['requires_payment_method', { minutes: 15 }, { failureReason: 'expired' }],
    ['processing', { hours: 71 }, { status: 'pending' }],
    ['processing', { hours: 73 }, { failureReason: 'timed_out' }],
    ['succeeded', { hours: 73 }, { status: 'pending' }],
  ])('in provider status %s after %j gives %j', async (providerStatus, duration, expected) => {
    const { tenant, payment } = await createCheckout({ providerStatus });

    await runPaymentExpiryAfter(duration);

    expect(await getPayment(tenant, payment)).toMatchObject(expected);
  });

  it('reports a success without its webhook to the landlord once', async () => {
    const { tenant } = await createCheckout({ providerStatus: 'succeeded' });

    await runPaymentExpiryAfter({ hours: 73 });
    await runPaymentExpiryAfter({ hours: 1 });

    expect(await listActivitiesOfType(tenant, 'payment.awaiting_webhook')).toHaveLength(1);
  });

  it('times nothing out while the provider is unreachable', async () => {
    const { tenant, payment } = await createCheckout({ providerStatus: 'processing' });
    vi.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('fetch failed'));

    await runPaymentExpiryAfter({ hours: 73 });

    expect(await getPayment(tenant, payment)).toMatchObject({ status: 'pending' });
  });
});

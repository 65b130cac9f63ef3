import { subHours } from 'date-fns/subHours';
import { UnavailableError } from '../../errors.js';
import {
  publishPaymentChange,
  reportPaymentAlert,
  runWithLockedPayment,
} from './paymentChanges.js';
import { savePayment, selectStalePayments } from './payments.repository.js';

export const PAYMENT_CURRENCY = 'EUR';

const PENDING_TIMEOUT_HOURS = 72;
const SUBMITTED_STATUSES = ['authenticating', 'processing', 'succeeded'];
const FAILED_STATUSES = ['declined', 'cancelled', 'expired'];

function markPaymentSubmitted({ db, clock }, pendingPayment) {
  return runWithLockedPayment(db, pendingPayment, async (transaction, payment) => {
    if (payment.status !== 'pending' || payment.isSubmitted) return;

    await savePayment(transaction, { ...payment, isSubmitted: true });
    const createdAt = clock.getCurrentTime();
    await publishPaymentChange(transaction, { payment, type: 'payment.submitted', createdAt });
  });
}

function markPaymentFailed({ db, clock }, pendingPayment, failureReason) {
  return runWithLockedPayment(db, pendingPayment, async (transaction, currentPayment) => {
    if (currentPayment.status !== 'pending') return;

    const payment = { ...currentPayment, status: 'failed', failureReason };
    await savePayment(transaction, payment);
    const createdAt = clock.getCurrentTime();
    await publishPaymentChange(transaction, { payment, type: 'payment.failed', createdAt });
  });
}

export function requirePaymentProvider({ paymentProvider }) {
  if (!paymentProvider) {
    throw new UnavailableError('payment_provider_unavailable', 'PAYMENT_PROVIDER_URL is not set');
  }
  return paymentProvider;
}

export function hasExpectedAmount(payment, { amountCents, currency }) {
  return amountCents === payment.amountCents && currency === PAYMENT_CURRENCY;
}

/** Records a submission or a failure on a payment that is still pending. It never books. */
export async function applyProviderStatus(dependencies, { payment, status }) {
  if (SUBMITTED_STATUSES.includes(status)) await markPaymentSubmitted(dependencies, payment);
  if (FAILED_STATUSES.includes(status)) await markPaymentFailed(dependencies, payment, status);
}

/**
 * Brings a pending payment up to date with the provider, and returns the provider's record.
 * A checkout that was never submitted is cancelled when it has expired or `shouldCancel` is true.
 */
export async function reconcilePayment(dependencies, { payment, shouldCancel = false }) {
  const paymentProvider = requirePaymentProvider(dependencies);
  const isExpired = payment.checkoutExpiresAt <= dependencies.clock.getCurrentTime();

  let providerRecord = await paymentProvider.getPayment(payment.id);
  if (providerRecord.status === 'unsubmitted' && (isExpired || shouldCancel)) {
    providerRecord = await paymentProvider.cancelPayment(payment.id);
  }

  const isCancelledAfterExpiry = providerRecord.status === 'cancelled' && isExpired;
  const status = isCancelledAfterExpiry ? 'expired' : providerRecord.status;
  await applyProviderStatus(dependencies, { payment, status });
  if (status === 'succeeded') {
    await reportPaymentAlert(dependencies, {
      payment,
      type: 'payment.awaiting_webhook',
      providerRecord,
    });
  }
  return providerRecord;
}

async function expirePayment(dependencies, { payment, createdBefore }) {
  const providerRecord = await reconcilePayment(dependencies, { payment });
  const isAwaitingWebhook =
    providerRecord.status === 'succeeded' && hasExpectedAmount(payment, providerRecord);
  if (payment.createdAt < createdBefore && !isAwaitingWebhook) {
    await markPaymentFailed(dependencies, payment, 'timed_out');
  }
}

/** Fails the checkouts that expired unsubmitted, and the payments pending past the timeout. */
export async function expirePendingPayments(dependencies) {
  const { db, clock, logger } = dependencies;
  const currentTime = clock.getCurrentTime();
  const createdBefore = subHours(currentTime, PENDING_TIMEOUT_HOURS);

  for (const payment of await selectStalePayments(db, { currentTime, createdBefore })) {
    try {
      await expirePayment(dependencies, { payment, createdBefore });
    } catch (error) {
      // The payment stays pending for the next run, and must not hold up the others.
      logger.error({ err: error, paymentId: payment.id }, 'pending payment was not reconciled');
    }
  }
}

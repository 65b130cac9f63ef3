import { idSchema } from '../../http/fieldSchemas.js';
import { confirmOnlinePayment } from './booking.service.js';
import { reportPaymentAlert } from './paymentChanges.js';
import { findPayment } from './payments.repository.js';
import {
  applyProviderStatus,
  hasExpectedAmount,
  requirePaymentProvider,
} from './reconciliation.service.js';

const ALERT_TYPES_BY_STATUS = {
  refunded: 'payment.refunded',
  dispute_lost: 'payment.dispute_lost',
};

/** The provider account may also serve other applications, whose payment ids are not UUIDs. */
async function findOnlinePayment(db, { paymentId }) {
  if (!idSchema.safeParse(paymentId).success) return null;
  const payment = await findPayment(db, { paymentId });
  return payment?.source === 'online' ? payment : null;
}

export async function handlePaymentWebhook(dependencies, { rawBody, signature }) {
  const providerRecord = requirePaymentProvider(dependencies).readWebhook({ rawBody, signature });
  const payment = providerRecord && (await findOnlinePayment(dependencies.db, providerRecord));
  if (!payment) return;

  const { status } = providerRecord;
  if (status === 'succeeded' && hasExpectedAmount(payment, providerRecord)) {
    await confirmOnlinePayment(dependencies, payment);
    return;
  }

  await applyProviderStatus(dependencies, { payment, status });
  const type = status === 'succeeded' ? 'payment.amount_mismatch' : ALERT_TYPES_BY_STATUS[status];
  if (type) await reportPaymentAlert(dependencies, { payment, type, providerRecord });
}

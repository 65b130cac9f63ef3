import express from 'express';
import {
  renderCheckoutPage,
  renderMissingPage,
  renderPendingListPage,
  renderResultPage,
} from './checkoutPages.js';

export const CHECKOUT_PATH = '/dev/checkout';

const OPEN_STATUSES = ['requires_payment_method', 'requires_customer_action', 'processing'];
const OUTCOME_STATUSES = ['succeeded', 'failed', 'processing'];

/** Serves each payment's checkout page, and at CHECKOUT_PATH the payments left pending. */
export function createCheckoutRouter({ payments, sendWebhook }) {
  const router = express.Router();

  router.param('id', (_request, response, next, paymentId) => {
    if (payments.has(paymentId)) next();
    else response.status(404).send(renderMissingPage());
  });

  router.get(CHECKOUT_PATH, (_request, response) => {
    const pendingPayments = [...payments.values()].filter(({ status }) => status === 'processing');
    response.send(renderPendingListPage(pendingPayments));
  });

  router.get(`${CHECKOUT_PATH}/:id`, (request, response) => {
    const payment = payments.get(request.params.id);
    const isOpen = OPEN_STATUSES.includes(payment.status);
    response.send(isOpen ? renderCheckoutPage(payment) : renderResultPage(payment));
  });

  router.post(`${CHECKOUT_PATH}/:id`, express.urlencoded(), async (request, response) => {
    const payment = payments.get(request.params.id);
    const status = request.body?.status;
    if (OPEN_STATUSES.includes(payment.status) && OUTCOME_STATUSES.includes(status)) {
      payment.status = status;
      await sendWebhook({ paymentId: payment.payment_id, eventType: `payment_${status}` });
    }
    response.send(renderResultPage(payment));
  });
  return router;
}

import { idParamsSchema } from '../../http/fieldSchemas.js';
import { timePageQuerySchema } from '../../http/timePagination.js';
import { recordPayment, reversePayment } from './booking.service.js';
import { closeCheckout, startCheckout } from './checkout.service.js';
import {
  getPayment,
  listLandlordPayments,
  listLeasePayments,
  listTenantPayments,
} from './history.service.js';
import {
  checkoutSchema,
  newPaymentSchema,
  paymentPageSchema,
  paymentSchema,
  reversalSchema,
  webhookHeadersSchema,
} from './payments.schemas.js';
import { openReturnPage, RETURN_PATH } from './returnPage.js';
import { handlePaymentWebhook } from './webhook.service.js';

const detailRoute = {
  method: 'get',
  summary: 'Get a payment with its receipt',
  params: idParamsSchema,
  response: { status: 200, schema: paymentSchema },
  handle: (dependencies, { caller, params }) =>
    getPayment(dependencies, { ...caller, paymentId: params.id }),
};

export const paymentRoutes = [
  {
    method: 'get',
    path: '/payments',
    operationId: 'listPayments',
    summary: 'List the payment history, newest first',
    access: 'tenant',
    query: timePageQuerySchema,
    response: { status: 200, schema: paymentPageSchema },
    handle: (dependencies, { caller, query }) =>
      listTenantPayments(dependencies, { ...query, ...caller }),
  },
  // A repeat resumes the pending payment, so this route needs no idempotency key. The key's
  // transaction would hold the lease's lock during calls to the provider.
  {
    method: 'post',
    path: '/payments',
    operationId: 'startCheckout',
    summary: 'Start an online payment of the balance, or resume the pending one',
    access: 'tenant',
    response: { status: 201, schema: checkoutSchema },
    errors: {
      409: [
        'online_payment_disabled',
        'nothing_to_pay',
        'balance_too_large',
        'lease_ended',
        'payment_in_progress',
      ],
      503: ['payment_provider_unavailable'],
    },
    handle: (dependencies, { caller }) => startCheckout(dependencies, caller),
  },
  // Must precede /payments/:id, which also matches this path.
  {
    method: 'get',
    path: RETURN_PATH,
    operationId: 'getCheckoutReturnPage',
    summary: 'Get the page that a checkout redirects to',
    access: 'public',
    response: { status: 200, contentTypes: ['text/html'] },
    handle: openReturnPage,
  },
  { ...detailRoute, path: '/payments/:id', operationId: 'getPayment', access: 'user' },
  {
    method: 'post',
    path: '/payments/:id/cancellation',
    operationId: 'closeCheckout',
    summary: "Read the provider's status, and cancel the checkout if it was never submitted",
    access: 'user',
    params: idParamsSchema,
    response: { status: 200, schema: paymentSchema },
    errors: { 409: ['payment_in_progress'], 503: ['payment_provider_unavailable'] },
    handle: (dependencies, { caller, params }) =>
      closeCheckout(dependencies, { ...caller, paymentId: params.id }),
  },
  {
    method: 'post',
    path: '/webhooks/payment',
    operationId: 'receivePaymentWebhook',
    summary: 'Receive a signed event from the payment provider',
    access: 'public',
    headers: webhookHeadersSchema,
    bodyFormat: 'raw',
    response: { status: 200 },
    errors: { 401: ['unauthorized'], 503: ['payment_provider_unavailable'] },
    handle: (dependencies, { headers, rawBody }) =>
      handlePaymentWebhook(dependencies, {
        rawBody,
        signature: headers['x-webhook-signature-512'],
      }),
  },
  {
    method: 'post',
    path: '/admin/leases/:id/payments',
    operationId: 'adminRecordPayment',
    summary: 'Record a payment received outside the app, and issue its receipt',
    access: 'admin',
    params: idParamsSchema,
    body: newPaymentSchema,
    acceptsIdempotencyKey: true,
    response: { status: 201, schema: paymentSchema },
    handle: (dependencies, { caller, params, body }) =>
      recordPayment(dependencies, { ...body, ...caller, leaseId: params.id }),
  },
  {
    method: 'get',
    path: '/admin/leases/:id/payments',
    operationId: 'adminListLeasePayments',
    summary: "List a lease's payments, newest first",
    access: 'admin',
    params: idParamsSchema,
    query: timePageQuerySchema,
    response: { status: 200, schema: paymentPageSchema },
    handle: (dependencies, { caller, params, query }) =>
      listLeasePayments(dependencies, { ...query, ...caller, leaseId: params.id }),
  },
  {
    method: 'get',
    path: '/admin/payments',
    operationId: 'adminListPayments',
    summary: 'List the payments of every lease, newest first',
    access: 'admin',
    query: timePageQuerySchema,
    response: { status: 200, schema: paymentPageSchema },
    handle: (dependencies, { caller, query }) =>
      listLandlordPayments(dependencies, { ...query, ...caller }),
  },
  { ...detailRoute, path: '/admin/payments/:id', operationId: 'adminGetPayment', access: 'admin' },
  {
    method: 'post',
    path: '/admin/payments/:id/reversal',
    operationId: 'adminReversePayment',
    summary: 'Reverse a payment, and withdraw its receipt',
    access: 'admin',
    params: idParamsSchema,
    body: reversalSchema,
    acceptsIdempotencyKey: true,
    response: { status: 201, schema: paymentSchema },
    errors: { 409: ['payment_not_succeeded', 'payment_already_reversed'] },
    handle: (dependencies, { caller, params, body }) =>
      reversePayment(dependencies, { ...body, ...caller, paymentId: params.id }),
  },
];

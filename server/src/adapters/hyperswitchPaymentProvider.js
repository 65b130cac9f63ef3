import { createHmac } from 'node:crypto';
import { isSameSecret } from '../crypto.js';
import { UnauthorizedError, UnavailableError, ValidationError } from '../errors.js';

const REQUEST_TIMEOUT_MS = 8000;
const DUPLICATE_PAYMENT_CODE = 'HE_01';
const UNKNOWN_PAYMENT_CODE = 'HE_02';

const STATUSES_BY_INTENT_STATUS = new Map([
  ['requires_payment_method', 'unsubmitted'],
  ['requires_confirmation', 'unsubmitted'],
  ['requires_customer_action', 'authenticating'],
  ['succeeded', 'succeeded'],
  ['failed', 'declined'],
  ['cancelled', 'cancelled'],
  ['expired', 'expired'],
]);

const STATUSES_BY_EVENT_TYPE = new Map([
  ['payment_processing', 'processing'],
  ['payment_succeeded', 'succeeded'],
  ['payment_failed', 'declined'],
  ['payment_cancelled', 'cancelled'],
  ['payment_expired', 'expired'],
  ['refund_succeeded', 'refunded'],
  ['dispute_lost', 'dispute_lost'],
]);

function throwProviderUnavailable(cause) {
  throw new UnavailableError('payment_provider_unavailable', 'provider request failed', cause);
}

function convertPaymentResponse({ httpStatus, body }) {
  if (httpStatus >= 300) {
    throwProviderUnavailable(new Error(`HTTP status ${httpStatus}, code ${body.error?.code}`));
  }
  return {
    providerRef: body.payment_id,
    // Money may move in any other status, so the payment must not be cancelled or replaced.
    status: STATUSES_BY_INTENT_STATUS.get(body.status) ?? 'processing',
    amountCents: body.amount,
    currency: body.currency,
    checkoutUrl: body.payment_link?.link ?? null,
  };
}

function parseWebhookBody(rawBody) {
  try {
    return JSON.parse(rawBody);
  } catch (error) {
    throw new ValidationError([{ field: 'body', message: error.message }]);
  }
}

function convertWebhookEvent(event) {
  const status = STATUSES_BY_EVENT_TYPE.get(event?.event_type);
  const record = event?.content?.object;
  if (!status || !record) return null;

  return {
    paymentId: record.payment_id,
    providerRef: record.refund_id ?? record.dispute_id ?? record.payment_id,
    status,
    // A dispute's amount is a string.
    amountCents: Number(record.amount),
    currency: record.currency,
  };
}

/** The `paymentProvider` for the HTTP API of Hyperswitch, version 1. */
export function createHyperswitchPaymentProvider({ providerUrl, apiKey, webhookSecret }) {
  async function sendRequest(method, path, requestBody) {
    const response = await fetch(`${providerUrl}${path}`, {
      method,
      headers: { 'api-key': apiKey, 'Content-Type': 'application/json' },
      body: JSON.stringify(requestBody),
      // fetch would forward the api-key header to the target of a redirect.
      redirect: 'error',
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    }).catch(throwProviderUnavailable);
    const body = await response.json().catch(throwProviderUnavailable);
    return { httpStatus: response.status, body };
  }

  async function getPayment(paymentId) {
    const response = await sendRequest('GET', `/payments/${paymentId}`);
    // The request that should have created the payment never reached the provider.
    if (response.body.error?.code === UNKNOWN_PAYMENT_CODE) return { status: 'unsubmitted' };
    return convertPaymentResponse(response);
  }

  /** Safe to repeat: a known `paymentId` returns the existing payment. */
  async function createPayment({ paymentId, ...fields }) {
    const response = await sendRequest('POST', '/payments', {
      payment_id: paymentId,
      amount: fields.amountCents,
      currency: fields.currency,
      profile_id: fields.profileId,
      payment_link: true,
      return_url: fields.returnUrl,
      session_expiry: fields.linkTtlSeconds,
    });
    if (response.body.error?.code === DUPLICATE_PAYMENT_CODE) return getPayment(paymentId);
    return convertPaymentResponse(response);
  }

  /** Returns the resulting payment, which is not cancelled when the payer submitted it first. */
  async function cancelPayment(paymentId) {
    const response = await sendRequest('POST', `/payments/${paymentId}/cancel`, {});
    if (response.body.error?.code === UNKNOWN_PAYMENT_CODE) return { status: 'cancelled' };
    if (response.httpStatus === 400) return getPayment(paymentId);
    return convertPaymentResponse(response);
  }

  /** Verifies `signature` and returns the event's record, or null for an event type to ignore. */
  function readWebhook({ rawBody, signature }) {
    const expectedSignature = createHmac('sha512', webhookSecret).update(rawBody).digest('hex');
    if (!isSameSecret(signature, expectedSignature)) {
      throw new UnauthorizedError('X-Webhook-Signature-512 does not match the body');
    }
    return convertWebhookEvent(parseWebhookBody(rawBody));
  }

  return { createPayment, getPayment, cancelPayment, readWebhook };
}

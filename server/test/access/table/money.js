import { createHmac } from 'node:crypto';
import { postCharge, recordPayment, startOnlinePayment } from '../../support/payments.js';
import { server } from '../../support/testServer.js';
import { ANY_LANDLORD, LANDLORD_ONLY, LEASE_ROUTE, LEASE_TENANTS, PUBLIC } from '../policies.js';
import { nameRecord, queryLease } from './inputs.js';

const NEW_CHARGE = { date: '2027-01-10', label: 'Rent', kind: 'charge', amountCents: 75000 };

const withCheckout = { createTarget: ({ tenant }) => startOnlinePayment(tenant) };
const withPayment = { createTarget: ({ tenant }) => recordPayment(tenant, { amountCents: 100 }) };

async function payEarlierMonth({ tenant }) {
  await postCharge(tenant, { date: '2026-01-10', amountCents: 100 });
  return recordPayment(tenant, { amountCents: 100 });
}

function postToLease(body) {
  return (fixture) => ({ ...queryLease(fixture), body });
}

function buildSignedWebhook() {
  const body = { event_type: 'mandate_active' };
  const signature = createHmac('sha512', server.settings.PAYMENT_WEBHOOK_SECRET)
    .update(JSON.stringify(body))
    .digest('hex');
  return { body, headers: { 'X-Webhook-Signature-512': signature } };
}

export const moneyRows = [
  ['getHome', LEASE_ROUTE, queryLease],
  ['getBalance', LEASE_ROUTE, queryLease],
  ['listLedgerEntries', LEASE_ROUTE, queryLease],
  ['listPayments', LEASE_ROUTE, queryLease],
  ['getBankTransfer', LEASE_ROUTE, queryLease],
  ['listPaidMonths', LEASE_ROUTE, queryLease],
  [
    'createRentProof',
    LEASE_ROUTE,
    postToLease({ monthCount: 3 }),
    { createTarget: payEarlierMonth },
  ],
  ['createStatementExport', LEASE_ROUTE, postToLease({ format: 'csv' })],
  ['getPayment', LEASE_TENANTS, nameRecord('payment')],
  ['startCheckout', { ...LEASE_ROUTE, coTenant: 'payment_in_progress' }, queryLease, withCheckout],
  [
    'closeCheckout',
    { ...LEASE_TENANTS, coTenant: 'payment_in_progress' },
    nameRecord('target'),
    withCheckout,
  ],
  ['getCheckoutReturnPage', PUBLIC],
  ['receivePaymentWebhook', PUBLIC, buildSignedWebhook],
  ['adminGetBalance', LANDLORD_ONLY, nameRecord('lease')],
  ['adminCreateLedgerEntry', LANDLORD_ONLY, nameRecord('lease', NEW_CHARGE)],
  ['adminListLedgerEntries', LANDLORD_ONLY, nameRecord('lease')],
  ['adminGetLedgerEntry', LANDLORD_ONLY, nameRecord('ledgerEntry')],
  ['adminRecordPayment', LANDLORD_ONLY, nameRecord('lease', { amountCents: 100, method: 'cash' })],
  ['adminListLeasePayments', LANDLORD_ONLY, nameRecord('lease')],
  ['adminListPayments', ANY_LANDLORD],
  ['adminGetPayment', LANDLORD_ONLY, nameRecord('payment')],
  ['adminReversePayment', LANDLORD_ONLY, nameRecord('target', { reason: 'Bounced' }), withPayment],
];

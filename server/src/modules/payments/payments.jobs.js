import { expirePendingPayments } from './reconciliation.service.js';

export const paymentJobs = [
  { name: 'expire_pending_payments', schedule: '*/5 * * * *', run: expirePendingPayments },
];

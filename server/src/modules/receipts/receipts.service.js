import { pick, upperFirst } from 'es-toolkit';
import { getTranslator } from '../../locales/index.js';
import { recordActivity } from '../activity/activity.service.js';
import { PDF_CONTENT_TYPE } from '../files/contentTypes.js';
import { deleteFileRows, insertFile } from '../files/files.repository.js';
import { findLeaseParties, findVisibleDwelling } from '../leases/leases.repository.js';
import { selectPaymentPeriodDebits } from '../ledger/allocations.repository.js';
import { buildPeriods, formatPeriods, getReceiptKind } from './receiptContent.js';
import {
  findReceiptByPayment,
  incrementReceiptCount,
  insertReceipt,
  selectOutdatedReceiptPaymentIds,
} from './receipts.repository.js';

const NUMBER_DIGIT_COUNT = 4;
const LANDLORD_FIELDS = ['name', 'address', 'logoFileKey', 'primaryColor', 'locale'];
const API_PERIOD_FIELDS = ['month', 'isPaidInFull', 'remainingCents'];

async function allocateReceiptNumber(transaction, { landlord, today }) {
  const [year] = today.split('-');
  const { receiptCount } = await incrementReceiptCount(transaction, {
    landlordId: landlord.id,
    year,
  });
  return `${year}-${String(receiptCount).padStart(NUMBER_DIGIT_COUNT, '0')}`;
}

/** Completes `content` with the payment's current allocations, and stores it under a new number. */
async function storeReceipt(transaction, { leaseId, paymentId, content, context }) {
  const { locale } = content.landlord;
  const t = getTranslator(locale, 'receipts');
  const debits = await selectPaymentPeriodDebits(transaction, { leaseId, paymentId });
  const periods = buildPeriods(debits);
  const number = await allocateReceiptNumber(transaction, context);

  const { fileKey } = await insertFile(transaction, {
    landlordId: context.landlord.id,
    name: t(`fileName.${getReceiptKind(periods)}`, { number }),
    contentType: PDF_CONTENT_TYPE,
    isAttached: true,
    createdAt: context.currentTime,
  });
  await insertReceipt(transaction, {
    landlordId: context.landlord.id,
    leaseId,
    paymentId,
    fileKey,
    number,
    periodLabel: periods.length > 0 ? upperFirst(formatPeriods(periods, locale)) : t('advance'),
    periods: periods.map((period) => pick(period, API_PERIOD_FIELDS)),
    content: { ...content, periods, issueDate: context.today },
    issuedAt: context.currentTime,
  });
}

/** A payer can be removed while their payment is pending. The receipt then has their last terms. */
async function findReceiptParties(db, { leaseId, userId, source, createdAt }) {
  if (source !== 'online') return findLeaseParties(db, { leaseId });
  return {
    ...(await findLeaseParties(db, { leaseId, tenantsAt: createdAt })),
    ...(await findVisibleDwelling(db, { userId, leaseId })),
  };
}

/** Call it under the lease's lock, after the ledger entry. `context` is the landlord context. */
export async function issueReceipt(transaction, { payment, context }) {
  const { id: paymentId, leaseId } = payment;
  const content = {
    ...(await findReceiptParties(transaction, payment)),
    landlord: pick(context.landlord, LANDLORD_FIELDS),
    payment: pick(payment, ['amountCents', 'date', 'method', 'source']),
  };
  await storeReceipt(transaction, { leaseId, paymentId, content, context });
}

/** Deletes a payment's receipt and returns it. The activity feed accounts for its number. */
export async function withdrawReceipt(transaction, { leaseId, paymentId, context }) {
  const receipt = await findReceiptByPayment(transaction, { paymentId });
  // Account deletion erases receipts and keeps their payments.
  if (!receipt) return null;

  await deleteFileRows(transaction, { fileKeys: [receipt.fileKey] });
  await recordActivity(transaction, {
    landlordId: context.landlord.id,
    type: 'receipt.withdrawn',
    subjectId: receipt.id,
    leaseId,
    details: { paymentId, number: receipt.number },
    createdAt: context.currentTime,
  });
  return receipt;
}

/**
 * After a reversal, replaces each receipt that called one of `reopenedMonths` paid in full, and
 * those of `reallocatedPaymentIds`, whose credit now settles these months.
 */
export async function reissueReceipts(transaction, { leaseId, context, ...ledgerChanges }) {
  const paymentIds = await selectOutdatedReceiptPaymentIds(transaction, {
    leaseId,
    ...ledgerChanges,
  });
  for (const paymentId of paymentIds) {
    const receipt = await withdrawReceipt(transaction, { leaseId, paymentId, context });
    const content = { ...receipt.content, replacedNumber: receipt.number };
    await storeReceipt(transaction, { leaseId, paymentId, content, context });
  }
}

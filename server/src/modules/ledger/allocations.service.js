import {
  findPaymentEntryId,
  insertAllocation,
  releaseAllocations,
  selectOpenCredits,
  selectOpenDebits,
} from './allocations.repository.js';
import { insertLedgerEntry } from './ledger.repository.js';

/** Settles open debits with open credits, oldest first, and returns the credits that it used. */
async function allocateOpenCredits(transaction, { leaseId, createdAt }) {
  const credits = await selectOpenCredits(transaction, { leaseId });
  if (credits.length === 0) return [];
  const debits = await selectOpenDebits(transaction, { leaseId });

  const usedCredits = [];
  while (credits.length > 0 && debits.length > 0) {
    const [credit] = credits;
    const [debit] = debits;
    const amountCents = Math.min(credit.remainingCents, debit.remainingCents);
    await insertAllocation(transaction, { leaseId, debit, credit, amountCents, createdAt });
    usedCredits.push(credit);

    credit.remainingCents -= amountCents;
    debit.remainingCents -= amountCents;
    if (credit.remainingCents === 0) credits.shift();
    if (debit.remainingCents === 0) debits.shift();
  }
  return usedCredits;
}

/** Appends an entry and allocates it. The caller must hold the lease's lock. */
export async function postLedgerEntry(transaction, fields) {
  const entry = await insertLedgerEntry(transaction, fields);
  await allocateOpenCredits(transaction, fields);
  return entry;
}

/**
 * Appends the adjustment that cancels `fields.paymentId`, and reopens what that payment had
 * settled. The caller must hold the lease's lock.
 */
export async function postReversalEntry(transaction, fields) {
  const { leaseId, paymentId, amountCents, createdAt } = fields;
  const creditEntryId = await findPaymentEntryId(transaction, { paymentId });
  const reopenedMonths = await releaseAllocations(transaction, {
    leaseId,
    creditEntryId,
    releasedAt: createdAt,
  });

  // The payment settles its own reversal, so the original charges are what is owed again.
  const debit = await insertLedgerEntry(transaction, { ...fields, kind: 'adjustment' });
  const credit = { id: creditEntryId };
  await insertAllocation(transaction, { leaseId, debit, credit, amountCents, createdAt });

  const usedCredits = await allocateOpenCredits(transaction, fields);
  return { reopenedMonths, reallocatedPaymentIds: usedCredits.map((entry) => entry.paymentId) };
}

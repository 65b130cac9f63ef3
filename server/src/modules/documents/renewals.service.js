import { runInTransaction } from '../../db/transaction.js';
import { formatDate } from '../../locales/format.js';
import { getTranslator } from '../../locales/index.js';
import { lockLease } from '../leases/leases.service.js';
import { publishDocument } from './documentLifecycle.js';
import { insertDocument } from './documents.repository.js';
import { claimRenewal, selectCertificatesToRenew } from './renewals.repository.js';

function formatRenewalTexts({ title, expiryDate, expiryStatus, ownerLocale }) {
  const t = getTranslator(ownerLocale, 'documents');
  const date = formatDate(expiryDate, ownerLocale);
  return {
    requestedNote: t(`renewal.${expiryStatus}.note`, { date }),
    notificationTitle: t(`renewal.${expiryStatus}.notification`, { title, date }),
  };
}

async function requestRenewal(transaction, { documentId, landlordId, leaseId, currentTime }) {
  // The lock keeps the lease active and the owner on it until the request is committed.
  if (leaseId) await lockLease(transaction, { landlordId, leaseId });
  const certificate = await claimRenewal(transaction, { documentId, currentTime });
  if (!certificate) return;

  const { requestedNote, notificationTitle } = formatRenewalTexts(certificate);
  const renewal = await insertDocument(transaction, {
    landlordId,
    leaseId,
    ownerUserId: certificate.ownerUserId,
    personalUserId: certificate.ownerUserId,
    type: 'certificate',
    title: certificate.title,
    status: 'requested',
    requestedNote,
    renewedDocumentId: documentId,
    createdAt: currentTime,
  });
  await publishDocument(transaction, { ...renewal, title: notificationTitle });
}

export async function requestDueRenewals({ db, clock }) {
  const certificates = await selectCertificatesToRenew(db, { currentTime: clock.getCurrentTime() });
  for (const certificate of certificates) {
    await runInTransaction(db, (transaction) =>
      requestRenewal(transaction, { ...certificate, currentTime: clock.getCurrentTime() }),
    );
  }
}

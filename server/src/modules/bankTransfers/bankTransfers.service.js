import { differenceInDays } from 'date-fns/differenceInDays';
import { findTransferState } from './bankTransfers.repository.js';
import { renderEpcQrCode } from './epcQrCode.js';

const IBAN_CHANGE_NOTICE_DAYS = 60;

export async function getBankTransfer({ db, clock }, { userId, leaseId }) {
  const currentTime = clock.getCurrentTime();
  const state = await findTransferState(db, { userId, leaseId, currentTime });
  if (!state) return { details: null };

  const { bankAccount, balanceCents, ibanChangedAt, isPaymentInProgress } = state;
  const isIbanRecent =
    ibanChangedAt && differenceInDays(currentTime, ibanChangedAt) < IBAN_CHANGE_NOTICE_DAYS;
  const details = {
    ...bankAccount,
    beneficiaryName: bankAccount.beneficiaryName ?? state.landlordName,
    amountCents: balanceCents > 0 && !isPaymentInProgress ? balanceCents : null,
    reference: state.paymentReference,
    recentIbanChangeAt: isIbanRecent ? ibanChangedAt : null,
    isPaymentInProgress,
  };
  const qrCodeSvg = isPaymentInProgress ? null : renderEpcQrCode(details);
  return { details: { ...details, qrCodeSvg } };
}

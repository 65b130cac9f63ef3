export const PAYMENT_METHOD_ICONS = {
  card: 'credit-card-outline',
  transfer: 'bank-outline',
  cash: 'cash',
  cheque: 'checkbook',
};

export const PAYMENT_STATUS_STYLES = {
  succeeded: { tone: 'success', icon: 'check-bold' },
  pending: { tone: 'warning', icon: 'clock-outline' },
  failed: { tone: 'danger', icon: 'close-thick' },
  reversed: { tone: 'neutral', icon: 'arrow-u-left-top' },
};

/** A reversed payment keeps the status "succeeded" on the server. */
export function getDisplayStatus(payment) {
  return payment.reversal ? 'reversed' : payment.status;
}

/**
 * @param {import('../../services/apiTypes').Home} home
 * @returns {'unavailable' | 'inProgress' | 'nothingDue' | 'payable'}
 */
export function getPayability({ landlord, lease, pendingPayment, balanceCents }) {
  if (!landlord.onlinePaymentEnabled || lease.status === 'ended') return 'unavailable';

  // The user can resume their own checkout until it is submitted.
  const isResumable = pendingPayment?.isOwn && !pendingPayment.isSubmitted;
  if (pendingPayment && !isResumable) return 'inProgress';
  return balanceCents > 0 ? 'payable' : 'nothingDue';
}

/** In the order of the list's groups. */
export const DOCUMENT_TYPE_ICONS = {
  lease: 'file-document-outline',
  amendment: 'file-document-edit-outline',
  inspection: 'clipboard-check-outline',
  certificate: 'certificate-outline',
  identity: 'card-account-details-outline',
  other: 'file-outline',
};

/** `icon` replaces the type's icon while the document needs the user. */
export const DOCUMENT_STATUS_STYLES = {
  to_sign: { tone: 'warning', icon: 'draw-pen' },
  requested: { tone: 'info', icon: 'camera-outline' },
  requested_again: { tone: 'danger', icon: 'alert-circle-outline' },
  submitted: { tone: 'neutral' },
  signed: { tone: 'success' },
  accepted: { tone: 'success' },
  rejected: { tone: 'danger' },
  valid: { tone: 'success' },
  expires_soon: { tone: 'warning' },
  expired: { tone: 'danger' },
};

/** Tells apart the outcomes of a submission, which reuse "requested" and "available". */
export function getDisplayStatus({ status, rejectedAt, submittedAt }) {
  if (status === 'requested' && rejectedAt) return 'requested_again';
  if (status === 'available' && submittedAt) return 'accepted';
  return status;
}

/** Once nothing is awaited of a certificate, its expiry replaces its display status. */
export function getStatusWithExpiry(document) {
  const isSettled = document.status === 'available' || Boolean(document.signedAt);
  return isSettled && document.expiryStatus ? document.expiryStatus : getDisplayStatus(document);
}

/** A submission can be replaced until the landlord decides on it, or declines its application. */
export function canSubmitDocument({ status, needsAction, isApplicationDeclined }) {
  if (status === 'requested') return needsAction;
  return status === 'submitted' && !isApplicationDeclined;
}

/** Every query key. The first element is the resource that realtime events invalidate. */
export const queryKeys = {
  account: (userId) => ['account', userId],
  home: (leaseId) => ['home', leaseId],
  unreadCounts: () => ['home', 'unreadCounts'],
  balance: (leaseId) => ['ledger', 'balance', leaseId],
  ledger: (leaseId, year) => ['ledger', 'entries', leaseId, year],
  paidMonths: (leaseId) => ['ledger', 'paidMonths', leaseId],
  bankTransfer: (leaseId) => ['payments', 'bankTransfer', leaseId],
  payments: (leaseId) => ['payments', 'list', leaseId],
  payment: (paymentId) => ['payments', 'detail', paymentId],
  incidents: (leaseId, status) => ['incidents', 'list', leaseId, status],
  incident: (incidentId) => ['incidents', 'detail', incidentId],
  messages: (threadId) => ['messages', threadId],
  documents: (leaseId) => ['documents', 'list', leaseId],
  document: (documentId) => ['documents', 'detail', documentId],
  inspection: (inspectionId) => ['inspections', 'detail', inspectionId],
  application: () => ['application'],
  residence: (leaseId) => ['residence', 'overview', leaseId],
  announcements: (leaseId, cursor) => ['residence', 'announcements', leaseId, cursor],
  notifications: () => ['notifications'],
  fileContent: (fileKey) => ['files', 'content', fileKey],
  fileUrl: (fileKey) => ['files', 'url', fileKey],
};

/** The resources that each realtime event makes stale. */
export const RESOURCES_BY_EVENT = {
  // A change of tenants or of the lease's status affects what the user can read and do.
  'account.updated': [
    'account',
    'home',
    'incidents',
    'documents',
    'inspections',
    'residence',
    'payments',
  ],
  'application.updated': ['application'],
  'document.updated': ['home', 'documents', 'inspections', 'application'],
  'incident.updated': ['home', 'incidents'],
  'ledger.updated': ['home', 'ledger', 'payments'],
  'message.created': ['home', 'incidents', 'messages'],
  'message.read': ['home', 'incidents', 'messages'],
  'notification.created': ['home', 'notifications'],
  'notification.updated': ['home', 'notifications'],
  'payment.recorded': ['home', 'ledger', 'payments'],
  'payment.updated': ['home', 'ledger', 'payments'],
  'residence.updated': ['account', 'home', 'residence'],
};

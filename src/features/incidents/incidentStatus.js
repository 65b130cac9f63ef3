/** The statuses in order, with the incident's field that holds the time of each. */
export const STATUS_STEPS = [
  { status: 'received', timeField: 'createdAt' },
  { status: 'in_progress', timeField: 'inProgressAt' },
  { status: 'resolved', timeField: 'resolvedAt' },
];

export const STATUS_TONES = { received: 'warning', in_progress: 'info', resolved: 'success' };

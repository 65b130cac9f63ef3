import { expect, it } from 'vitest';
import { formatNotification } from '../../src/modules/notifications/notificationText.js';

it.each([
  {
    kind: 'due_soon',
    targetType: 'lease',
    details: { dueDate: '2027-01-10', amountCents: 125000 },
    expected: { title: 'Rent is due on 10 January 2027', body: '1,250.00\u00a0€ to pay' },
  },
  {
    kind: 'reply',
    targetType: 'incident',
    details: { category: 'plumbing', room: 'Kitchen' },
    expected: { title: 'New reply about your report', body: 'Plumbing' },
  },
  {
    kind: 'status',
    targetType: 'incident',
    details: { status: 'resolved', category: 'heating', room: 'Bedroom' },
    expected: { title: 'Your report is resolved', body: 'Heating' },
  },
  {
    kind: 'status',
    targetType: 'application',
    details: { status: 'under_review', title: 'Two rooms' },
    expected: { title: 'Your application is under review', body: 'Two rooms' },
  },
  {
    kind: 'document',
    targetType: 'document',
    details: { event: 'requested', title: 'Tax notice' },
    expected: { title: 'A document to send', body: 'Tax notice' },
  },
  {
    kind: 'announcement',
    targetType: 'announcement',
    details: { title: 'New bike room', residenceName: 'Les Acacias' },
    expected: { title: 'New bike room', body: 'Les Acacias' },
  },
])('formats kind $kind with targetType $targetType', ({ expected, ...notification }) => {
  const recipient = { locale: 'en', landlord: { name: 'Tilleul Gestion' } };

  expect(formatNotification(notification, recipient)).toEqual(expected);
});

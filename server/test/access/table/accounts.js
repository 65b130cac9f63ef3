import { randomUUID } from 'node:crypto';
import { inviteTenant, requestSignInCode } from '../../support/accounts.js';
import { ANY_USER, PUBLIC, TENANT_ONLY } from '../policies.js';
import { nameRecord, queryLease } from './inputs.js';

const withInvitee = { createTarget: () => inviteTenant() };

async function buildCodeVerification({ target: { email } }) {
  return { body: { email, code: await requestSignInCode(email) } };
}

export const accountRows = [
  ['getHealth', PUBLIC],
  ['requestSignInCode', PUBLIC, ({ target: { email } }) => ({ body: { email } }), withInvitee],
  ['verifySignInCode', PUBLIC, buildCodeVerification, withInvitee],
  ['createRealtimeToken', ANY_USER],
  [
    'switchAccount',
    TENANT_ONLY,
    ({ tenant: { userId } }) => ({ body: { userId } }),
    { endsSessions: true },
  ],
  ['endSession', ANY_USER, queryLease, { endsSessions: true }],
  ['getAccount', ANY_USER, queryLease],
  ['updateAccount', ANY_USER, () => ({ body: { locale: 'en' } })],
  ['getUnreadCounts', ANY_USER, queryLease],
  ['registerDevice', ANY_USER, () => ({ body: { token: randomUUID(), platform: 'ios' } })],
  ['listNotifications', ANY_USER, queryLease],
  ['markNotificationRead', TENANT_ONLY, nameRecord('notification')],
  ['markAllNotificationsRead', ANY_USER],
];

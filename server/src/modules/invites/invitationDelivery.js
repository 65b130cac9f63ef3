import { addDays } from 'date-fns/addDays';
import { enqueueJob } from '../../jobs/queue.js';
import { extendUnusedInvites } from './invites.repository.js';

export const INVITE_TTL_DAYS = 30;

export function enqueueInvitationEmail(transaction, { landlordId, inviteId }) {
  return enqueueJob(transaction, {
    name: 'send_invitation_email',
    payload: { landlordId, inviteId },
  });
}

/** E-mails the user's pending and expired invites again, each valid for INVITE_TTL_DAYS. */
export async function resendUnusedInvites(transaction, { landlordId, userId, currentTime }) {
  const expiresAt = addDays(currentTime, INVITE_TTL_DAYS);
  for (const inviteId of await extendUnusedInvites(transaction, { userId, expiresAt })) {
    await enqueueInvitationEmail(transaction, { landlordId, inviteId });
  }
}

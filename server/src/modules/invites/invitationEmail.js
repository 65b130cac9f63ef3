import { getTranslator } from '../../locales/index.js';
import { renderEmail } from '../../mail/renderEmail.js';
import { getMailRecipient } from '../users/users.service.js';
import { INVITE_TTL_DAYS } from './invitationDelivery.js';
import { findInvite } from './invites.repository.js';

export async function sendInvitationEmail(dependencies, { landlordId, inviteId }) {
  const { db, clock, mailer } = dependencies;
  const invite = await findInvite(db, {
    landlordId,
    inviteId,
    currentTime: clock.getCurrentTime(),
  });
  // The landlord can withdraw the invite before this job runs.
  if (!invite) return;

  const { email, fullName, locale, landlord } = await getMailRecipient(dependencies, invite);
  const t = getTranslator(locale, 'invites');
  const values = { email, fullName, landlordName: landlord.name, days: INVITE_TTL_DAYS };
  const content = renderEmail({
    branding: landlord,
    locale,
    heading: t('heading', values),
    paragraphs: [t(`introduction.${invite.role}`, values), t('instructions', values)],
    footer: t('footer'),
  });
  await mailer.sendMail({ to: email, subject: t('subject', values), ...content });
}

import { UnavailableError } from '../../errors.js';
import { getTranslator } from '../../locales/index.js';
import { renderEmail } from '../../mail/renderEmail.js';
import { SIGN_IN_CODE_TTL_MINUTES } from './signInCodes.js';

/** Sends during the request, because a queued job would store the code in clear text. */
export async function sendSignInCodeEmail({ mailer }, { email, landlord, locale, code }) {
  const t = getTranslator(locale, 'auth');
  const content = renderEmail({
    branding: landlord,
    locale,
    heading: t('heading'),
    paragraphs: [t('instructions', { minutes: SIGN_IN_CODE_TTL_MINUTES })],
    code,
    footer: t('footer', { landlordName: landlord.name }),
  });

  try {
    await mailer.sendMail({ to: email, subject: t('subject', { code }), ...content });
  } catch (error) {
    throw new UnavailableError('mail_unavailable', 'SMTP server did not accept the e-mail', error);
  }
}

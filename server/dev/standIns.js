import { startSmtpInbox } from './smtpInbox.js';

/** Starts the stand-ins for external services. `settings` points the production adapters at them. */
export async function startStandIns() {
  const inbox = await startSmtpInbox();
  return {
    inbox,
    settings: {
      HMAC_SECRET_KEY: 'development-secret-key-never-use-in-production',
      SMTP_URL: inbox.url,
      MAIL_FROM: 'Palier <no-reply@palier.example>',
    },
    stop: () => inbox.stop(),
  };
}

import { startFakePaymentProvider } from './paymentProvider/fakePaymentProvider.js';
import { startSmtpInbox } from './smtpInbox.js';

/**
 * Starts the stand-ins for external services. `settings` points the production adapters at them.
 * A phone reaches the server at `publicUrl`, and the stand-ins reach it at `loopbackUrl`.
 */
export async function startStandIns({ publicUrl, loopbackUrl }) {
  const inbox = await startSmtpInbox();
  const fakePaymentProvider = await startFakePaymentProvider({
    publicUrl,
    webhookUrl: `${loopbackUrl}/webhooks/payment`,
  });
  return {
    inbox,
    fakePaymentProvider,
    settings: {
      HMAC_SECRET_KEY: 'development-secret-key-never-use-in-production',
      SMTP_URL: inbox.url,
      MAIL_FROM: 'Palier <no-reply@palier.example>',
      ...fakePaymentProvider.settings,
    },
    stop: () => Promise.all([inbox.stop(), fakePaymentProvider.stop()]),
  };
}

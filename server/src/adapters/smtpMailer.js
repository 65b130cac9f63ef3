import nodemailer from 'nodemailer';

const SMTP_TIMEOUT_MS = 8000;

// A reply can quote the recipient, or a subject that holds a sign-in code, and errors are logged.
function throwWithoutReplyText(error) {
  if (!error.response) throw error;
  throw new Error(`SMTP server answered ${error.responseCode} to ${error.command}`);
}

export function createSmtpMailer({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendMail({ to, subject, text, html }) {
      await transport
        .sendMail({ from: mailFrom, to, subject, text, html })
        .catch(throwWithoutReplyText);
    },
  };
}

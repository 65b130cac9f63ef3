import { EventEmitter, once } from 'node:events';
import { callbackify } from 'node:util';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const CLOSE_TIMEOUT_MS = 100;

async function parseMessage(stream) {
  const { to, subject, text, html } = await simpleParser(stream);
  return {
    to: to.value[0].address,
    subject,
    text,
    html,
    signInCode: /^\d{6}\b/.exec(subject)?.[0],
  };
}

/** Starts an SMTP server on a free loopback port. `events` emits 'message' for each e-mail. */
export async function startSmtpInbox() {
  const messages = [];
  const events = new EventEmitter();

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: CLOSE_TIMEOUT_MS,
    onData: callbackify(async (stream, _session) => {
      const message = await parseMessage(stream);
      messages.unshift(message);
      events.emit('message', message);
    }),
  });
  // A client that is killed during a message resets its connection.
  smtpServer.on('error', (error) => console.warn(`SMTP connection failed: ${error.message}`));
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    events,
    /** Newest first. */
    listMessages: (recipient) => messages.filter((message) => message.to === recipient),
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}

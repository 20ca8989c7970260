import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer';

export function smtpMailer(url: string, from: { name: string; address: string }): Mailer {
  const isOnThisMachine = ['localhost', '127.0.0.1', '[::1]'].includes(new URL(url).hostname);
  const transport = createTransport({
    url,
    // Mail carries sign-in codes. Left alone, nodemailer goes on in clear text if STARTTLS is missing.
    requireTLS: !isOnThisMachine,
    // Well inside a job's time limit, so that a stalled server does not lead to two sends.
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 20_000,
  });
  const domain = from.address.split('@')[1];

  return {
    async send({ id, to, ...content }) {
      const recipient = { name: '', address: to };
      await transport.sendMail({ ...content, from, to: recipient, messageId: `<${id}@${domain}>` });
    },
  };
}

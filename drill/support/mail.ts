import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { vi } from 'vitest';

/** A real SMTP server on loopback, which can be told to turn everyone away. */
export async function startMailServer() {
  const inbox = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, done) =>
      done(mail.isAway ? Object.assign(new Error('Away'), { responseCode: 421 }) : undefined),
    onData(stream, { envelope }, done) {
      // A sender that is killed may leave a mail half sent.
      simpleParser(stream).then((message) => {
        inbox.push({ ...message, recipient: envelope.rcptTo[0].address });
        done();
      }, done);
    },
  });
  // A sender that is killed resets its connection.
  server.on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const mail = {
    isAway: false,
    environment: {
      SMTP_URL: `smtp://127.0.0.1:${server.server.address().port}`,
      MAIL_FROM: 'notices@example.com',
    },
    allTo: (address: string) => inbox.filter(({ recipient }) => recipient === address),
    firstTo: (address: string) => vi.waitUntil(() => mail.allTo(address)[0], { timeout: 60_000 }),
    stop: () => server.close(),
  };
  return mail;
}

import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, test } from 'vitest';
import { sendMail } from '../../modules/notices';
import { startApi } from '../../testing';

const inbox = [];
let refusals = 0;

const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  allowInsecureAuth: true,
  onAuth: ({ username, password }, _session, done) =>
    done(null, { user: password === 'p@ss' && username }),
  onRcptTo(_address, _session, done) {
    done(
      refusals-- > 0
        ? Object.assign(new Error('Try later, who@example.com'), { responseCode: 451 })
        : undefined,
    );
  },
  async onData(stream, { envelope }, done) {
    inbox.push({
      recipients: envelope.rcptTo.map((to) => to.address),
      ...(await simpleParser(stream)),
    });
    done();
  },
});
await once(smtp.listen(0, '127.0.0.1'), 'listening');
afterAll(() => smtp.close());

const SMTP_URL = `smtp://insurer:p%40ss@127.0.0.1:${smtp.server.address().port}`;
const api = await startApi({ environment: { SMTP_URL, MAIL_FROM: 'notices@example.com' } });

function send(letter, extra = {}) {
  const mail = {
    to: 'who@example.com',
    language: 'es',
    letter: { en: letter, es: letter },
    ...extra,
  };
  return api.db.transaction((transaction) => sendMail(api.context, transaction, mail));
}

test("a mail arrives whole, and a user's text stays text", async () => {
  await api.context.files.put('receipts/1.pdf', Buffer.from('%PDF'), 'application/pdf');
  const attachments = [{ filename: 'receipt.pdf', storageKey: 'receipts/1.pdf' }];
  await send(
    { subject: '王\r\nBcc: other@example.com', text: '<b>Peña</b>\n.\nend' },
    { attachments },
  );
  await api.runJobs();

  const mail = inbox.pop();
  expect(mail.recipients).toEqual(['who@example.com']);
  expect(mail.from.value).toEqual([{ name: 'Example Mutual', address: 'notices@example.com' }]);
  expect(mail.subject).toMatch(/^王 +Bcc: other@example.com$/);
  expect(mail.html).toBe(false);
  expect(mail.text).toContain('<b>Peña</b>\n.\nend\n\nExample Mutual\n¿Preguntas?');
  expect(mail.attachments[0].content.toString()).toBe('%PDF');
});

test('a refused mail is tried again, and neither the log nor the queue gives it away', async () => {
  refusals = 1;
  await send({ subject: 'Your code', text: 'It is 987654' });
  await api.runJobs();
  await api.runJobs({ early: true });

  expect(inbox.splice(0).map((mail) => mail.subject)).toEqual(['Your code']);
  const jobs = await api.context.connection.executeSql('select data, output from pgboss.job');
  expect(api.logLines.join()).toContain('job failed');
  expect(JSON.stringify([jobs.rows, api.logLines])).not.toMatch(/It is 987654|who@example/);
});

test('a mail from a transaction that was undone is never sent', async () => {
  const letter = { subject: 'Undone', text: '' };
  const undone = api.db.transaction(async (transaction) => {
    await sendMail(api.context, transaction, {
      to: 'who@example.com',
      language: 'en',
      letter: { en: letter },
    });
    transaction.rollback();
  });
  await expect(undone).rejects.toThrow();
  await api.runJobs({ early: true });
  expect(inbox).toEqual([]);
});

import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import type { Language, Translated } from '@insurance/domain/language';
import type { Context } from '../../context';
import type { Transaction } from '../../db/engine';
import type { Job } from '../../module';

export interface Letter {
  subject: string;
  /** Plain text. The insurer's name and phone number are added below it. */
  text: string;
}

interface Envelope extends Letter {
  id: string;
  to: string;
  attachments: { filename: string; storageKey: string }[];
}

export const mailJob: Job<{ sealed: string }> = {
  name: 'send-mail',
  async run({ cipher, files, mailer }, { sealed }) {
    const envelope = JSON.parse(cipher.open(sealed)) as Envelope;
    const attachments = await Promise.all(
      envelope.attachments.map(async ({ filename, storageKey }) => ({
        filename,
        content: await buffer(await files.get(storageKey)),
      })),
    );
    await mailer.send({ ...envelope, attachments });
  },
};

const questions: Translated = { en: 'Questions? Call', es: '¿Preguntas? Llame al' };

/** Sends a mail once the transaction commits, trying again for days if it has to. */
export async function sendMail(
  { cipher, insurer, jobs }: Context,
  transaction: Transaction,
  mail: { to: string; language: Language; letter: Translated<Letter> } & Partial<
    Pick<Envelope, 'attachments'>
  >,
) {
  const { to, language, attachments = [] } = mail;
  const { subject, text } = mail.letter[language];
  const signed = `${text}\n\n${insurer.name}\n${questions[language]} ${insurer.phones.service}.\n`;
  const envelope: Envelope = { id: randomUUID(), to, subject, text: signed, attachments };
  // A mail can hold a sign-in code, and finished jobs stay in their table for days.
  await jobs.enqueue(transaction, mailJob, { sealed: cipher.seal(JSON.stringify(envelope)) });
}

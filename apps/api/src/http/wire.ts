/** Pieces of route schemas. In a reply, an instant is a `z.date()`. */
import { safeFilename } from '@insurance/domain/filename';
import { languages } from '@insurance/domain/language';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';

/** In lower case, as the database gives it back. */
export const recordId = z.guid().toLowerCase();

export const idParams = z.object({ id: recordId });

export const moneyOut = z.string().meta({ description: 'US dollars', examples: ['120.00'] });

export const dateOut = z.string().meta({ format: 'date' });

export const languageOut = z.enum(languages).describe('The language to write to the customer in');

export const noContent = z.undefined().describe('Done');

/** A reply that is a file. Send it with `sendFile`. */
export function fileOut(contentType: string) {
  const schema = z.unknown().meta({ type: 'string', format: 'binary' });
  return { description: 'The file', content: { [contentType]: { schema } } };
}

/** `filename` is reduced to safe characters, so it may come from a user. */
export function sendFile(
  reply: FastifyReply,
  content: unknown,
  contentType: string,
  filename: string,
) {
  return reply
    .type(contentType)
    .header('Content-Disposition', `inline; filename="${safeFilename(filename)}"`)
    .send(content);
}

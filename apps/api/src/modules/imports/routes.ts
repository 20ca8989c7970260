import type { IncomingMessage } from 'node:http';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { attemptOf } from '../../http/idempotency';
import { Problem } from '../../http/problem';
import { importFile, importResultSchema, tooManyBytes } from './import-file';
import { kindNames, kinds } from './kinds';
import { LONGEST_UPLOAD_PAUSE_MS, MOST_BYTES, MOST_MEGABYTES, MOST_ROWS } from './limits';

const columnLists = kindNames.map((name) => {
  const { columns, optionalColumns } = kinds[name];
  const [required, optional] = [columns, optionalColumns].map((set) => Object.keys(set).join(', '));
  return `- **${name}**: ${required}; optionally ${optional}`;
});

const description = `Adds and updates, all of the file or none of it. A 422 lists \`errors\` by line
and column. A file may have ${MOST_MEGABYTES} MB and ${MOST_ROWS.toLocaleString('en-US')} rows.

${columnLists.join('\n')}`;

const flag = (meaning: string) => z.stringbool().optional().describe(meaning);

/** Gives up on a sender that has gone quiet, and leaves the socket open for a refusal. */
async function* bodyOf(message: IncomingMessage): AsyncIterable<Buffer> {
  const patience = setTimeout(() => message.destroy(), LONGEST_UPLOAD_PAUSE_MS);
  try {
    for await (const chunk of message.iterator({ destroyOnReturn: false })) {
      patience.refresh();
      yield chunk as Buffer;
    }
  } catch {
    throw new Problem('bad_request');
  } finally {
    clearTimeout(patience);
  }
}

export function importRoutes(api: Api, context: Context) {
  // Clients label CSV in many ways, so any body is taken, and left unread for the importer.
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', (request, _payload, done) => {
    const isForm = request.headers['content-type']?.startsWith('multipart/');
    done(isForm ? new Problem('unsupported_media_type') : null, '');
  });

  api.post(
    '/imports/:kind',
    {
      config: { access: ['integration', 'admin'], idempotencyKey: 'optional' },
      schema: {
        summary: 'Import a CSV file into the book',
        description,
        params: z.object({ kind: z.enum(kindNames) }),
        // Strict, because a misspelled dryRun would otherwise write.
        querystring: z.strictObject({
          dryRun: flag('Check and count, but write nothing'),
          skipReferences: flag('In a dry run: allow policies and vehicles that the book lacks'),
        }),
        consumes: ['text/csv'],
        body: z.unknown().meta({ type: 'string', format: 'binary' }),
        response: { 200: importResultSchema },
      },
    },
    async (request) => {
      if (Number(request.headers['content-length']) > MOST_BYTES) throw tooManyBytes();
      return importFile(context, request.params.kind, bodyOf(request.raw), {
        ...request.query,
        caller: request.caller,
        attemptFor: (digest) => attemptOf(request, digest),
      });
    },
  );
}

import { createHash } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import { only } from '../../db/engine';
import { auditEntries } from '../../db/schema/audit';
import type { Caller } from '../../http/caller';
import { createOnce, madeEarlier, type Attempt } from '../../http/idempotency';
import { Problem } from '../../http/problem';
import { audit } from '../audit';
import { challengesJob } from '../payments';
import { openSpool, type Spool } from './file/spool';
import type { KindName } from './kinds';
import { MOST_BYTES, MOST_MEGABYTES } from './limits';
import { prepare } from './prepare';
import { admit } from './turns';
import { write, type WriteOptions } from './write';

export const importResultSchema = z
  .object({
    created: z.int(),
    updated: z.int(),
    unchanged: z.int().describe('With repeated rows, and those older than what is stored'),
  })
  .meta({ id: 'ImportResult' });
export type ImportResult = z.infer<typeof importResultSchema>;

type Chunk = string | Uint8Array;
type Source = string | Iterable<Chunk> | AsyncIterable<Chunk>;

interface Options extends WriteOptions {
  caller?: Caller;
  /** What makes this import a repeat of an earlier one, given the digest of its file. */
  attemptFor?: (digest: Uint8Array) => Attempt | undefined;
}

export const tooManyBytes = () =>
  new Problem('import_too_large', { values: { limit: `${MOST_MEGABYTES} MB` } });

async function receive(source: Source, file: Spool): Promise<Uint8Array> {
  const digest = createHash('sha256');
  let size = 0;
  for await (const chunk of typeof source === 'string' ? [source] : source) {
    size += Buffer.byteLength(chunk);
    if (size > MOST_BYTES) throw tooManyBytes();
    digest.update(chunk);
    await file.append(chunk);
  }
  return digest.digest();
}

async function withSpool<Result>(work: (spool: Spool) => Promise<Result>): Promise<Result> {
  const spool = await openSpool();
  return work(spool).finally(() => spool.close());
}

/** Returns the id under which the audit trail has the outcome. */
async function load(
  context: Context,
  kind: KindName,
  file: Spool,
  options: Options,
  attempt?: Attempt,
) {
  const { caller = { kind: 'integration' }, dryRun } = options;
  const isServer = Boolean(context.settings.DATABASE_URL);
  const { id } = await withSpool(async (rows) => {
    const prepared = await prepare(context, kind, file, rows);
    return createOnce(context.db, attempt, async (transaction, importId) => {
      const result = await write(transaction, prepared, options, isServer);
      const billsMayHaveFallen = kind === 'policies' && !dryRun && result.updated > 0;
      if (billsMayHaveFallen) await context.jobs.enqueue(transaction, challengesJob, {});
      const action = dryRun ? 'book.checked' : 'book.imported';
      await audit(transaction, caller, action, importId, { kind, ...result });
    });
  });
  return id;
}

/**
 * Imports all of a CSV file, or throws a `Problem` and imports none of it. The file is received
 * and checked on disk first, so neither a slow sender nor a long file keeps the database waiting.
 */
export async function importFile(
  context: Context,
  kind: KindName,
  source: Source,
  options: Options = {},
): Promise<ImportResult> {
  const { db } = context;
  const id = await admit(context, (inTurn) =>
    withSpool(async (file) => {
      const digest = await receive(source, file);
      const attempt = options.attemptFor?.(digest);
      const earlier = await madeEarlier(db, attempt);
      return earlier ?? inTurn(() => load(context, kind, file, options, attempt));
    }),
  );
  const entry = only(await db.select().from(auditEntries).where(eq(auditEntries.subjectId, id)));
  return importResultSchema.parse(entry.detail);
}

/** No record is ever without its file, and no file outlasts its use, wherever a process dies. */
import { inArray } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Transaction } from '../../db/engine';
import { looseFiles } from '../../db/schema/files';
import { Problem } from '../../http/problem';
import { discardLoose } from './deletion';

interface NewFile {
  storageKey: string;
  bytes: Uint8Array;
  type: string;
}

/** Far longer than any request lasts. */
const TIME_TO_COMMIT_MS = 3_600_000;

/** Stores files that are deleted once `lifeMs` has passed, unless they are kept before. */
export async function storeForNow({ db, files }: Context, newFiles: NewFile[], lifeMs: number) {
  const deleteAt = new Date(Date.now() + lifeMs);
  await db.insert(looseFiles).values(newFiles.map(({ storageKey }) => ({ storageKey, deleteAt })));
  await Promise.all(
    newFiles.map(({ storageKey, bytes, type }) => files.put(storageKey, bytes, type)),
  );
}

/** Call it in the transaction that writes the record which points to these files. */
export async function keepFiles(transaction: Transaction, keys: string[]) {
  const kept = await transaction
    .delete(looseFiles)
    .where(inArray(looseFiles.storageKey, keys))
    .returning();
  if (kept.length < keys.length) throw new Problem('unavailable');
}

/** Stores files and then runs `commit`. Those that it did not keep go again, however it ended. */
export async function withStoredFiles<Result>(
  context: Context,
  newFiles: NewFile[],
  commit: () => Promise<Result>,
): Promise<Result> {
  await storeForNow(context, newFiles, TIME_TO_COMMIT_MS);
  try {
    return await commit();
  } finally {
    const keys = newFiles.map(({ storageKey }) => storageKey);
    await discardLoose(context, keys).catch((err: unknown) => {
      context.log.warn({ err }, 'files are left for the sweep');
    });
  }
}

import { inArray, lte } from 'drizzle-orm';
import type { Context } from '../../context';
import { looseFiles } from '../../db/schema/files';
import type { Job } from '../../module';

const BATCH_SIZE = 200;

export const deleteFileJob: Job<{ storageKey: string }> = {
  name: 'delete-document-file',
  run: ({ files }, { storageKey }) => files.delete(storageKey),
};

/** Has those files deleted that are still loose. It waits for a transaction that is keeping one. */
export function discardLoose({ db, jobs }: Context, keys: string[]) {
  return db.transaction(async (transaction) => {
    const loose = await transaction
      .delete(looseFiles)
      .where(inArray(looseFiles.storageKey, keys))
      .returning({ storageKey: looseFiles.storageKey });
    for (const file of loose) await jobs.enqueue(transaction, deleteFileJob, file);
  });
}

/** Reads only the files that are due, and never lists the store. */
export const sweepFilesJob: Job = {
  name: 'sweep-files',
  everySeconds: 3600,
  timeLimitSeconds: 600,
  async run(context) {
    const isDue = lte(looseFiles.deleteAt, new Date());
    for (;;) {
      const due = await context.db.select().from(looseFiles).where(isDue).limit(BATCH_SIZE);
      if (due.length === 0) return;
      const keys = due.map(({ storageKey }) => storageKey);
      await discardLoose(context, keys);
    }
  },
};

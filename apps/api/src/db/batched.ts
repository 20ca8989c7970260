import DataLoader from 'dataloader';

/** A larger crowd is split, so that the database works on one part while we answer another. */
const LARGEST_BATCH = 20;

/**
 * Makes one query for all who ask within a turn of the event loop, since a round trip costs far
 * more than a row. Nothing is kept, so each answer is read after it was asked for. `readAll`
 * answers in the order of its keys, and they fail together, so no key may be able to break it.
 */
export function batched<Key, Answer>(readAll: (keys: readonly Key[]) => Promise<Answer[]>) {
  const loader = new DataLoader(readAll, {
    cache: false,
    maxBatchSize: LARGEST_BATCH,
    // By default a batch would leave before the next socket is read.
    batchScheduleFn: (send) => setImmediate(send),
  });
  return (key: Key) => loader.load(key);
}

import type { Context } from '../../context';
import { Problem } from '../../http/problem';
import { MOST_OPEN_IMPORTS } from './limits';

type InTurn = <Result>(work: () => Promise<Result>) => Promise<Result>;

const queues = new WeakMap<Context, { open: number; last: Promise<unknown> }>();

/**
 * Lets an import in, unless too many are open. They wait for each other here, through `inTurn`,
 * so that however many there are, they take one database connection between them.
 */
export async function admit<Result>(context: Context, work: (inTurn: InTurn) => Promise<Result>) {
  const queue = queues.get(context) ?? { open: 0, last: Promise.resolve() };
  queues.set(context, queue);
  if (queue.open >= MOST_OPEN_IMPORTS) throw new Problem('unavailable', { retryAfterSeconds: 30 });

  queue.open++;
  try {
    return await work((step) => {
      const result = queue.last.then(step);
      queue.last = result.catch(() => undefined);
      return result;
    });
  } finally {
    queue.open--;
  }
}

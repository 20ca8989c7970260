import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import { driverOf, type Connection, type Transaction } from './engine';

export interface JobKind<Payload> {
  name: string;
  /** Also queues itself this often, once among all processes, and at the first start in a period. */
  everySeconds?: number;
  /** How long a run may take before it counts as lost and is given to another process. */
  timeLimitSeconds?: number;
  /** Never set: it ties a kind of job to the type of its payload. */
  payload?: Payload;
}

export type Worker = JobKind<unknown> & { work(payload: unknown): Promise<void> };
export type JobQueue = Awaited<ReturnType<typeof openJobQueue>>;

const POLL_MS = 1000;
const BATCH_SIZE = 4;
/** Waits that double from two seconds: the last try comes about two days after the first. */
const RETRIES = { retryLimit: 16, retryDelay: 2, retryBackoff: true };

export async function openJobQueue(connection: Connection, log: Logger) {
  const boss = new PgBoss({
    db: connection as PgBoss.Db,
    schedule: false,
    maintenanceIntervalSeconds: 20,
    archiveCompletedAfterSeconds: 86_400,
    deleteAfterDays: 7,
  });
  boss.on('error', (err) => log.error({ err }, 'job queue failed'));
  await connection.alone(() => boss.start());

  const stopping = new AbortController();
  const loops: Promise<void>[] = [];
  const timeLimit = (kind: JobKind<unknown>) => ({ expireInSeconds: kind.timeLimitSeconds ?? 60 });

  /** Runs the jobs of one kind that are due, and says how many there were. */
  async function runBatch(worker: Worker, options?: { ignoreStartAfter: boolean }) {
    const jobs = await boss.fetch(worker.name, {
      batchSize: BATCH_SIZE,
      priority: false,
      ...options,
    });
    await Promise.all(
      jobs.map(async ({ id, data }) => {
        try {
          await worker.work(data);
        } catch (err) {
          log.error({ err, job: worker.name, jobId: id }, 'job failed');
          return boss.fail(worker.name, id);
        }
        return boss.complete(worker.name, id);
      }),
    );
    return jobs.length;
  }

  // pg-boss's own workers rest after every batch, fail a batch as one, and end the process if the
  // database is away when a job completes.
  async function keepWorking(worker: Worker) {
    const { signal } = stopping;
    let lastPeriod: number | undefined;
    while (!signal.aborted) {
      try {
        const period = worker.everySeconds && Math.floor(Date.now() / 1000 / worker.everySeconds);
        if (period !== lastPeriod) {
          const once = { singletonSeconds: worker.everySeconds, retryLimit: 2, retryDelay: 10 };
          await boss.send(worker.name, {}, { ...once, ...timeLimit(worker) });
          lastPeriod = period;
        }
        if ((await runBatch(worker)) > 0) continue;
      } catch (err) {
        log.error({ err, job: worker.name }, 'job queue failed');
      }
      await sleep(POLL_MS, undefined, { signal }).catch(() => undefined);
    }
  }

  return {
    runBatch,

    async declare(kinds: JobKind<unknown>[]) {
      const known = new Set((await boss.getQueues()).map((queue) => queue.name));
      for (const { name } of kinds) if (!known.has(name)) await boss.createQueue(name);
    },

    /** The job exists if, and only if, the transaction commits. */
    async enqueue<Payload extends object>(
      transaction: Transaction,
      kind: JobKind<Payload>,
      payload: NoInfer<Payload>,
      { afterSeconds = 0 } = {},
    ) {
      const driver = driverOf(transaction);
      const db = { executeSql: driver.query.bind(driver) } as PgBoss.Db;
      const options = { db, startAfter: afterSeconds, ...RETRIES, ...timeLimit(kind) };
      if (!(await boss.send(kind.name, payload, options))) {
        throw new Error(`No module lists the job "${kind.name}"`);
      }
    },

    async countUnfinished() {
      const { rows } = await connection.executeSql(
        `select name, state, count(*)::int from pgboss.job
         where state in ('created', 'retry', 'failed') group by name, state`,
      );
      return rows as { name: string; state: string; count: number }[];
    },

    start(workers: Worker[]) {
      // Each resting worker listens for the stop.
      setMaxListeners(workers.length, stopping.signal);
      loops.push(...workers.map(keepWorking));
    },

    /** Lets running jobs finish, and takes no more. */
    async stop() {
      stopping.abort();
      await Promise.all(loops);
      await boss.stop({ graceful: false, close: false });
    },
  };
}

import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { afterAll, afterEach, vi } from 'vitest';
import { buildApp } from '../app';
import { closeContext, openContext } from '../context';
import { demoNotices } from '../db/schema/notices';
import { users } from '../db/schema/users';
import { hashOf } from '../http/caller';
import { createLog } from '../log';
import type { Job } from '../module';
import { hashPassword, startSession } from '../modules/sessions';
import { readSettings } from '../settings';
import { declareJobs, seedDemo } from '../setup';
import { addPolicy } from './book';
import { createClient } from './client';
import { emptyDatabase, restore } from './database';

export { isOnServer } from './database';
export type { TestClient } from './client';
export type TestApi = Awaited<ReturnType<typeof startApi>>;

export const testPassword = 'a long test password';
export const isFullSize = process.env.FULL_SIZE === '1';

/** Moves the API's clock on, until the end of the test. */
export function travel({ days = 0, minutes = 0, seconds = 0 }) {
  const now = Date.now() + ((days * 1440 + minutes) * 60 + seconds) * 1000;
  vi.useRealTimers();
  vi.useFakeTimers({ toFake: ['Date'], now, shouldAdvanceTime: true });
}

/** The real API on a database of its own. Await it once, at the top of a test file. */
export async function startApi({ demo = false, environment = {}, adapters = {}, dump = '' } = {}) {
  const database = await emptyDatabase();
  if (dump) await restore(database.environment, dump);
  const settings = readSettings({ ...database.environment, LOG_LEVEL: 'info', ...environment });
  const logLines: string[] = [];
  const log = createLog(settings, {
    write(line) {
      logLines.push(line);
      if (line.includes('"level":50')) console.error(line);
    },
  });
  const context = Object.assign(await openContext(settings, log), adapters);
  const workers = await declareJobs(context);
  if (demo) await seedDemo(context);
  const app = await buildApp(context);
  const passwordHash = await hashPassword(testPassword);
  const { db } = context;

  afterEach(() => void vi.useRealTimers());
  afterAll(async () => {
    await app.close();
    await closeContext(context);
    await database.drop();
  });

  /** A new session for a user, on a new device. */
  async function signIn(user) {
    const device = createClient(app);
    const session = await startSession(db, user, { device: hashOf(device.deviceId) });
    return { ...device.withToken(session.accessToken), user, refreshToken: session.refreshToken };
  }

  async function addUser(values) {
    const defaults = { email: `${randomUUID()}@example.com`, passwordHash };
    const [user] = await db
      .insert(users)
      .values({ ...defaults, ...values })
      .returning();
    return signIn(user);
  }

  /** Runs queued jobs until none is left. With `early`, also those that are waiting for later. */
  async function runJobs({ early = false } = {}) {
    for (let round = 0; round < 1000; round++) {
      // PGlite reads the test's clock, which moves in steps, and a job is due only after its time.
      if (vi.isFakeTimers()) vi.setSystemTime(Date.now() + 1);
      let count = 0;
      for (const worker of workers) {
        count += await context.jobs.runBatch(worker, { ignoreStartAfter: early && round === 0 });
      }
      if (count === 0) return;
    }
  }

  async function sent(channel, recipient: string) {
    await runJobs();
    const isTheirs = and(eq(demoNotices.channel, channel), eq(demoNotices.recipient, recipient));
    return db.select().from(demoNotices).where(isTheirs).orderBy(demoNotices.createdAt);
  }

  return {
    app,
    context,
    db,
    logLines,
    signIn,
    runJobs,
    runPeriodic: (job: Job) => job.run(context, {}),
    mailTo: (address: string) => sent('mail', address),
    pushesTo: (pushToken: string) => sent('push', pushToken),
    addPolicy: (changes = {}) => addPolicy(context, changes),
    visitor: () => createClient(app),
    integration: createClient(app, context.integrationKey),
    handler: () => addUser({ role: 'handler', name: 'Test Handler' }),
    admin: () => addUser({ role: 'admin', name: 'Test Admin' }),

    /** A signed-in customer with one policy. */
    async customer(policyChanges = {}) {
      const policy = await addPolicy(context, policyChanges);
      const { customerId, holderName: name, holderEmail } = policy;
      const email = holderEmail ?? `${randomUUID()}@example.com`;
      return { ...(await addUser({ role: 'customer', customerId, name, email })), policy };
    },
  };
}

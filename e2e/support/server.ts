import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { demoPassword } from '@insurance/domain/demo';
import { expect } from '@playwright/test';
import { and, desc, eq } from 'drizzle-orm';
import { demoNotices } from '../../apps/api/src/db/schema/notices';
import { rateLimits } from '../../apps/api/src/db/schema/requests';
import { users } from '../../apps/api/src/db/schema/users';
import { hashPassword } from '../../apps/api/src/modules/sessions';
import { startServer } from '../../apps/api/src/server';
import { readSettings } from '../../apps/api/src/settings';
import { addPolicy } from '../../apps/api/src/testing/book';

export type DemoServer = Awaited<ReturnType<typeof startDemoServer>>;

/** The real server with the demo's data, in this process, so that a test can add records of its own. */
export async function startDemoServer() {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'insurance-e2e-'));
  const server = await startServer(readSettings({ DATA_DIR, PORT: '0' }));
  const { context } = server;
  const { db, publicUrl: url } = context;
  const passwordHash = await hashPassword(demoPassword);

  /** Calls the API, as the insurer's systems unless given a `token`, and expects it to agree. */
  async function call(
    method: string,
    path: string,
    body?,
    token: string | null = context.integrationKey,
  ) {
    const isCsv = typeof body === 'string';
    const response = await fetch(`${url}/api/v1${path}`, {
      method,
      headers: {
        'X-Device-Id': randomUUID(),
        'Idempotency-Key': randomUUID(),
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(body && { 'Content-Type': isCsv ? 'text/csv' : 'application/json' }),
      },
      body: isCsv ? body : JSON.stringify(body),
    });
    const text = await response.text();
    expect(response.ok, `${method} ${path}: ${text}`).toBe(true);
    return text ? JSON.parse(text) : undefined;
  }

  /** An account with the demo's password, for a customer who is in the book. */
  async function addAccount(customer: { customerId: string; name: string; email: string }) {
    await db.insert(users).values({ ...customer, role: 'customer', passwordHash });
  }

  return {
    url,
    context,
    call,
    addAccount,
    addPolicy: (changes = {}) => addPolicy(context, changes),

    /** A customer with the demo's password and one policy, for a test that changes things. */
    async addCustomer(policyChanges = {}) {
      const policy = await addPolicy(context, policyChanges);
      const { customerId, holderName: name, holderEmail: email } = policy;
      await addAccount({ customerId, name, email });
      return { email, policy };
    },

    async tokenOf(email: string): Promise<string> {
      return (await call('POST', '/auth/sign-in', { email, password: demoPassword }, null))
        .accessToken;
    },

    /** Waits for a mail to an address whose subject matches, and returns the latest. */
    async mailTo(address: string, subject = /./) {
      const latest = async () => {
        const isTheirs = and(eq(demoNotices.channel, 'mail'), eq(demoNotices.recipient, address));
        const mails = await db
          .select()
          .from(demoNotices)
          .where(isTheirs)
          .orderBy(desc(demoNotices.createdAt));
        return mails.find((mail) => subject.test(mail.title));
      };
      await expect.poll(latest).toBeDefined();
      return latest();
    },

    /** Every browser here has one address, so one test's tries must not count against the next. */
    forgetLimits: () => db.delete(rateLimits),

    async close() {
      await server.close();
      await rm(DATA_DIR, { recursive: true, force: true });
    },
  };
}

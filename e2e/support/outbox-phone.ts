/** The app's real outbox on real SQLite, in a phone whose network and process can be made to fail. */
import { randomBytes, randomUUID } from 'node:crypto';
import { ApiError, createApiClient } from '@insurance/api-client';
import Database from 'better-sqlite3';
import type { TestApi } from '../../apps/api/src/testing';
import { createOutbox } from '../../apps/mobile/src/services/outbox/outbox';
import { migrations } from '../../apps/mobile/src/services/storage/migrations';

export const mishaps = ['none', 'dropped', 'reply lost', '500', '500 after saving', '401'] as const;

export function createPhone(api: TestApi) {
  const disk = new Database(':memory:');
  for (const statement of migrations.flat()) disk.exec(statement);
  const deviceId = randomUUID();
  const remoteAddress = `127.${randomBytes(3).join('.')}`;
  const inFlight: Promise<unknown>[] = [];

  const phone = {
    photos: new Map<string, Buffer>(),
    session: null as { accountId: string; token: string } | null,
    online: true,
    /** What happens to the next requests. */
    mishaps: [] as (typeof mishaps)[number][],
    /** The app is killed after this many more reads, writes and requests. */
    stepsToLive: Infinity,
    /** Idempotency keys, in the order in which the API first accepted them. */
    arrivals: new Set<string>(),
    app: launch(),

    /** Waits for something that the app does, or for the app to be killed and launched again. */
    async run(work: (outbox: ReturnType<typeof createOutbox>) => Promise<unknown>) {
      const { outbox, killed } = phone.app;
      await Promise.race([work(outbox), killed]);
    },
    queued: () => disk.prepare('SELECT id, lane, kind, parked FROM outbox ORDER BY position').all(),
    quiet: () => Promise.all(inFlight),
  };

  async function reachApi(request: Request, token: string | null) {
    const key = request.headers.get('Idempotency-Key');
    const reply = await api.app.inject({
      method: request.method,
      url: new URL(request.url).pathname,
      headers: {
        ...Object.fromEntries(request.headers),
        'x-device-id': deviceId,
        ...(token && { authorization: `Bearer ${token}` }),
      },
      payload: Buffer.from(await request.arrayBuffer()),
      remoteAddress,
    });
    if (reply.statusCode === 201) phone.arrivals.add(key);
    return new Response(reply.body, { status: reply.statusCode });
  }

  async function send(caller, request: Request) {
    const { session } = phone;
    if (caller.accountId && caller.accountId !== session?.accountId) {
      throw new ApiError('refused', { status: 401, code: 'unauthorized' });
    }
    const mishap = phone.online ? phone.mishaps.shift() : 'dropped';
    const serverError = Response.json({ status: 500, code: 'internal' }, { status: 500 });
    if (mishap === 'dropped') throw new ApiError('unreachable');
    if (mishap === '500') return serverError;

    const accountToken = mishap === '401' ? 'expired' : session?.token;
    const arrival = reachApi(request, caller.accountId ? accountToken : caller.token);
    inFlight.push(arrival);
    const response = await arrival;
    if (response.status === 401 && phone.session === session) phone.session = null;
    if (mishap === 'reply lost') throw new ApiError('timeout');
    return mishap === '500 after saving' ? serverError : response;
  }

  function launch() {
    let alive = true;
    let onKilled: () => void;
    const killed = new Promise<void>((resolve) => (onKilled = resolve));

    /** A killed app takes no further step, and never hears how its last one ended. */
    async function mayGoOn() {
      if (alive && phone.stepsToLive-- <= 0) {
        alive = false;
        phone.stepsToLive = Infinity;
        phone.app = launch();
        onKilled();
      }
      if (!alive) await new Promise(() => {});
    }

    const step =
      (work) =>
      async (...parameters) => {
        await mayGoOn();
        try {
          return await work(...parameters);
        } finally {
          await mayGoOn();
        }
      };

    const outbox = createOutbox({
      query: step((sql: string, values = []) => {
        const statement = disk.prepare(sql);
        return sql.startsWith('SELECT') ? statement.all(values) : statement.run(values);
      }),
      apiAs: (caller) =>
        createApiClient(
          'http://localhost',
          step((request) => send(caller, request)),
        ),
      readPhoto: step((id) => new Blob([phone.photos.get(id)])),
      removePhoto: step((id) => phone.photos.delete(id)),
    });
    return { outbox, killed };
  }

  return phone;
}

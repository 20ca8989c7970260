import { IDLE_LIMIT_MS } from '@insurance/domain/session';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../../context';
import { sessions, users } from '../../db/schema/users';
import { bearerOf } from '../../http/access';
import { hashOf, type Caller } from '../../http/caller';
import { Problem } from '../../http/problem';
import { findGuest } from './guest-tokens';
import { tokenPrefixes } from './tokens';

/** Activity is noted at most this often, so that a screen's burst of reads makes one write. */
const ACTIVITY_STEP_MS = 10_000;

/** Polls say that they are polls, so that a phone left on a table still times out. */
const isBackground = (request: FastifyRequest) => 'x-background' in request.headers;

/** Finds who sent a request. Nothing is cached, so a sign-out holds at once in every process. */
export function callerIdentifier({ db, integrationKey, settings }: Context) {
  const integrationHash = hashOf(integrationKey);
  const roadsideHash = settings.ROADSIDE_API_KEY && hashOf(settings.ROADSIDE_API_KEY);
  const sessionByToken = db
    .select({
      sessionId: sessions.id,
      lastActiveAt: sessions.lastActiveAt,
      userId: users.id,
      name: users.name,
      role: users.role,
      customerId: users.customerId,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.accessHash, sql.placeholder('hash')), isNull(users.disabledAt)))
    .prepare('session_by_token');

  async function findUser(hash: string, isActivity: boolean): Promise<Caller | undefined> {
    const [session] = await sessionByToken.execute({ hash });
    if (!session) return;

    const { sessionId, userId, name, role, customerId } = session;
    const idleMs = Date.now() - session.lastActiveAt.getTime();
    if (idleMs >= IDLE_LIMIT_MS) return;
    if (isActivity && idleMs >= ACTIVITY_STEP_MS) {
      await db.update(sessions).set({ lastActiveAt: new Date() }).where(eq(sessions.id, sessionId));
    }
    if (role !== 'customer') return { kind: role, userId, sessionId, name };
    return customerId ? { kind: role, userId, sessionId, name, customerId } : undefined;
  }

  return async (request: FastifyRequest): Promise<Caller> => {
    if (request.headers.authorization === undefined) return { kind: 'visitor' };

    const token = bearerOf(request) ?? '';
    const hash = hashOf(token);
    if (hash === integrationHash) return { kind: 'integration' };
    if (hash === roadsideHash) return { kind: 'roadside' };

    const caller = token.startsWith(tokenPrefixes.guest)
      ? await findGuest(db, token)
      : await findUser(hash, !isBackground(request));
    if (!caller) throw new Problem('unauthorized');
    return caller;
  };
}

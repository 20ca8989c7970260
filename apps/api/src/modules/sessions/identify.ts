import type { FastifyRequest } from 'fastify';
import type { Context } from '../../context';
import { bearerOf } from '../../http/access';
import { hashOf, type Caller } from '../../http/caller';
import { Problem } from '../../http/problem';
import { findGuest } from './guest-tokens';
import { liveSessionFinder } from './live-session';
import { tokenPrefixes } from './tokens';

/** Polls say that they are polls, so that a phone left on a table still times out. */
const isBackground = (request: FastifyRequest) => 'x-background' in request.headers;

/** Finds who sent a request. Nothing is cached, so a sign-out holds at once in every process. */
export function callerIdentifier({ db, integrationKey, settings }: Context) {
  const integrationHash = hashOf(integrationKey);
  const roadsideHash = settings.ROADSIDE_API_KEY && hashOf(settings.ROADSIDE_API_KEY);
  const findSession = liveSessionFinder(db);

  async function findUser(hash: string, isActivity: boolean): Promise<Caller | undefined> {
    const session = await findSession({ hash, isActivity });
    if (!session) return;

    const { sessionId, userId, name, role, customerId } = session;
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

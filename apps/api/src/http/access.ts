import type { FastifyRequest } from 'fastify';
import type { Api } from './api';
import type { Caller } from './caller';
import { Problem } from './problem';

/**
 * Who may call a route. `public` ignores any token. A `visitor` is a caller who sends none: a dead
 * token is a 401 even there, so that a customer's report is never filed as a stranger's. An admin
 * may do whatever a handler may.
 */
export type Access = 'public' | Caller['kind'][];

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
}

export function bearerOf(request: FastifyRequest): string | undefined {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

/** Closes every route to all but the callers that it declares, before its body is read. */
export function guardRoutes(api: Api, identify: (request: FastifyRequest) => Promise<Caller>) {
  api.decorateRequest('caller');

  api.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.access) throw new Error(`${String(method)} ${url} must declare who may call it`);
  });

  api.addHook('onRequest', async (request) => {
    const { access = 'public' } = request.routeOptions.config;
    if (access === 'public') {
      request.caller = { kind: 'visitor' };
      return;
    }
    request.caller = await identify(request);
    const { kind } = request.caller;
    if (access.includes(kind) || (kind === 'admin' && access.includes('handler'))) return;
    throw new Problem(kind === 'visitor' ? 'unauthorized' : 'forbidden');
  });
}

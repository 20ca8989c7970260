import { randomUUID } from 'node:crypto';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { Context } from './context';
import { translateDemoTexts } from './demo-texts';
import { guardRoutes } from './http/access';
import { API_PREFIX, type Api } from './http/api';
import { serveAppLinks } from './http/app-links';
import { replyWithProblem } from './http/errors';
import { collectOperations, serveReference } from './http/openapi';
import { securePages, servePages } from './http/pages';
import { Problem } from './http/problem';
import { serialiseReplies } from './http/serialise';
import { refuseUnstorableInput } from './http/storable';
import { modules } from './modules';
import { describeDeployment } from './modules/deployment';
import { callerIdentifier } from './modules/sessions';

const LARGEST_JSON_BYTES = 100_000;
/** Room for the largest import on a slow link. Fastify's default is no limit. */
const LONGEST_UPLOAD_MS = 30 * 60_000;
/** About a second's work. Past it, a quick 503 serves callers better than a longer queue. */
const MOST_WAITING_QUERIES = 500;

const API_HEADERS = {
  // How the apps tell our answer from a Wi-Fi login page's.
  'X-Insurer-Api': '1',
  'Cache-Control': 'no-store',
  'X-Content-Type-Options': 'nosniff',
  'Content-Security-Policy': "default-src 'none'; frame-ancestors 'none'",
};

/** The whole HTTP application, not yet listening. */
export async function buildApp(context: Context): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: context.log as FastifyBaseLogger,
    // Fastify's own lines hold the URL, whose query can hold an address or a position.
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    trustProxy: context.settings.TRUST_PROXY ?? false,
    bodyLimit: LARGEST_JSON_BYTES,
    requestTimeout: LONGEST_UPLOAD_MS,
    frameworkErrors: replyWithProblem,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serialiseReplies);
  app.setErrorHandler(replyWithProblem);
  app.setNotFoundHandler((request, reply) => {
    return replyWithProblem(new Problem('not_found'), request, reply.headers(API_HEADERS));
  });
  app.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request;
    const ms = Math.round(reply.elapsedTime);
    request.log.info({ method, route: routeOptions.url, status: reply.statusCode, ms }, 'request');
    done();
  });

  await collectOperations(app);
  await app.register((api: Api) => serveApi(api, context), { prefix: API_PREFIX });
  await app.register(async (pages) => {
    await securePages(pages, context.settings);
    serveAppLinks(pages, context.settings);
    await serveReference(pages);
    await servePages(pages, describeDeployment(context));
  });
  return app;
}

async function serveApi(api: Api, context: Context) {
  api.addHook('onRequest', (request, reply, done) => {
    reply.headers(API_HEADERS).header('X-Request-Id', request.id);
    const isOverloaded = context.connection.waiting() > MOST_WAITING_QUERIES;
    // A process that failed its liveness check would be killed, just when it is needed most.
    const isLivenessCheck = request.routeOptions.url === `${API_PREFIX}/health`;
    if (!isOverloaded || isLivenessCheck) return done();
    done(new Problem('unavailable', { retryAfterSeconds: 2 }));
  });
  guardRoutes(api, callerIdentifier(context));
  api.addHook('preValidation', refuseUnstorableInput);
  if (context.settings.mode === 'demo') translateDemoTexts(api);

  for (const module of modules) {
    await api.register(async (scope: Api) => {
      scope.addHook('onRoute', (route) => {
        route.schema = { tags: [module.name], ...route.schema };
      });
      await module.routes?.(scope, context);
    });
  }
}

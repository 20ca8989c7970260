import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { buildApp } from './app';
import { closeContext, openContext } from './context';
import { createLog } from './log';
import type { Settings } from './settings';
import { declareJobs, seedDemo } from './setup';
import { StartupError } from './startup-error';

const LONGEST_DRAIN_MS = 12_000;

/**
 * Lets requests finish. Left alone, Node would also wait for a connection that fell idle after the
 * close began, or that a browser opened and never used.
 */
async function drain(app: FastifyInstance) {
  const sweep = setInterval(() => app.server.closeIdleConnections(), 100);
  const cutOff = setTimeout(() => app.server.closeAllConnections(), LONGEST_DRAIN_MS);
  await app.close();
  clearInterval(sweep);
  clearTimeout(cutOff);
}

/** Opens everything, listens, and works the job queue until it is closed. */
export async function startServer(settings: Settings) {
  const context = await openContext(settings, createLog(settings));
  try {
    const workers = await declareJobs(context);
    if (settings.mode === 'demo') await context.connection.alone(() => seedDemo(context));

    const app = await buildApp(context);
    if (settings.METRICS_PORT) await (await import('./metrics')).serveMetrics(app, context);
    await app.listen({ host: settings.HOST, port: settings.PORT });
    const { port } = app.server.address() as AddressInfo;
    context.publicUrl = settings.PUBLIC_URL ?? `http://localhost:${port}`;
    context.jobs.start(workers);

    return {
      context,
      async close() {
        await drain(app);
        await closeContext(context);
      },
    };
  } catch (error) {
    await closeContext(context);
    const { code, port } = error as { code?: string; port?: number };
    if (code !== 'EADDRINUSE') throw error;
    throw new StartupError(`Port ${port} is in use. Stop what uses it, or set another PORT.`);
  }
}

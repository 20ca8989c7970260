import type { AddressInfo } from 'node:net';
import { buildApp } from './app';
import { closeContext, openContext } from './context';
import { createLog } from './log';
import type { Settings } from './settings';
import { declareJobs, seedDemo } from './setup';
import { StartupError } from './startup-error';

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
        await app.close();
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

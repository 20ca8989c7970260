import { once } from 'node:events';
import { createServer } from 'node:http';
import type { FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Context } from './context';

/** Serves Prometheus metrics on a port of their own, so that they are never behind the public one. */
export async function serveMetrics(app: FastifyInstance, { connection, jobs, settings }: Context) {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });

  const durations = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  app.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    const labels = { method, route: routeOptions.url ?? 'none', status: reply.statusCode };
    durations.observe(labels, reply.elapsedTime / 1000);
    done();
  });

  new Gauge({
    name: 'database_waiting_queries',
    help: 'Queries waiting for a free connection',
    registers: [registry],
    collect() {
      this.set(connection.waiting());
    },
  });

  new Gauge({
    name: 'jobs_unfinished',
    help: 'Jobs that are queued, to be retried, or failed for good, among all processes',
    labelNames: ['name', 'state'],
    registers: [registry],
    async collect() {
      // The process's own figures matter most just when the database is away.
      const counts = await jobs.countUnfinished().catch(() => []);
      this.reset();
      for (const { name, state, count } of counts) this.set({ name, state }, count);
    },
  });

  const server = createServer((_request, response) => {
    registry.metrics().then(
      (text) => response.setHeader('Content-Type', registry.contentType).end(text),
      () => response.writeHead(500).end(),
    );
  });
  app.addHook('onClose', async () => void server.close());
  await once(server.listen(settings.METRICS_PORT, settings.METRICS_HOST).unref(), 'listening');
}

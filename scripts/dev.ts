/**
 * Serves the demo and reloads on change. Vite stands in front: it serves the console with hot
 * reloading, and passes the rest to an API that restarts itself. The app is built anew each time.
 */
import { watch } from 'node:fs';
import { createServer, type Plugin } from 'vite';
import { buildIfStale, parts } from './parts';
import { freePort } from './postgres';
import { run } from './run';

const port = Number(process.env.PORT ?? 3000);
const apiPort = await freePort();
const api = `http://127.0.0.1:${apiPort}`;
const SETTLE_MS = 200;

const appPages: Plugin = {
  name: 'app-pages',

  /** The API puts this in the console's page when it serves that itself. */
  async transformIndexHtml() {
    const children = await (await fetch(`${api}/api/v1/deployment`)).text();
    return [{ tag: 'script', attrs: { type: 'application/json', id: 'deployment' }, children }];
  },

  configureServer({ middlewares }) {
    middlewares.use(async ({ url = '/', headers }, response, next) => {
      // It would answer from its cache, with the build before.
      if (url === '/service-worker.js') return void response.writeHead(404).end();
      if (/^\/(api|console)/.test(url) || !headers.accept?.includes('text/html')) return next();

      const page = await fetch(api).then(
        (reply) => reply.text(),
        () => '<head></head>The API is starting…',
      );
      const reloader = '<script type="module" src="/console/@vite/client"></script>';
      response.setHeader('Content-Type', 'text/html').end(page.replace('</head>', `${reloader}$&`));
    });
  },
};

await buildIfStale('app');

const vite = await createServer({
  root: parts.console,
  clearScreen: false,
  plugins: [appPages],
  server: { port, strictPort: true, proxy: { '^/(?!console)': api } },
});
await vite.listen();

let building = Promise.resolve();
let settling: NodeJS.Timeout | undefined;

async function rebuildApp() {
  try {
    if (await buildIfStale('app')) vite.ws.send({ type: 'full-reload' });
  } catch (error) {
    console.error(String(error));
  }
}

for (const folder of [`${parts.app}/src`, 'packages', 'config']) {
  watch(folder, { recursive: true }, () => {
    clearTimeout(settling);
    settling = setTimeout(() => (building = building.then(rebuildApp)), SETTLE_MS);
  });
}

await run('npx tsx watch --clear-screen=false apps/api/src/cli.ts serve', {
  PORT: String(apiPort),
  PUBLIC_URL: `http://localhost:${port}`,
});

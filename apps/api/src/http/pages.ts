import { readFile } from 'node:fs/promises';
import { extname, join } from 'node:path';
import helmet from '@fastify/helmet';
import serveStatic from '@fastify/static';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { paths } from '../paths';
import type { Settings } from '../settings';
import { Problem } from './problem';

/** Bundlers put a hash of the content in these names. */
const NEVER_CHANGES = /[\\/](_expo|assets)[\\/]/;

/** Security headers for every page, the API reference included. */
export async function securePages(pages: FastifyInstance, settings: Settings) {
  const stripe = (...hosts: string[]) => (settings.STRIPE_PUBLISHABLE_KEY ? hosts : []);
  const stripeJs = ['https://js.stripe.com', 'https://*.js.stripe.com'];
  const map = [settings.MAP_STYLE_URL ?? [], settings.MAP_ORIGINS?.split(',') ?? []]
    .flat()
    .map((url) => new URL(url).origin);

  await pages.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'", ...stripe(...stripeJs)],
        // React Native for Web and the console's components write their styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'blob:', 'data:', ...map],
        fontSrc: ["'self'", 'data:'],
        connectSrc: ["'self'", 'blob:', 'data:', ...map, ...stripe('https://api.stripe.com')],
        frameSrc: ['blob:', ...stripe(...stripeJs, 'https://hooks.stripe.com')],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    // Signing in to a bank happens in a window that Stripe opens.
    crossOriginOpenerPolicy: { policy: 'same-origin-allow-popups' },
    referrerPolicy: { policy: 'strict-origin' },
    xFrameOptions: { action: 'deny' },
  });
}

/** Serves the web app and the console, each with `deployment` in its page to save a round trip. */
export async function servePages(pages: FastifyInstance, deployment: object) {
  const json = JSON.stringify(deployment).replaceAll('<', '\\u003c');
  const script = `<script type="application/json" id="deployment">${json}</script></head>`;

  async function sendPage(reply: FastifyReply, folder: string) {
    const html = await readFile(join(folder, 'index.html'), 'utf8').catch(() => {
      throw new Problem('not_found');
    });
    reply.type('text/html; charset=utf-8').header('Cache-Control', 'no-cache');
    return reply.send(html.replace('</head>', () => script));
  }

  await pages.register(serveStatic, {
    serve: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, path) {
      reply.header(
        'Cache-Control',
        NEVER_CHANGES.test(path) ? 'max-age=31536000, immutable' : 'no-cache',
      );
    },
  });

  const sites = { '': paths.app, '/console': paths.console };
  for (const [prefix, folder] of Object.entries(sites)) {
    if (prefix) pages.get(prefix, (_request, reply) => sendPage(reply, folder));
    pages.get<{ Params: { '*': string } }>(`${prefix}/*`, (request, reply) => {
      const path = request.params['*'];
      if (path.startsWith('api/')) return reply.callNotFound();
      const isScreen = ['', '.html'].includes(extname(path));
      return isScreen ? sendPage(reply, folder) : reply.sendFile(path, folder);
    });
  }
}

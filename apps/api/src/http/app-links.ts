import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings';
import { found } from './problem';

/** Vouches for the insurer's phone apps, so that a link in a mail opens the app where it is installed. */
export function serveAppLinks(pages: FastifyInstance, settings: Settings) {
  const { APP_ID, APPLE_TEAM_ID, ANDROID_CERT_SHA256 } = settings;

  pages.get('/.well-known/apple-app-site-association', async () => {
    const notInTheApp = ['/console*', '/api/*'].map((path) => ({ '/': path, exclude: true }));
    const appIDs = [`${found(APPLE_TEAM_ID)}.${found(APP_ID)}`];
    return { applinks: { details: [{ appIDs, components: [...notInTheApp, { '/': '*' }] }] } };
  });

  pages.get('/.well-known/assetlinks.json', async () => [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: found(APP_ID),
        sha256_cert_fingerprints: found(ANDROID_CERT_SHA256).split(','),
      },
    },
  ]);
}

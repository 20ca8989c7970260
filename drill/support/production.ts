import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { startFakeStripe } from '../../apps/api/src/adapters/payments/stripe/testing';
import { startPostgres } from '../../scripts/postgres';
import { spawnServer } from '../../scripts/server-process';
import { startMailServer } from './mail';

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'insurance-drill-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Starts the server, and sees that it does not outlive the test. */
export async function serve(environment, command?) {
  const server = await spawnServer(environment, command);
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}

/** What production needs around it, files aside, on loopback and until the test ends. */
export async function startSurroundings() {
  const [postgres, mail, stripe] = await Promise.all([
    startPostgres(),
    startMailServer(),
    startFakeStripe(),
  ]);
  onTestFinished(
    async () => void (await Promise.all([postgres.remove(), mail.stop(), stripe.close()])),
  );

  const environment = {
    ...mail.environment,
    ...stripe.environment,
    DATABASE_URL: postgres.url,
    PUBLIC_URL: 'https://account.example.com',
    INSURER_FILE: 'config/demo-insurer.json',
    INTEGRATION_API_KEY: randomBytes(24).toString('hex'),
    ENCRYPTION_KEY: randomBytes(24).toString('hex'),
    TRUST_PROXY: 'loopback',
  };
  return { postgres, mail, stripe, environment };
}

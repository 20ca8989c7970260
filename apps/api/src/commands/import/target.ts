import { readDemoAccess } from '../../demo-access';
import { StartupError } from '../../startup-error';

export interface Target {
  url: URL;
  key: string;
}

const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

/** Which server to call, and with which key. With no settings, the demo that runs in this folder. */
export async function findTarget(
  given: string | undefined,
  env: NodeJS.ProcessEnv,
): Promise<Target> {
  const demo = await readDemoAccess(env.DATA_DIR || '.data');
  const byPort = env.PORT ? `http://localhost:${env.PORT}` : undefined;
  const address = given ?? byPort ?? demo?.url ?? 'http://localhost:3000';
  if (!/^https?:\/\//.test(address) || !URL.canParse(address)) {
    throw new StartupError(`"${address}" is not an address like https://insurer.example.com.`);
  }

  const url = new URL(address);
  const key = env.INTEGRATION_API_KEY || (LOOPBACK.includes(url.hostname) ? demo?.key : undefined);
  if (!key) {
    throw new StartupError(
      "Set INTEGRATION_API_KEY to the server's key, or start the demo in this folder with `npm start`.",
    );
  }
  return { url, key };
}

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { freePort } from './postgres';

const BUILT_COMMAND = [process.execPath, 'apps/api/dist/cli.js'];

/** The built server in a process of its own, once it is ready. */
export async function spawnServer(
  environment: Record<string, string>,
  [program = '', ...args] = BUILT_COMMAND,
) {
  const PORT = environment.PORT ?? String(await freePort());
  const env = { PATH: process.env.PATH, ...environment, PORT };
  const child = spawn(program, args, { env, stdio: ['ignore', 'ignore', 'pipe'] });
  child.stderr.on('data', (chunk: Buffer) => process.stderr.write(chunk));
  // A server that npm started outlives it by a moment, and keeps the pipe open until it has gone.
  const exited = once(child, 'close');
  const url = `http://localhost:${PORT}`;

  const isReady = () =>
    fetch(`${url}/api/v1/health/ready`).then(
      ({ ok }) => ok,
      () => false,
    );
  while (!(await isReady())) {
    if (child.exitCode !== null || child.signalCode) throw new Error('The server did not start');
    await sleep(50);
  }

  return {
    url,
    pid: child.pid,
    exited,
    /** Resolves to the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      await exited;
      return child.exitCode;
    },
  };
}

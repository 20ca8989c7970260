import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

const DEBIAN_FOLDER = '/usr/lib/postgresql';

/** One of PostgreSQL's own programs. Debian keeps some of them off the PATH. */
export function postgresProgram(name: string): string {
  const release = existsSync(DEBIAN_FOLDER) && readdirSync(DEBIAN_FOLDER).sort().at(-1);
  return release ? join(DEBIAN_FOLDER, release, 'bin', name) : name;
}

export async function freePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** A throwaway PostgreSQL server on loopback, with `settings` such as `fsync=off`. */
export async function startPostgres(...settings: string[]) {
  const folder = mkdtempSync(join(tmpdir(), 'insurance-postgres-'));
  const port = await freePort();

  // PostgreSQL refuses to run as root.
  const idOfPostgres = (flag: string) => Number(execFileSync('id', [flag, 'postgres']));
  const owner = process.getuid?.() === 0 && { uid: idOfPostgres('-u'), gid: idOfPostgres('-g') };
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const call = (program: string, ...args: string[]) =>
    promisify(execFile)(postgresProgram(program), ['-D', 'data', ...args], {
      cwd: folder,
      ...owner,
    });

  const options = [
    'listen_addresses=127.0.0.1',
    `port=${port}`,
    `unix_socket_directories=${folder}`,
    'max_connections=300',
    ...settings,
  ];
  const start = () =>
    call('pg_ctl', '-l', 'log', '-o', options.map((option) => `-c ${option}`).join(' '), 'start');
  /** As a power cut would: the next start recovers from the write-ahead log. */
  const crash = () => call('pg_ctl', '-m', 'immediate', 'stop');

  await call(
    'initdb',
    '--auth=trust',
    '--username=postgres',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync',
  );
  await start();

  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    crash,
    async remove() {
      await crash();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}

import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants } from 'node:zlib';
import { run } from './run';

export const parts = { api: 'apps/api', app: 'apps/mobile', console: 'apps/console' };
export type Part = keyof typeof parts;

const NOT_SOURCE = /^(\..*|node_modules|dist|ios|android|testing|.*\.test\.tsx?)$/;
const COMPRESSIBLE = /\.(m?js|css|json|wasm|svg|ttf)$/;

function filesIn(folder: string, skip?: RegExp): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter((entry) => !skip?.test(entry.name))
    .flatMap((entry) => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? filesIn(path, skip) : [path];
    });
}

function fingerprintOf(folder: string): string {
  const sources = [folder, 'packages', 'config'].flatMap((source) => filesIn(source, NOT_SOURCE));
  const hash = createHash('sha1');
  for (const file of ['package-lock.json', ...sources])
    hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

/** Builds a part unless its sources are as they were at its last build. Says whether it did. */
export async function buildIfStale(part: Part): Promise<boolean> {
  const folder = parts[part];
  const stamp = join(folder, 'dist', '.built-from');
  const fingerprint = fingerprintOf(folder);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) return false;

  console.log(`Building the ${part}…`);
  await run(`npm run --silent build -w ${folder}`);
  if (part !== 'api') await compress(join(folder, 'dist'));
  await writeFile(stamp, fingerprint);
  return true;
}

/** The slowest setting goes only to what the first screen waits for. */
async function compress(site: string) {
  const page = await readFile(join(site, 'index.html'), 'utf8');
  const files = filesIn(site).filter((file) => COMPRESSIBLE.test(file));
  await Promise.all(
    files.map(async (file) => {
      const params = { [constants.BROTLI_PARAM_QUALITY]: page.includes(basename(file)) ? 11 : 6 };
      await writeFile(
        `${file}.br`,
        await promisify(brotliCompress)(await readFile(file), { params }),
      );
    }),
  );
}

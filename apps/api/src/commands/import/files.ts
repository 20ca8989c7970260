import { createReadStream } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { Problem } from '../../http/problem';
import { kindNames, kindOf, type KindName } from '../../modules/imports';
import { StartupError } from '../../startup-error';

export interface BookFile {
  /** As the user wrote it. */
  name: string;
  path: string;
  size: number;
  kind: KindName;
}

/** Leaves out hidden files, and the lock files that Excel keeps beside an open one. */
const TABLE_FILE = /^[^.~].*\.(?:csv|tsv|txt)$/i;

async function namesIn(name: string, base: string): Promise<string[]> {
  const found = await stat(resolve(base, name)).catch(() => undefined);
  if (found?.isFile()) return [name];
  if (!found?.isDirectory()) throw new StartupError(`${name}: there is no such file or folder.`);

  const names = (await readdir(resolve(base, name))).filter((entry) => TABLE_FILE.test(entry));
  if (names.length === 0) throw new StartupError(`${name}: this folder has no CSV files.`);
  return names.sort().map((entry) => join(name, entry));
}

async function describe(name: string, base: string, given?: KindName): Promise<BookFile> {
  const path = resolve(base, name);
  const byHeader = await kindOf({ read: () => createReadStream(path) }).catch((error: Error) => {
    const reason = error instanceof Problem ? error.particulars.errors?.[0] : error;
    throw new StartupError(`${name}: ${reason?.message}`);
  });
  const kind = given ?? byHeader;
  if (!kind) {
    throw new StartupError(
      `${name}: its header is not that of ${kindNames.join(', ')}. Give --kind to see what it lacks.`,
    );
  }
  return { name, path, kind, size: (await stat(path)).size };
}

/** The files to import, each after those that it may refer to. */
export async function findFiles(names: string[], base: string, kind?: KindName) {
  const files = new Map<string, BookFile>();
  for (const given of names) {
    for (const name of await namesIn(given, base)) {
      const file = await describe(name, base, kind);
      files.set(file.path, file);
    }
  }
  return [...files.values()].sort((a, b) => kindNames.indexOf(a.kind) - kindNames.indexOf(b.kind));
}

import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { FileStore } from './file-store';

export function diskStore(folder: string): FileStore {
  // A file is written aside and then moved, so that nobody ever reads half of one.
  const pathsOf = (key: string) => ({
    aside: join(folder, `${key}.part`),
    path: join(folder, key),
  });

  return {
    async put(key, bytes) {
      const { aside, path } = pathsOf(key);
      await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      await writeFile(aside, bytes, { flush: true, mode: 0o600 });
      await rename(aside, path);
    },
    get: async (key) => (await open(pathsOf(key).path)).createReadStream(),
    async delete(key) {
      for (const path of Object.values(pathsOf(key))) await rm(path, { force: true });
    },
  };
}

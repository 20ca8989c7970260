import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { FileStore } from './file-store';

export function diskStore(folder: string): FileStore {
  return {
    async put(key, bytes) {
      const path = join(folder, key);
      // Written aside and then moved, so that nobody ever reads half a file.
      const aside = `${path}.${randomUUID()}.part`;
      await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      await writeFile(aside, bytes, { flush: true, mode: 0o600 });
      await rename(aside, path);
    },
    get: async (key) => (await open(join(folder, key))).createReadStream(),
    delete: (key) => rm(join(folder, key), { force: true }),
  };
}

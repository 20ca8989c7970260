import { randomUUID } from 'node:crypto';
import { open, unlink, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const CHUNK_BYTES = 64 * 1024;

/** Bytes that can be read from the start any number of times. */
export interface Rereadable {
  read(): AsyncIterable<Buffer>;
}

export type Spool = Awaited<ReturnType<typeof openSpool>>;

async function* chunksOf(file: FileHandle) {
  for (let position = 0; ;) {
    const buffer = Buffer.allocUnsafe(CHUNK_BYTES);
    const { bytesRead } = await file.read(buffer, 0, CHUNK_BYTES, position);
    if (bytesRead === 0) return;
    position += bytesRead;
    yield buffer.subarray(0, bytesRead);
  }
}

/** Room on disk. It loses its name at once, so that not even a crash leaves customers' data behind. */
export async function openSpool() {
  const path = join(tmpdir(), `import-${randomUUID()}`);
  const file = await open(path, 'ax+', 0o600);
  await unlink(path);
  return {
    append: (data: string | Uint8Array) => file.appendFile(data),
    read: () => chunksOf(file),
    close: () => file.close(),
  };
}

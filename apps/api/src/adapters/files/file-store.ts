import type { Readable } from 'node:stream';

/** Keys are made by the API from its own ids, never from what a user sent. */
export interface FileStore {
  /** Resolves once the file is durable. Store it first, then commit the row that points to it. */
  put(key: string, bytes: Uint8Array, contentType: string): Promise<void>;
  get(key: string): Promise<Readable>;
  delete(key: string): Promise<void>;
}

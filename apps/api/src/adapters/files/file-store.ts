import type { Readable } from 'node:stream';

/** Keys are made by the API from its own ids, never from what a user sent. */
export interface FileStore {
  /** Resolves once the file is durable. A key is stored once, and through the files module. */
  put(key: string, bytes: Uint8Array, contentType: string): Promise<void>;
  get(key: string): Promise<Readable>;
  /** Also removes what a crash left of it. */
  delete(key: string): Promise<void>;
}

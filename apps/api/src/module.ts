import type { Context } from './context';
import type { JobKind } from './db/jobs';
import type { Api } from './http/api';

/** Work done after a transaction commits. It may run more than once, so it must be safe to repeat. */
export interface Job<Payload = Record<string, never>> extends JobKind<Payload> {
  run(context: Context, payload: Payload): Promise<void>;
}

/** One subject of the API. */
export interface Module {
  /** Also the tag of its operations in the API reference. */
  name: string;
  routes?(api: Api, context: Context): void | Promise<void>;
  jobs?: Job<unknown>[];
  /** Runs once for a demo database, after the modules that are listed before this one. */
  seedDemo?(context: Context): Promise<void>;
}

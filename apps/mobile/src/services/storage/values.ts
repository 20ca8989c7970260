import { useSyncExternalStore } from 'react';
import { readValues, watchValues, writeValue } from '../../platform/key-values';

/** A small JSON value on the device. A change shows at once, and is on disk when its promise is. */
interface Stored<Value> {
  get(): Value;
  set(value: Value): Promise<void>;
  clear(): Promise<void>;
  subscribe(listener: () => void): () => void;
}

const values = new Map<string, unknown>();
const listeners = new Set<{ key: string; notify: () => void }>();

function hold(key: string, value: unknown) {
  if (value === undefined) values.delete(key);
  else values.set(key, value);
  for (const listener of listeners) if (listener.key === key) listener.notify();
}

for (const [key, json] of readValues()) values.set(key, JSON.parse(json));
watchValues((key, json) => hold(key, json === null ? undefined : JSON.parse(json)));

async function write(key: string, value: unknown) {
  const before = values.get(key);
  hold(key, value);
  try {
    await writeValue(key, value === undefined ? null : JSON.stringify(value));
  } catch (error) {
    // A screen must not go on showing as saved what a full disk refused.
    if (values.get(key) === value) hold(key, before);
    throw error;
  }
}

export function stored<Value>(key: string, initial: Value): Stored<Value> {
  return {
    get: () => (values.has(key) ? (values.get(key) as Value) : initial),
    set: (value) => write(key, value),
    clear: () => write(key, undefined),
    subscribe(notify) {
      const listener = { key, notify };
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

const prefixOf = (accountId: string | null) => (accountId ? `account/${accountId}/` : 'guest/');

/** A value that belongs to one account, and leaves the device with it, or else to the guest. */
export function storedFor<Value>(accountId: string | null, name: string, initial: Value) {
  return stored(prefixOf(accountId) + name, initial);
}

export async function forgetValues(prefix: string): Promise<void> {
  const keys = [...values.keys()].filter((key) => key.startsWith(prefix));
  await Promise.all(keys.map((key) => write(key, undefined)));
}

export const forgetValuesOf = (accountId: string) => forgetValues(prefixOf(accountId));

export function useStored<Value>({ subscribe, get }: Stored<Value>): Value {
  return useSyncExternalStore(subscribe, get);
}

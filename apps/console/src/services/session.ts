/** Who is signed in. All tabs share it, and the server ends it after 15 idle minutes. */
import type { Schemas } from '@insurance/api-client';
import { useState, useSyncExternalStore } from 'react';

export interface Session {
  user: Schemas['User'];
  /** Null once it has expired. The user is kept, so that their unsaved work can wait for them. */
  accessToken: string | null;
}

const KEY = 'console-session';
const listeners = new Set<() => void>();

const read = () => JSON.parse(localStorage.getItem(KEY) ?? 'null') as Session | null;
let current = read();

function reload() {
  current = read();
  for (const listener of listeners) listener();
}
window.addEventListener('storage', ({ key }) => {
  if (key === KEY || key === null) reload();
});

export const getSession = () => current;

export function setSession(session: Session | null) {
  localStorage.setItem(KEY, JSON.stringify(session));
  reload();
}

export function onSessionChange(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export const useSession = () => useSyncExternalStore(onSessionChange, getSession);

/** For desks, which are drawn afresh for each person who signs in. */
export function useUser(): Schemas['User'] {
  const [user] = useState(current?.user);
  if (!user) throw new Error('Nobody is signed in');
  return user;
}

/** One query cache for each account and one for the guest, so that none can show another's data. */
import { problemOf } from '@insurance/api-client';
import { focusManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { onLanguageChange } from '../i18n';
import { onReconnect } from '../online';
import { currentAccount, onSignOut, useSession } from '../session';
import { forgetQueries, persistQueries } from './persistence';

const FRESH_FOR_MS = 10_000;

const clients = new Map<string | null, { client: QueryClient; stop: () => void }>();

function createClient(accountId: string | null) {
  const client: QueryClient = new QueryClient({
    defaultOptions: {
      queries: {
        // Being offline is only a hint, so a call is always tried.
        networkMode: 'always',
        staleTime: FRESH_FOR_MS,
        gcTime: Infinity,
        retry: (failures, error) => failures === 0 && problemOf(error)?.status === 503,
        // A failure waits for the saved copy, so that no error flashes up just before it.
        persister: async (fetch, context) => {
          try {
            return await fetch(context);
          } catch (error) {
            if (context.meta?.persist) await persistence?.restored;
            throw error;
          }
        },
      },
      // What was sent, a password for one, is let go soon after its screen.
      mutations: { networkMode: 'always', gcTime: 200 },
    },
  });
  const persistence = accountId ? persistQueries(client, accountId) : undefined;
  return { client, stop: () => persistence?.stop() };
}

export function queryClientOf(accountId: string | null): QueryClient {
  const entry = clients.get(accountId) ?? createClient(accountId);
  clients.set(accountId, entry);
  return entry.client;
}

export const currentQueryClient = () => queryClientOf(currentAccount()?.id ?? null);

export function dropQueryClient(accountId: string | null): void {
  clients.get(accountId)?.stop();
  clients.get(accountId)?.client.clear();
  clients.delete(accountId);
}

const refetchShown = () => currentQueryClient().invalidateQueries();

export function keepQueriesFresh(): () => void {
  const stopListening = onReconnect(refetchShown);
  // The API words a few things itself, such as why a payment was refused.
  const stopTranslating = onLanguageChange(refetchShown);
  const appState = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    stopListening();
    stopTranslating();
    appState.remove();
  };
}

// Whatever was asked while locked can only fail. This runs before any new screen has mounted and
// asked for itself, so a sign-in still makes one round of requests.
useSession.subscribe((now, before) => {
  if (now.status !== 'open' || before.status === 'open') return;
  void currentQueryClient().cancelQueries();
  void refetchShown();
});

onSignOut({
  wipe(accountId) {
    dropQueryClient(accountId);
    return forgetQueries(accountId);
  },
});

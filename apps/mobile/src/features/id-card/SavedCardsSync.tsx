import { useQueries } from '@tanstack/react-query';
import { queryClientOf } from '../../services/cache';
import { useAccount } from '../../services/session';
import { useSavedPolicies } from '../saved-cards';
import { idCardsQuery } from './queries';

/**
 * Watches the cards of every saved policy, so that they are fetched again whenever the app syncs:
 * on unlock, on coming to the front, on reconnecting, and after a change to a policy.
 */
export function SavedCardsSync() {
  const account = useAccount();
  return account && <Watcher key={account.id} accountId={account.id} />;
}

function Watcher({ accountId }: { accountId: string }) {
  const own = useSavedPolicies().filter((policy) => policy.accountId === accountId);
  useQueries(
    { queries: own.map(({ policyId }) => idCardsQuery(policyId)) },
    queryClientOf(accountId),
  );
  return null;
}

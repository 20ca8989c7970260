import { unwrap } from '@insurance/api-client';
import { queryOptions } from '@tanstack/react-query';
import { api } from '../../services/api';
import { problemCodeOf } from '../../services/errors';
import type { Policy } from '../policy';
import { refreshSavedCards, type IdCard } from '../saved-cards';

async function fetchCards(id: string): Promise<IdCard[]> {
  try {
    return await unwrap(api.GET('/policies/{id}/idcards', { params: { path: { id } } }));
  } catch (error) {
    // The policy is no longer this customer's, which withdraws its cards.
    if (problemCodeOf(error) === 'not_found') return [];
    throw error;
  }
}

/** Whoever fetches a policy's cards also brings their saved copy up to date. */
export const idCardsQuery = (policyId: string) =>
  queryOptions({
    queryKey: ['policies', policyId, 'idcards'],
    async queryFn() {
      const cards = await fetchCards(policyId);
      // The screen does not wait for the PDFs, and the next sync fetches any that failed.
      refreshSavedCards(policyId, cards).catch(() => {});
      return cards;
    },
    meta: { persist: true },
  });

export const hasDigitalCards = ({ type, status, idCardEligible }: Policy) =>
  type === 'auto' && status === 'active' && idCardEligible;

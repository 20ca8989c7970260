import { unwrap, type Schemas } from '@insurance/api-client';
import type { Language } from '@insurance/domain/language';
import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { api, inPages } from '../../services/api';
import { refreshDeployment } from '../../services/deployment';
import { problemCodeOf } from '../../services/errors';
import { policiesQuery } from '../policy';

export const documentsKey = (policyId: string) => ['policies', policyId, 'documents'];
export const documentKey = (id: string) => ['documents', id];

/** An insurer's own file has one title and one PDF, whoever reads it. */
export const copyIn = (language: Language, document: Schemas['Document']) =>
  document.copies?.[language] ?? document;

export const useDocuments = (id: string) =>
  useInfiniteQuery({
    queryKey: documentsKey(id),
    ...inPages((cursor) => {
      const params = { path: { id }, query: { cursor, limit: 8 } };
      return unwrap(api.GET('/policies/{id}/documents', { params }));
    }),
    meta: { persist: true },
  });

export const useDocument = (id: string) =>
  useQuery({
    queryKey: documentKey(id),
    queryFn: () => unwrap(api.GET('/documents/{id}', { params: { path: { id } } })),
    staleTime: 'static',
  });

interface Preferences {
  paperless?: boolean;
  deliveryEmail?: string;
  consentVersion?: string;
}

export function useSetPreferences(id: string) {
  const cache = useQueryClient();
  return useMutation({
    mutationFn: (body: Preferences) =>
      unwrap(api.PATCH('/policies/{id}/preferences', { params: { path: { id } }, body })),
    onSuccess: (changed) =>
      cache.setQueryData(policiesQuery.queryKey, (all) =>
        all?.map((policy) => (policy.id === id ? changed : policy)),
      ),
    onError(error) {
      // The insurer has a newer disclosure than the one that was shown.
      if (problemCodeOf(error) === 'consent_required') void refreshDeployment();
    },
  });
}

import { unwrap, type Schemas } from '@insurance/api-client';
import { queryOptions } from '@tanstack/react-query';
import { api, apiAs } from '../../services/api';
import { storedFor } from '../../services/storage';

export type ServiceRequest = Schemas['ServiceRequest'];

/** A request made as a guest: the token that opens it, and how it last stood. */
interface Followed {
  token: string;
  request: ServiceRequest;
}

const MOST_FOLLOWED = 20;

export const followed = storedFor<Followed[]>(null, 'service-requests', []);

export function follow(entry: Followed): Promise<void> {
  const others = followed.get().filter(({ request }) => request.id !== entry.request.id);
  const all = [entry, ...others].sort((a, b) =>
    b.request.createdAt.localeCompare(a.request.createdAt),
  );
  return followed.set(all.slice(0, MOST_FOLLOWED));
}

const followedAs = (id: string) => followed.get().find(({ request }) => request.id === id);

/** A guest's request is always asked about with its own token, also after a sign-in. */
export function apiFor(id: string) {
  const token = followedAs(id)?.token;
  return token ? apiAs({ token }) : api;
}

async function fetchRequest(id: string) {
  const request = await unwrap(
    apiFor(id).GET('/service-requests/{id}', { params: { path: { id } } }),
  );
  const known = followedAs(id);
  const hasChanged = known && JSON.stringify(known.request) !== JSON.stringify(request);
  // The answer is worth showing even if the device has no room to keep it.
  if (hasChanged) await follow({ ...known, request }).catch(() => undefined);
  return request;
}

export const requestQuery = (id: string) =>
  queryOptions({
    queryKey: ['service-requests', id],
    queryFn: () => fetchRequest(id),
    initialData: () => followedAs(id)?.request,
    initialDataUpdatedAt: 0,
    meta: { persist: true },
  });

export const accountRequestsQuery = queryOptions({
  queryKey: ['service-requests'],
  queryFn: () => unwrap(api.GET('/service-requests', { params: { query: { limit: 20 } } })),
  meta: { persist: true },
});

import { ApiError } from '@insurance/api-client';
import { keepPreviousData, QueryClient, useInfiniteQuery } from '@tanstack/react-query';
import { getSession, onSessionChange } from './session';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // Colleagues and customers work on the same records, so what is on screen keeps itself fresh.
      refetchInterval: 15_000,
      retry: (failures, error) => failures < 1 && error instanceof ApiError && error.isTemporary,
      networkMode: 'always',
    },
    mutations: { networkMode: 'always' },
  },
});

let userId = getSession()?.user.id;
onSessionChange(() => {
  if (getSession()?.user.id !== userId) queryClient.clear();
  userId = getSession()?.user.id;
});

interface Page<Row> {
  items: Row[];
  nextCursor: string | null;
}

/** A list that is paged by cursor, for `PagedTable`. */
export function usePages<Row>(
  queryKey: unknown[],
  fetchPage: (cursor: string | undefined) => Promise<Page<Row>>,
  options: { refetchInterval?: number } = {},
) {
  return useInfiniteQuery({
    ...options,
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    placeholderData: keepPreviousData,
  });
}

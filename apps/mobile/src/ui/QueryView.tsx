import type { ReactNode } from 'react';
import { Button } from './Button';
import { Notice } from './Notice';
import { ErrorState, isOffline, Loading, OfflineNotice } from './States';
import { useWording } from './wording';

/** The part of a TanStack query's result that decides what to show. */
export interface Query<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

interface QueryViewProps<Data> {
  query: Query<Data>;
  /** Left out by a screen that shows something else once the data is there. */
  children?: (data: Data) => ReactNode;
  /** Shown in place of a list that has nothing in it. */
  empty?: ReactNode;
  /** Leaves out the note over content that could not be refreshed. */
  quiet?: boolean;
}

/** Shows what is known at once, and otherwise says why there is nothing yet. */
export function QueryView<Data>({ query, children, empty, quiet }: QueryViewProps<Data>) {
  const { t } = useWording();
  const { data, error } = query;
  const retry = () => void query.refetch();

  if (data === undefined) return error ? <ErrorState error={error} onRetry={retry} /> : <Loading />;

  const stale = isOffline(error) ? (
    <OfflineNotice message={t('stale')} />
  ) : (
    <Notice tone="warning" title={t('notRefreshed')} message={t('stale')}>
      <Button kind="secondary" label={t('tryAgain')} onPress={retry} />
    </Notice>
  );

  return (
    <>
      {error && !quiet ? stale : null}
      {empty && Array.isArray(data) && data.length === 0 ? empty : children?.(data)}
    </>
  );
}

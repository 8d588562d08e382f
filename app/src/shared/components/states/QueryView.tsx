import type { ReactElement, ReactNode } from 'react';
import type { ApiQuery } from '../../services';
import { ErrorState, OfflineState } from './EmptyState';
import { Skeleton } from './Skeleton';

interface QueryViewProps<Data> {
  query: ApiQuery<Data>;
  children: (data: Data) => ReactNode;
  skeleton?: ReactElement;
  /** Shown when the thing is gone or hidden, even if an older copy is cached. */
  missing?: ReactElement;
}

/** Draws one query's loading, offline and error states, and its children once there is data. */
export function QueryView<Data>({ query, children, skeleton, missing }: QueryViewProps<Data>): ReactNode {
  const { data, error, isPaused } = query;
  const isGone = error?.code === 'not_found';
  if (data !== undefined && !isGone) return children(data);
  if (isGone && missing) return missing;
  if (error) return <ErrorState error={error} onRetry={query.refetch} />;
  return isPaused ? <OfflineState /> : (skeleton ?? <Skeleton />);
}

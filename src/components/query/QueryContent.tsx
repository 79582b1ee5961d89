import type { ReactElement, ReactNode } from 'react';

import { ErrorCard } from '@/components/ui/ErrorCard';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { getErrorMessage } from '@/services/apiError';

interface QueryFallbackProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => Promise<unknown> };
  errorTitle: string;
  skeletonRowCount?: number;
}

/** The error or the skeleton of a query without data. */
export function QueryFallback({
  query,
  errorTitle,
  skeletonRowCount,
}: QueryFallbackProps<unknown>): ReactElement {
  if (query.error === null) return <SkeletonRows rowCount={skeletonRowCount} />;
  return (
    <ErrorCard
      title={errorTitle}
      message={getErrorMessage(query.error)}
      onRetry={() => void query.refetch()}
    />
  );
}

/** Renders a query's data, cached or fresh, or else its QueryFallback. */
export function QueryContent<Data>({
  children,
  ...props
}: QueryFallbackProps<Data> & { children: (data: Data) => ReactNode }): ReactNode {
  const { data } = props.query;
  return data === undefined ? <QueryFallback {...props} /> : children(data);
}

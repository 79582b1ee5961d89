import type { ReactNode } from 'react';

import { ErrorCard } from '@/components/ui/ErrorCard';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { getErrorMessage } from '@/services/apiError';

interface QueryContentProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => Promise<unknown> };
  errorTitle: string;
  skeletonRowCount?: number;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, cached or fresh. Without data, renders its error or a skeleton. */
export function QueryContent<Data>({
  query,
  errorTitle,
  skeletonRowCount,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.error === null) return <SkeletonRows rowCount={skeletonRowCount} />;
  return (
    <ErrorCard
      title={errorTitle}
      message={getErrorMessage(query.error)}
      onRetry={() => void query.refetch()}
    />
  );
}

import type { UseQueryResult } from '@tanstack/react-query';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, ScreenContent } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { isRejection } from '@/services/apiError';
import { navigateBack } from '@/utils/navigation';

import { QueryFallback } from './QueryContent';

interface QueryScreenProps<Data> {
  query: UseQueryResult<Data>;
  title: string;
  errorTitle: string;
  notFoundMessage: string;
  /** Renders the whole screen, header included. */
  children: (data: Data) => ReactElement;
}

/** The loading, error and "Not available" states of a stacked screen. A 404 hides cached data. */
export function QueryScreen<Data>({
  query,
  title,
  errorTitle,
  notFoundMessage,
  children,
}: QueryScreenProps<Data>): ReactElement {
  const isNotFound = isRejection(query.error) && query.error.status === 404;
  if (query.data !== undefined && !isNotFound) return children(query.data);

  return (
    <Screen>
      <ScreenHeader title={title} navigationButton="back" />
      <ScreenContent hasBottomInset>
        {isNotFound ? (
          <EmptyState
            icon={Link2Off}
            title="Not available"
            message={notFoundMessage}
            action={{ label: 'Go back', onPress: navigateBack }}
          />
        ) : (
          <QueryFallback query={query} errorTitle={errorTitle} />
        )}
      </ScreenContent>
    </Screen>
  );
}

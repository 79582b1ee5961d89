import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo, type ReactElement } from 'react';
import { RefreshControl, SectionList, View } from 'react-native';

import { OfflineBanner } from '@/components/query/OfflineBanner';
import { QueryContent } from '@/components/query/QueryContent';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { Text } from '@/components/ui/Text';
import { useRefreshControlProps } from '@/hooks/useRefreshControlProps';
import { useServices } from '@/hooks/useServices';
import { getErrorMessage } from '@/services/apiError';
import type { TripSummary } from '@/types/api.generated';
import { groupTripsByMonth } from '@/utils/tripHistory';

import { HistoryRow } from './HistoryRow';
import { NoTrips } from './NoTrips';

// NativeWind does not map className props on a SectionList.
const CONTENT_STYLE = { flexGrow: 1, paddingHorizontal: 20, paddingBottom: 20 };
const RENDERED_VIEWPORT_COUNT = 5;

export function HistoryList({ onDelete }: { onDelete: (trip: TripSummary) => void }): ReactElement {
  const query = useInfiniteQuery(useServices().queries.history());
  const refreshControlProps = useRefreshControlProps(query.refetch);
  const sections = useMemo(
    () => groupTripsByMonth(query.data?.pages.flatMap(({ trips }) => trips) ?? []),
    [query.data],
  );

  return (
    <SectionList
      sections={sections}
      keyExtractor={({ id }) => id}
      contentContainerStyle={CONTENT_STYLE}
      windowSize={RENDERED_VIEWPORT_COUNT}
      stickySectionHeadersEnabled={false}
      refreshControl={<RefreshControl {...refreshControlProps} />}
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
      }}
      renderSectionHeader={({ section }) => (
        <Text variant="bodyStrong" color="secondary" role="heading" className="pb-2 pt-4">
          {section.key}
        </Text>
      )}
      renderItem={({ item, index, section }) => (
        <HistoryRow
          trip={item}
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
          onDelete={onDelete}
        />
      )}
      ListHeaderComponent={<OfflineBanner query={query} />}
      ListEmptyComponent={
        <View className="grow pt-1">
          <QueryContent query={query} errorTitle="Couldn’t load your trips" skeletonRowCount={5}>
            {() => <NoTrips />}
          </QueryContent>
        </View>
      }
      ListFooterComponent={
        query.hasNextPage ? (
          <View className="items-center gap-1 pt-3">
            {query.isFetchNextPageError && <ErrorText message={getErrorMessage(query.error)} />}
            <Button
              label="Load older trips"
              variant="ghost"
              size="medium"
              isLoading={query.isFetchingNextPage}
              onPress={() => void query.fetchNextPage()}
            />
          </View>
        ) : null
      }
    />
  );
}

import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapViewProps } from '@/adapters/map';
import { TripMap } from '@/components/map/TripMap';
import { IconButton } from '@/components/ui/IconButton';
import { useRefreshControlProps } from '@/hooks/useRefreshControlProps';
import { navigateBack } from '@/utils/navigation';

const HEADER_HEIGHT = 56;
// With less height the map cannot fit its markers, so the panel covers it.
const MIN_MAP_HEIGHT = 100;

interface MapPanelProps {
  map: MapViewProps;
  headerTrailing: ReactNode;
  /** The top of the panel. The map gets the height that this leaves. */
  overview: ReactNode;
  /** The rest of the panel, which scrolls up over the map. */
  children: ReactNode;
  /** A change collapses the map and scrolls back, so that the overview is visible. */
  overviewKey: string;
  onRefresh: () => Promise<unknown>;
}

export function MapPanel({
  map,
  headerTrailing,
  overview,
  children,
  overviewKey,
  onRefresh,
}: MapPanelProps): ReactElement {
  const insets = useSafeAreaInsets();
  const refreshControlProps = useRefreshControlProps(onRefresh);
  const scrollView = useRef<ScrollView>(null);
  const [isMapExpanded, setIsMapExpanded] = useState(false);
  const [previousOverviewKey, setPreviousOverviewKey] = useState(overviewKey);
  const [totalHeight, setTotalHeight] = useState(0);
  const [overviewHeight, setOverviewHeight] = useState(0);
  const toggleMap = (): void => setIsMapExpanded(!isMapExpanded);
  const topInset = insets.top + HEADER_HEIGHT;
  const availableHeight = Math.max(0, totalHeight - topInset);
  const freeHeight = availableHeight - overviewHeight;
  const mapHeight = freeHeight < MIN_MAP_HEIGHT ? 0 : freeHeight;
  const coveredHeight = Math.max(0, availableHeight - Math.max(mapHeight, MIN_MAP_HEIGHT));

  if (overviewKey !== previousOverviewKey) {
    setPreviousOverviewKey(overviewKey);
    setIsMapExpanded(false);
  }

  useEffect(() => {
    scrollView.current?.scrollTo({ y: 0, animated: false });
  }, [overviewKey]);

  return (
    <View
      className="flex-1"
      style={{ paddingTop: insets.top }}
      onLayout={(event) => setTotalHeight(event.nativeEvent.layout.height)}
    >
      <View className="absolute inset-0">
        <TripMap
          {...map}
          isInteractive={isMapExpanded}
          topInset={topInset}
          bottomInset={isMapExpanded ? 0 : coveredHeight}
        />
      </View>
      <View className="flex-row items-center gap-2 px-5" style={{ height: HEADER_HEIGHT }}>
        <IconButton icon={ChevronLeft} accessibilityLabel="Back" onPress={navigateBack} />
        <IconButton
          icon={isMapExpanded ? Minimize2 : Maximize2}
          accessibilityLabel={isMapExpanded ? 'Show trip details' : 'Expand the map'}
          onPress={toggleMap}
        />
        <View className="flex-1 flex-row justify-end">{headerTrailing}</View>
      </View>
      {!isMapExpanded && (
        <View className="flex-1 overflow-hidden rounded-t-sheet">
          <ScrollView
            ref={scrollView}
            contentContainerClassName="grow"
            showsVerticalScrollIndicator={false}
            refreshControl={<RefreshControl {...refreshControlProps} />}
          >
            <Pressable
              aria-hidden
              tabIndex={-1}
              style={{ height: mapHeight }}
              onPress={toggleMap}
            />
            <View className="grow rounded-t-sheet bg-surface px-5 pb-3">
              <View
                className="gap-3 pb-1 pt-2"
                onLayout={(event) => setOverviewHeight(event.nativeEvent.layout.height)}
              >
                <View className="h-1 w-10 self-center rounded-full bg-outline" />
                {overview}
              </View>
              {children}
            </View>
          </ScrollView>
        </View>
      )}
    </View>
  );
}

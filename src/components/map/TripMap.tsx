import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { MapViewProps } from '@/adapters/map';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';

import { TrackPlot } from './TrackPlot';

/** Fills its parent view. Screen readers skip it, so print the coordinates nearby. */
export function TripMap(props: MapViewProps): ReactElement {
  const { MapView } = useServices().adapters;
  const isOnline = useIsOnline();
  return (
    <View aria-hidden className="flex-1">
      {MapView && isOnline ? <MapView {...props} /> : <TrackPlot {...props} />}
    </View>
  );
}

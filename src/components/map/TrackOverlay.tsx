import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';

import type { MapViewProps } from '@/adapters/map';
import { FIXED_COLORS } from '@/constants/theme';
import type { TrackPoint } from '@/types/api.generated';
import { createMapProjection, type MapProjection, type Pixel } from '@/utils/mapProjection';

import { PositionMarker, StartMarker } from './MapMarkers';

const PADDING = 36;
const MARKER_BOX_SIZE = 32;

function MarkerBox({ center, children }: { center: Pixel; children: ReactNode }): ReactElement {
  return (
    <View
      className="absolute items-center justify-center"
      style={{
        left: center.x - MARKER_BOX_SIZE / 2,
        top: center.y - MARKER_BOX_SIZE / 2,
        width: MARKER_BOX_SIZE,
        height: MARKER_BOX_SIZE,
      }}
    >
      {children}
    </View>
  );
}

interface TrackOverlayProps extends MapViewProps {
  /** A point that the viewport always includes. */
  origin: TrackPoint;
  renderBackground: (projection: MapProjection) => ReactNode;
}

/** Draws the start point, the track and the last position over a background, without map tiles. */
export function TrackOverlay({
  origin,
  renderBackground,
  startPoint,
  track = [],
  lastPosition,
  topInset = 0,
  bottomInset = 0,
}: TrackOverlayProps): ReactElement {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const projection = createMapProjection(origin, lastPosition ? [...track, lastPosition] : track, {
    x: PADDING,
    y: topInset + PADDING,
    width: size.width - 2 * PADDING,
    height: size.height - topInset - bottomInset - 2 * PADDING,
  });
  const trackPixels = track.map(projection.projectPoint).map(({ x, y }) => `${x},${y}`);
  const lastPixel = lastPosition && projection.projectPoint(lastPosition);

  return (
    <View
      className="flex-1 overflow-hidden"
      onLayout={(event) => setSize(event.nativeEvent.layout)}
    >
      {size.width > 0 && (
        <>
          {renderBackground(projection)}
          <View className="pointer-events-none absolute inset-0">
            <Svg width={size.width} height={size.height}>
              <Polyline
                points={trackPixels.join(' ')}
                fill="none"
                stroke={FIXED_COLORS.primary}
                strokeWidth={4}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
              {lastPixel && (
                <Circle
                  cx={lastPixel.x}
                  cy={lastPixel.y}
                  r={Math.max(20, lastPosition.accuracy_m / projection.metersPerPixel)}
                  fill={FIXED_COLORS.primary}
                  opacity={0.18}
                />
              )}
            </Svg>
            {startPoint && (
              <MarkerBox center={projection.projectPoint(startPoint)}>
                <StartMarker />
              </MarkerBox>
            )}
            {lastPixel && (
              <MarkerBox center={lastPixel}>
                <PositionMarker />
              </MarkerBox>
            )}
          </View>
        </>
      )}
    </View>
  );
}

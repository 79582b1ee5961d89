import { useState, type ReactElement } from 'react';
import { useColorScheme, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import type { MapViewProps } from '@/adapters/map';
import { TrackOverlay } from '@/components/map/TrackOverlay';

const DEFAULT_ORIGIN = { lat: 46.5033, lon: -121.4798 };
const TERRAIN_COLORS = {
  light: { ground: '#E3EDD9', contour: '#BCCBA4' },
  dark: { ground: '#17251F', contour: '#2F4638' },
};
const SUMMITS = [
  { x: 300, y: 130, contourCount: 11 },
  { x: 10, y: 20, contourCount: 8 },
  { x: 40, y: 370, contourCount: 10 },
];

const CONTOURS = SUMMITS.flatMap(({ x, y, contourCount }) =>
  Array.from({ length: contourCount }, (_, level) =>
    Array.from({ length: 90 }, (_, index) => {
      const angle = (index / 90) * 2 * Math.PI;
      const distortion = 0.12 * Math.sin(3 * angle + x) + 0.05 * Math.sin(5 * angle + level / 3);
      const radius = 14 * (level + 1) * (1 + distortion);
      return `${x + radius * Math.cos(angle)},${y + radius * Math.sin(angle)}`;
    }).join(' '),
  ),
);

/** Generated contour lines in place of map tiles. It has no pan or zoom. */
export function FakeMapView(props: MapViewProps): ReactElement {
  const { startPoint, onSelectPoint } = props;
  const colors = TERRAIN_COLORS[useColorScheme() === 'dark' ? 'dark' : 'light'];
  const [initialOrigin] = useState(startPoint ?? DEFAULT_ORIGIN);

  return (
    <TrackOverlay
      {...props}
      origin={onSelectPoint ? initialOrigin : (startPoint ?? DEFAULT_ORIGIN)}
      renderBackground={({ unprojectPixel }) => (
        <View
          testID="map"
          style={{ flex: 1, backgroundColor: colors.ground }}
          onStartShouldSetResponder={() => onSelectPoint !== undefined}
          onResponderRelease={({ nativeEvent }) =>
            onSelectPoint?.(unprojectPixel({ x: nativeEvent.locationX, y: nativeEvent.locationY }))
          }
        >
          <Svg
            width="100%"
            height="100%"
            viewBox="0 0 390 390"
            preserveAspectRatio="xMidYMid slice"
          >
            {CONTOURS.map((points) => (
              <Polygon
                key={points}
                points={points}
                fill="none"
                stroke={colors.contour}
                strokeWidth={0.8}
              />
            ))}
          </Svg>
        </View>
      )}
    />
  );
}

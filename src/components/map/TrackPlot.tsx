import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import type { MapViewProps } from '@/adapters/map';
import { Text } from '@/components/ui/Text';
import { useThemeColors } from '@/hooks/useThemeColors';
import { formatDistance } from '@/utils/format';

import { TrackOverlay } from './TrackOverlay';

const GRID_CELL_SIZE = 48;

/** The map without a network or a Maps key: a north-up grid with a scale bar one cell wide. */
export function TrackPlot(props: MapViewProps): ReactElement {
  const colors = useThemeColors();
  const patternId = useId();
  const origin = props.startPoint ?? props.lastPosition;
  if (!origin) return <View className="flex-1 bg-neutral-soft" />;

  return (
    <TrackOverlay
      {...props}
      origin={origin}
      renderBackground={({ metersPerPixel }) => (
        <View className="flex-1 bg-neutral-soft">
          <Svg width="100%" height="100%">
            <Defs>
              <Pattern
                id={patternId}
                width={GRID_CELL_SIZE}
                height={GRID_CELL_SIZE}
                patternUnits="userSpaceOnUse"
              >
                <Path
                  d={`M${GRID_CELL_SIZE} 0H0V${GRID_CELL_SIZE}`}
                  fill="none"
                  stroke={colors.outline}
                />
              </Pattern>
            </Defs>
            <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
          </Svg>
          <View
            className="absolute right-4 items-end"
            style={{ bottom: (props.bottomInset ?? 0) + 8 }}
          >
            <Text variant="small" color="neutral-text">
              N ↑ · {formatDistance(metersPerPixel * GRID_CELL_SIZE)}
            </Text>
            <View
              className="h-1.5 border-x-2 border-b-2 border-neutral-text"
              style={{ width: GRID_CELL_SIZE }}
            />
          </View>
        </View>
      )}
    />
  );
}

import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { FIXED_COLORS } from '@/constants/theme';

const RIDGES_WIDTH = 390;
const RIDGES_HEIGHT = 140;

/** The brand artwork. The sky fills the parent view; the ridges keep their ratio at its bottom. */
export function DuskScene(): ReactElement {
  const gradientId = useId();
  const horizonGradientId = useId();
  return (
    <View aria-hidden className="absolute inset-0 justify-end overflow-hidden">
      <View className="absolute inset-0">
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={FIXED_COLORS['sky-top']} />
              <Stop offset="0.6" stopColor={FIXED_COLORS.primary} />
              <Stop offset="0.92" stopColor={FIXED_COLORS['sky-horizon']} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <View className="-mb-px w-full" style={{ aspectRatio: RIDGES_WIDTH / RIDGES_HEIGHT }}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${RIDGES_WIDTH} ${RIDGES_HEIGHT}`}
          preserveAspectRatio="none"
        >
          {/* Separates the ridges from a sky that is too short to reach its horizon color. */}
          <Defs>
            <LinearGradient id={horizonGradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={FIXED_COLORS['sky-horizon']} stopOpacity={0} />
              <Stop offset="0.8" stopColor={FIXED_COLORS['sky-horizon']} />
            </LinearGradient>
          </Defs>
          <Rect width={RIDGES_WIDTH} height={120} fill={`url(#${horizonGradientId})`} />
          <Circle cx={296} cy={44} r={42} fill={FIXED_COLORS.white} opacity={0.14} />
          <Circle cx={296} cy={44} r={25} fill={FIXED_COLORS.accent} />
          <Path
            d="M0 58 46 35l34 18 58-34 52 37 36-15 58 26 50-22 56 26v69H0Z"
            fill={FIXED_COLORS['ridge-far']}
          />
          <Path
            d="m0 88 70-21 64 24 72-17 78 22 56-12 50 10v46H0Z"
            fill={FIXED_COLORS['ridge-middle']}
          />
          <Path
            d="M0 118c70-19 125-17 190-4s130 13 200-3v29H0Z"
            fill={FIXED_COLORS['ridge-near']}
          />
        </Svg>
      </View>
    </View>
  );
}

/** Keeps the content of a DuskScene's parent above the ridges. */
export function RidgeSpacer(): ReactElement {
  return <View className="w-full" style={{ aspectRatio: RIDGES_WIDTH / RIDGES_HEIGHT }} />;
}

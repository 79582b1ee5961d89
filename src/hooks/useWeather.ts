import { useQueries, useQuery } from '@tanstack/react-query';

import type { WeatherBrief } from '@/types/api.generated';

import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';
import { useSession } from './useSession';

export interface AvailableWeather {
  /** `cached` means that the brief cannot be refreshed at present. */
  status: 'fresh' | 'cached';
  brief: WeatherBrief;
  startPointLabel: string;
  updatedAtMs: number;
}

export type WeatherState =
  | AvailableWeather
  | { status: 'disabled' | 'loading' | 'noStartPoint' }
  | { status: 'unavailable'; retry: () => void };

/** The forecast at the most recently used start point. */
export function useWeather(): WeatherState {
  const { queries } = useServices();
  const isEnabled = useSession().user?.is_weather_enabled ?? false;
  const isOnline = useIsOnline();
  const startPointsQuery = useQuery(queries.startPoints());
  const startPoint = startPointsQuery.data?.[0];
  const points = isEnabled && startPoint ? [startPoint] : [];
  const [weatherQuery] = useQueries({ queries: points.map((point) => queries.weather(point)) });

  if (!isEnabled) return { status: 'disabled' };
  if (startPointsQuery.data?.length === 0) return { status: 'noStartPoint' };
  if (startPoint && weatherQuery?.data) {
    return {
      status: weatherQuery.isError || !isOnline ? 'cached' : 'fresh',
      brief: weatherQuery.data,
      startPointLabel: startPoint.label,
      updatedAtMs: weatherQuery.dataUpdatedAt,
    };
  }
  const query = weatherQuery ?? startPointsQuery;
  return query.isError
    ? { status: 'unavailable', retry: () => void query.refetch() }
    : { status: 'loading' };
}

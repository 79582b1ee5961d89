import type { TrackPoint, WeatherBrief } from '@/types/api.generated';

import type { ApiClient } from './apiClient';

export interface WeatherService {
  getWeather(point: TrackPoint): Promise<WeatherBrief>;
}

export function createWeatherService(api: ApiClient): WeatherService {
  return {
    getWeather: ({ lat, lon }) => api.request('GET', '/weather', { params: { lat, lon } }),
  };
}

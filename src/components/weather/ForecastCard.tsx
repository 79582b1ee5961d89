import type { LucideIcon } from 'lucide-react-native';
import Backpack from 'lucide-react-native/icons/backpack';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSnow from 'lucide-react-native/icons/cloud-snow';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import CloudSunRain from 'lucide-react-native/icons/cloud-sun-rain';
import Droplets from 'lucide-react-native/icons/droplets';
import Sun from 'lucide-react-native/icons/sun';
import Sunset from 'lucide-react-native/icons/sunset';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Divider } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { MINUTE_MS } from '@/constants/time';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import type { AvailableWeather } from '@/hooks/useWeather';
import type { WeatherBrief, WeatherCondition } from '@/types/api.generated';
import { formatAge } from '@/utils/format';
import {
  CONDITION_LABELS,
  formatForecastDate,
  formatForecastDay,
  formatPrecipitation,
  formatSunset,
  formatTemperature,
  formatWindSpeed,
  getForecastDayOffset,
} from '@/utils/weatherFormat';

const CONDITION_ICONS: Record<WeatherCondition, LucideIcon> = {
  clear: Sun,
  partly_cloudy: CloudSun,
  cloudy: Cloud,
  fog: CloudFog,
  showers: CloudSunRain,
  rain: CloudRain,
  snow: CloudSnow,
  thunderstorm: CloudLightning,
};

function TemperatureRange({ brief }: { brief: WeatherBrief }): ReactElement {
  const high = formatTemperature(brief.tmax);
  const low = formatTemperature(brief.tmin);
  const conditionLabel = brief.condition ? CONDITION_LABELS[brief.condition] : 'Temperature';
  return (
    <View
      accessible
      role="img"
      aria-label={`${conditionLabel}, high ${high}, low ${low}`}
      className="flex-row items-center gap-2.5"
    >
      {brief.condition && (
        <Icon icon={CONDITION_ICONS[brief.condition]} color="primary-text" size={32} />
      )}
      <Text variant="heading">
        {high}
        <Text variant="subtitle" color="secondary">{` / ${low}`}</Text>
      </Text>
    </View>
  );
}

interface MeasurementProps {
  icon: LucideIcon;
  label: string;
  value: string;
}

function Measurement({ icon, label, value }: MeasurementProps): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={`${label} ${value}`}
      className="flex-row items-center gap-1.5"
    >
      <Icon icon={icon} size={18} />
      <Text>{value}</Text>
    </View>
  );
}

export function ForecastCard({ weather }: { weather: AvailableWeather }): ReactElement {
  const { brief, startPointLabel, updatedAtMs } = weather;
  const nowMs = useCurrentTime(MINUTE_MS);
  const isStale = weather.status === 'cached' || getForecastDayOffset(brief, nowMs) < 1;

  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="subtitle" role="heading">
            {formatForecastDay(brief, nowMs)}
          </Text>
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {startPointLabel}
          </Text>
        </View>
        <TemperatureRange brief={brief} />
      </View>
      {isStale && (
        <View className="rounded-chip bg-warning-soft px-3 py-2">
          <Text variant="captionStrong" color="warning-text">
            Forecast for {formatForecastDate(brief)}, saved {formatAge(updatedAtMs, nowMs)}
          </Text>
        </View>
      )}
      <View className="flex-row flex-wrap justify-between gap-1">
        <Measurement
          icon={Droplets}
          label="Rain or snow"
          value={formatPrecipitation(brief.precip_mm)}
        />
        <Measurement icon={Wind} label="Wind up to" value={formatWindSpeed(brief.wind_max)} />
        <Measurement icon={Sunset} label="Sunset" value={formatSunset(brief)} />
      </View>
      <Divider />
      <View className="flex-row gap-3">
        <Icon icon={Backpack} color="accent-text" />
        <View className="flex-1 gap-1">
          <Text>{brief.note}</Text>
          <Text variant="small" color="secondary">
            {brief.attribution}
          </Text>
        </View>
      </View>
    </Card>
  );
}

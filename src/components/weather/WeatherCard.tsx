import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useWeather } from '@/hooks/useWeather';

import { ForecastCard } from './ForecastCard';

export function WeatherCard(): ReactElement {
  const weather = useWeather();

  switch (weather.status) {
    case 'fresh':
    case 'cached':
      return <ForecastCard weather={weather} />;
    case 'loading':
      return <SkeletonRows rowCount={2} />;
    case 'unavailable':
      return (
        <RowGroup>
          <Row
            title="Weather unavailable"
            subtitle="Check a forecast before you go."
            leading={<IconCircle icon={CloudOff} tone="warning" />}
            trailing={
              <Button label="Retry" variant="tinted" size="medium" onPress={weather.retry} />
            }
          />
        </RowGroup>
      );
    case 'noStartPoint':
      return (
        <RowGroup>
          <Row
            title="Tomorrow’s weather"
            subtitle="Once you’ve used a start point, its forecast, sunset and what to pack show here."
            leading={<IconCircle icon={CloudSun} tone="accent" />}
          />
        </RowGroup>
      );
    case 'disabled':
      return (
        <RowGroup>
          <Row
            title="Weather is off"
            subtitle="Turn it on in Settings."
            leading={<IconCircle icon={CloudSun} tone="neutral" />}
            onPress={() => router.navigate('/settings')}
          />
        </RowGroup>
      );
  }
}

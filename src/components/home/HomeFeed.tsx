import type { ReactElement } from 'react';

import { WeatherCard } from '@/components/weather/WeatherCard';
import { useWatching } from '@/hooks/useWatching';

import { WatchedPeople } from './WatchedPeople';

/** The weather and the watched people, who come first if one of them is overdue. */
export function HomeFeed(): ReactElement {
  const watching = useWatching();
  const hasUrgentTraveller = watching.travellers.some(({ isUrgent }) => isUrgent);
  return (
    <>
      {hasUrgentTraveller && <WatchedPeople {...watching} />}
      <WeatherCard />
      {!hasUrgentTraveller && <WatchedPeople {...watching} />}
    </>
  );
}

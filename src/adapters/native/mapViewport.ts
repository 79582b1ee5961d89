import type { BoundingBox, LatLng } from 'react-native-maps';

import type { TrackPoint } from '@/types/api.generated';

// About 550 m. Fitting a single point would otherwise select the maximum zoom.
const MIN_MARGIN_DEGREES = 0.005;

export function convertPointToLatLng({ lat, lon }: TrackPoint): LatLng {
  return { latitude: lat, longitude: lon };
}

/** The coordinates that the viewport must contain: `points`, and a margin around the first. */
export function getViewportCoordinates(points: TrackPoint[]): LatLng[] {
  const marginPoints = points.slice(0, 1).flatMap(({ lat, lon }) => [
    { lat: Math.max(lat - MIN_MARGIN_DEGREES, -90), lon },
    { lat: Math.min(lat + MIN_MARGIN_DEGREES, 90), lon },
  ]);
  return [...points, ...marginPoints].map(convertPointToLatLng);
}

export function isPointInBounds({ lat, lon }: TrackPoint, bounds: BoundingBox): boolean {
  const { latitude: north, longitude: east } = bounds.northEast;
  const { latitude: south, longitude: west } = bounds.southWest;
  // west exceeds east when the bounds cross the antimeridian.
  const containsLon = west <= east ? lon >= west && lon <= east : lon >= west || lon <= east;
  return containsLon && lat >= south && lat <= north;
}

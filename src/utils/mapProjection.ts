import type { TrackPoint } from '@/types/api.generated';

const METERS_PER_DEGREE = 111_195;
const MIN_METERS_PER_PIXEL = 5;
// Keeps the longitude scale positive at the poles.
const MIN_LONGITUDE_SCALE = 0.01;

export interface Pixel {
  x: number;
  y: number;
}

export interface Viewport extends Pixel {
  width: number;
  height: number;
}

export interface MapProjection {
  metersPerPixel: number;
  projectPoint: (point: TrackPoint) => Pixel;
  unprojectPixel: (pixel: Pixel) => TrackPoint;
}

function wrapLongitude(lon: number): number {
  return ((((lon + 180) % 360) + 360) % 360) - 180;
}

function getRange(values: number[]): { center: number; span: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { center: (min + max) / 2, span: max - min };
}

/** An equirectangular projection that fits `origin` and `points` into `viewport`. */
export function createMapProjection(
  origin: TrackPoint,
  points: TrackPoint[],
  viewport: Viewport,
): MapProjection {
  const allPoints = [origin, ...points];
  const latRange = getRange(allPoints.map(({ lat }) => lat));
  // Longitudes are relative to origin.lon, so a track across the antimeridian is continuous.
  const lonRange = getRange(allPoints.map(({ lon }) => wrapLongitude(lon - origin.lon)));
  const centerLon = origin.lon + lonRange.center;
  const lonScale = Math.max(Math.cos((latRange.center * Math.PI) / 180), MIN_LONGITUDE_SCALE);
  const degreesPerPixel = Math.max(
    MIN_METERS_PER_PIXEL / METERS_PER_DEGREE,
    latRange.span / Math.max(viewport.height, 1),
    (lonRange.span * lonScale) / Math.max(viewport.width, 1),
  );
  const centerX = viewport.x + viewport.width / 2;
  const centerY = viewport.y + viewport.height / 2;

  return {
    metersPerPixel: degreesPerPixel * METERS_PER_DEGREE,
    projectPoint: ({ lat, lon }) => ({
      x: centerX + (wrapLongitude(lon - centerLon) * lonScale) / degreesPerPixel,
      y: centerY - (lat - latRange.center) / degreesPerPixel,
    }),
    unprojectPixel: ({ x, y }) => ({
      lat: latRange.center - (y - centerY) * degreesPerPixel,
      lon: wrapLongitude(centerLon + ((x - centerX) * degreesPerPixel) / lonScale),
    }),
  };
}

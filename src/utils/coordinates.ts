import type { TrackPoint } from '@/types/api.generated';

// In order of precedence: a link's pin comes before the center of its viewport.
const LINK_PATTERNS = [
  /!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  /[?&]m?lat=(-?[\d.]+)&m?(?:lon|lng)=(-?[\d.]+)/,
  /[?&](?:q|query|ll|coordinate|destination|daddr)=(-?[\d.]+),[\s+]*(-?[\d.]+)/,
  /(?:geo:|\/place\/|\/search\/)(-?[\d.]+),[\s+]*(-?[\d.]+)/,
  /\/@(-?[\d.]+),(-?[\d.]+)/,
  /#map=[\d.]+\/(-?[\d.]+)\/(-?[\d.]+)/,
];
const AXIS_LABEL_PATTERN = /LAT(?:ITUDE)?|LON(?:G(?:ITUDE)?)?|LNG/g;
const NUMBER_PATTERN = /-?\d+(?:\.\d+)?/g;
const ALLOWED_CHARACTERS_PATTERN = /^[\d\sNSEW.,;:=/()[\]+\-°º˚'"′″‘’“”]+$/;
const SUBDIVISION_COUNT = 60;

/** Converts degrees with optional minutes and seconds. Returns NaN for an invalid subdivision. */
function parseAngle(numbers: string[], hemisphere?: string): number {
  const isValid = numbers.every(
    (number, index) =>
      (index === numbers.length - 1 || !number.includes('.')) &&
      (index === 0 || (Number(number) >= 0 && Number(number) < SUBDIVISION_COUNT)),
  );
  if (!isValid) return NaN;

  const magnitude = numbers.reduce(
    (sum, number, index) => sum + Math.abs(Number(number)) / SUBDIVISION_COUNT ** index,
    0,
  );
  const isNegative = numbers[0]?.startsWith('-') || hemisphere === 'S' || hemisphere === 'W';
  return isNegative ? -magnitude : magnitude;
}

function parseLink(text: string): TrackPoint | null {
  const link = text.replace(/%2C/gi, ',').replace(/%20/g, ' ');
  const match = LINK_PATTERNS.map((pattern) => pattern.exec(link)).find(Boolean);
  return match ? { lat: Number(match[1]), lon: Number(match[2]) } : null;
}

function parseAnglePair(text: string): TrackPoint | null {
  const upperCaseText = text.toUpperCase().replace(/[−–—]/g, '-');
  const unlabelledText = upperCaseText.replace(AXIS_LABEL_PATTERN, ' ');
  if (!ALLOWED_CHARACTERS_PATTERN.test(unlabelledText)) return null;

  // Without any decimal point, a comma between digits is a decimal separator.
  const normalizedText = /\d\.\d/.test(unlabelledText)
    ? unlabelledText
    : unlabelledText.replace(/(\d+),(\d+)/g, '$1.$2');
  const numbers = normalizedText.match(NUMBER_PATTERN) ?? [];
  const hemispheres = normalizedText.replace(/[^NSEW]/g, '');
  if (![2, 4, 6].includes(numbers.length)) return null;
  // Two numbers with a minute mark are a single angle.
  if (numbers.length === 2 && /°.*['′’]/.test(normalizedText)) return null;
  if (!/^([NS][EW]|[EW][NS])?$/.test(hemispheres)) return null;

  const first = parseAngle(numbers.slice(0, numbers.length / 2), hemispheres[0]);
  const second = parseAngle(numbers.slice(numbers.length / 2), hemispheres[1]);
  const isLongitudeFirst = /^[EW]/.test(hemispheres) || /^\W*(LON|LNG)/.test(upperCaseText);
  return isLongitudeFirst ? { lat: second, lon: first } : { lat: first, lon: second };
}

/** Parses decimal degrees, degrees with minutes and seconds, or a map link that contains a point. */
export function parseCoordinates(text: string): TrackPoint | null {
  const point = parseLink(text) ?? parseAnglePair(text);
  return point && Math.abs(point.lat) <= 90 && Math.abs(point.lon) <= 180 ? point : null;
}

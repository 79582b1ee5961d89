import { encodePng } from './png';

const WIDTH = 288;
const HEIGHT = 216;

type Shape = (x: number, y: number) => boolean;

/** The points within `radius` of the vertical line from `topY` to `bottomY`. */
function createCapsule(centerX: number, topY: number, bottomY: number, radius: number): Shape {
  return (x, y) => Math.hypot(x - centerX, y - Math.min(Math.max(y, topY), bottomY)) <= radius;
}

const head = createCapsule(144, 52, 52, 15);

/** Back to front. */
const LAYERS: { name: string; color: number; contains: Shape }[] = [
  { name: 'sky', color: 0xbfdbfe, contains: () => true },
  { name: 'sun', color: 0xfbbf24, contains: createCapsule(236, 42, 42, 18) },
  { name: 'ridge', color: 0x7c93b8, contains: (x, y) => y > 70 + Math.abs((x % 130) - 60) * 0.7 },
  { name: 'meadow', color: 0x65a30d, contains: (x, y) => y > 150 + 8 * Math.sin(x / 45) },
  { name: 'backpack', color: 0x1d4ed8, contains: createCapsule(144, 86, 106, 28) },
  { name: 'left leg', color: 0x1e293b, contains: createCapsule(133, 130, 190, 9) },
  { name: 'right leg', color: 0x1e293b, contains: createCapsule(155, 130, 190, 9) },
  { name: 'pole', color: 0x475569, contains: createCapsule(175, 126, 198, 1) },
  { name: 'left arm', color: 0xb91c1c, contains: createCapsule(117, 86, 128, 7) },
  { name: 'right arm', color: 0xb91c1c, contains: createCapsule(171, 86, 128, 7) },
  { name: 'jacket', color: 0xdc2626, contains: createCapsule(144, 90, 122, 23) },
  { name: 'face', color: 0xe0ac85, contains: head },
  { name: 'hat', color: 0xf59e0b, contains: (x, y) => y < 48 && head(x, y) },
];

/** A PNG of a hiker in a red jacket. */
export function drawHikerPicture(): number[] {
  const rows = Array.from({ length: HEIGHT }, (_row, y) =>
    Array.from({ length: WIDTH }, (_pixel, x) =>
      LAYERS.findLastIndex((layer) => layer.contains(x, y)),
    ),
  );
  return encodePng(
    rows,
    LAYERS.map((layer) => layer.color),
  );
}

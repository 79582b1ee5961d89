const SIGNATURE = [137, 80, 78, 71, 13, 10, 26, 10];
const ADLER_MODULUS = 65521;

const encodeUint32 = (value: number): number[] =>
  [24, 16, 8, 0].map((shift) => (value >>> shift) & 0xff);

function computeCrc32(bytes: number[]): number {
  let crc = ~0;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bit = 0; bit < 8; bit += 1) crc = (crc >>> 1) ^ (crc & 1 ? 0xedb88320 : 0);
  }
  return ~crc;
}

function computeAdler32(bytes: number[]): number {
  let low = 1;
  let high = 0;
  for (const byte of bytes) {
    low = (low + byte) % ADLER_MODULUS;
    high = (high + low) % ADLER_MODULUS;
  }
  return (high << 16) | low;
}

function encodeChunk(type: string, data: number[]): number[] {
  const body = Array.from(type, (character) => character.charCodeAt(0)).concat(data);
  return encodeUint32(data.length).concat(body, encodeUint32(computeCrc32(body)));
}

/**
 * Encodes `rows` of indexes into `palette` (0xRRGGBB values). Uses one uncompressed deflate block,
 * so the pixel count plus the row count must be under 65,536.
 */
export function encodePng(rows: number[][], palette: number[]): number[] {
  const scanlines = rows.flatMap((row) => [0, ...row]);
  const length = [scanlines.length & 0xff, scanlines.length >>> 8];
  const blockHeader = [0x78, 0x01, 0x01, ...length, ...length.map((byte) => byte ^ 0xff)];
  const size = [rows[0]?.length ?? 0, rows.length].flatMap(encodeUint32);
  return SIGNATURE.concat(
    encodeChunk('IHDR', [...size, 8, 3, 0, 0, 0]),
    encodeChunk(
      'PLTE',
      palette.flatMap((color) => encodeUint32(color).slice(1)),
    ),
    encodeChunk('IDAT', blockHeader.concat(scanlines, encodeUint32(computeAdler32(scanlines)))),
    encodeChunk('IEND', []),
  );
}

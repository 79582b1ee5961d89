/** Changing a stored shape requires a new version and a conversion in `decodeValue`. */
export const STORAGE_VERSION = 1;

export function encodeValue(data: unknown): string {
  return JSON.stringify({ version: STORAGE_VERSION, data });
}

/** Like `JSON.parse`, whose own error message quotes the input and must not be reported. */
export function parseJson<Value>(text: string): Value {
  try {
    return JSON.parse(text);
  } catch {
    throw new SyntaxError(`Invalid JSON of length ${text.length}`);
  }
}

/** Returns null for a missing value, and for an unreadable one after calling `onError`. */
export function decodeValue<Data>(
  text: string | null,
  onError: (error: unknown) => void,
): Data | null {
  if (text === null) return null;
  try {
    const { version, data } = parseJson<{ version: number; data: Data }>(text);
    if (version === STORAGE_VERSION) return data;
    onError(new Error(`Stored version must be ${STORAGE_VERSION}, got ${Number(version)}`));
  } catch (error) {
    onError(error);
  }
  return null;
}

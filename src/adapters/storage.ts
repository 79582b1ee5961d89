/** The subset of async-storage in use. Calls run in order; writes reject when storage is full. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** Must be readable while the phone is locked, because notification actions need the session. */
export type SecureStorage = Pick<KeyValueStorage, 'getItem' | 'setItem' | 'removeItem'>;

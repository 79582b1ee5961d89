import type { Adapters } from '@/adapters';
import type { Stores } from '@/stores';

import { decodeValue, encodeValue } from './versionedJson';

export function getUserKey(userId: string, name: string): string {
  return `bydusk/users/${userId}/${name}`;
}

/** Versioned JSON over key-value storage. */
export interface Persistence {
  read<Data>(key: string): Promise<Data | null>;
  readAll<Data>(keyPrefix: string): Promise<Data[]>;
  /** Never rejects: a failed write stays in memory and sets `hasStorageError`. */
  write(key: string, data: unknown): Promise<void>;
  remove(keys: string[]): Promise<void>;
  removeAll(keyPrefix: string): Promise<void>;
  /** Waits for pending writes, then retries the failed ones. Never rejects. */
  flushWrites(): Promise<void>;
}

export function createPersistence({ storage, system }: Adapters, stores: Stores): Persistence {
  const unsavedValues = new Map<string, string>();
  let lastWrite = Promise.resolve();

  function setStorageError(hasStorageError: boolean): void {
    if (stores.sync.getState().hasStorageError !== hasStorageError) {
      stores.sync.setState({ hasStorageError });
    }
  }

  async function saveValue(key: string, value: string): Promise<void> {
    unsavedValues.set(key, value);
    try {
      await storage.setItem(key, value);
    } catch {
      setStorageError(true);
      return;
    }
    if (unsavedValues.get(key) === value) unsavedValues.delete(key);
    if (unsavedValues.size === 0) setStorageError(false);
  }

  async function listKeys(keyPrefix: string): Promise<string[]> {
    const keys = new Set([...(await storage.getAllKeys()), ...unsavedValues.keys()]);
    return [...keys].filter((key) => key.startsWith(keyPrefix));
  }

  function decodeEntry<Data>(key: string, storedValue: string | null): Data | null {
    return decodeValue(unsavedValues.get(key) ?? storedValue, system.reportError);
  }

  async function remove(keys: string[]): Promise<void> {
    keys.forEach((key) => unsavedValues.delete(key));
    if (keys.length > 0) await storage.multiRemove(keys);
  }

  return {
    read: async (key) => decodeEntry(key, await storage.getItem(key)),
    async readAll<Data>(keyPrefix: string) {
      const entries = await storage.multiGet(await listKeys(keyPrefix));
      return entries
        .map(([key, value]) => decodeEntry<Data>(key, value))
        .filter((data) => data !== null);
    },
    write(key, data) {
      lastWrite = saveValue(key, encodeValue(data));
      return lastWrite;
    },
    remove,
    removeAll: async (keyPrefix) => remove(await listKeys(keyPrefix)),
    async flushWrites() {
      await lastWrite;
      await Promise.all([...unsavedValues].map(([key, value]) => saveValue(key, value)));
      if (unsavedValues.size === 0) setStorageError(false);
    },
  };
}

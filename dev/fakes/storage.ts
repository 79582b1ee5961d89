import type { KeyValueStorage } from '@/adapters/storage';

import {
  createFakeState,
  type FakeEnvironment,
  type FakeState,
  type WebStorage,
} from './fakeState';

interface StorageState {
  isFull: boolean;
  /** Reads fail, as on iOS before the first unlock after a reboot. */
  isLocked: boolean;
}

export type FakeStorage = KeyValueStorage & FakeState<StorageState>;

export function createMemoryWebStorage(): WebStorage {
  const items = new Map<string, string>();
  return {
    get length() {
      return items.size;
    },
    key: (index) => [...items.keys()][index] ?? null,
    getItem: (key) => items.get(key) ?? null,
    setItem: (key, value) => items.set(key, value),
    removeItem: (key) => items.delete(key),
  };
}

export function createFakeStorage(
  environment: FakeEnvironment,
  name: string,
  keyPattern = /./,
): FakeStorage {
  const { webStorage } = environment;
  const fake = createFakeState<StorageState>(environment, name, { isFull: false, isLocked: false });
  const prefix = `${name}:`;

  function getWebStorageKey(key: string): string {
    if (!keyPattern.test(key)) throw new Error(`key must match ${keyPattern}, got '${key}'`);
    return prefix + key;
  }

  function readItem(key: string): string | null {
    if (fake.state.isLocked) throw new Error('User interaction is not allowed.');
    return webStorage.getItem(getWebStorageKey(key));
  }

  return {
    ...fake,
    getItem: async (key) => readItem(key),
    multiGet: async (keys) => keys.map((key) => [key, readItem(key)]),
    async setItem(key, value) {
      if (fake.state.isFull) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
      webStorage.setItem(getWebStorageKey(key), value);
    },
    removeItem: async (key) => webStorage.removeItem(getWebStorageKey(key)),
    multiRemove: async (keys) =>
      keys.forEach((key) => webStorage.removeItem(getWebStorageKey(key))),
    getAllKeys: async () =>
      Array.from({ length: webStorage.length }, (_, index) => webStorage.key(index) ?? '')
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}

import type { Unsubscribe } from '@/types/subscription';

export type WebStorage = Pick<Storage, 'getItem' | 'setItem' | 'removeItem' | 'key' | 'length'>;

export interface FakeEnvironment {
  webStorage: WebStorage;
  onChange(): void;
}

export interface FakeState<State> {
  readonly state: Readonly<State>;
  setState(changes: Partial<State>): void;
}

/** `persistedFields` survive a page reload, as the system's own state survives an app restart. */
export function createFakeState<State extends object>(
  { webStorage, onChange }: FakeEnvironment,
  name: string,
  initialState: State,
  persistedFields: (keyof State)[] = [],
): FakeState<State> {
  const key = `fake-state:${name}`;
  const state: State = { ...initialState, ...JSON.parse(webStorage.getItem(key) ?? '{}') };
  return {
    state,
    setState(changes) {
      Object.assign(state, changes);
      if (persistedFields.some((field) => field in changes)) {
        const entries = persistedFields.map((field) => [field, state[field]]);
        webStorage.setItem(key, JSON.stringify(Object.fromEntries(entries)));
      }
      onChange();
    },
  };
}

export interface Emitter<Event> {
  subscribe(listener: (event: Event) => void | Promise<void>): Unsubscribe;
  emit(event: Event): Promise<void>;
}

export function createEmitter<Event = void>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void | Promise<void>>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async emit(event) {
      await Promise.all([...listeners].map((listener) => listener(event)));
    },
  };
}

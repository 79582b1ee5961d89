import type { Unsubscribe } from '@/types/subscription';

type Listener<Event> = (event: Event) => void | Promise<void>;

export interface AsyncEmitter<Event> {
  subscribe(listener: Listener<Event>): Unsubscribe;
  /** Resolves after every listener, because the system suspends a finished background task. */
  emit(event: Event): Promise<void>;
}

export function createAsyncEmitter<Event = void>(): AsyncEmitter<Event> {
  const listeners = new Set<Listener<Event>>();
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

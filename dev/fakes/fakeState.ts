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

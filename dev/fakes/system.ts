import type { System } from '@/adapters/system';

import { createFakeState, type FakeEnvironment, type FakeState } from './fakeState';

interface SystemState {
  sharedTexts: string[];
  settingsOpenCount: number;
  timeZone: string;
  errors: unknown[];
}

export type FakeSystem = System & FakeState<SystemState>;

export function createFakeSystem(environment: FakeEnvironment): FakeSystem {
  const fake = createFakeState<SystemState>(environment, 'system', {
    sharedTexts: [],
    settingsOpenCount: 0,
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    errors: [],
  });
  const { state, setState } = fake;
  return {
    ...fake,
    openSettings: async () => setState({ settingsOpenCount: state.settingsOpenCount + 1 }),
    shareText: async (text) => setState({ sharedTexts: [...state.sharedTexts, text] }),
    getTimeZone: () => state.timeZone,
    createUuid: () => crypto.randomUUID(),
    reportError: (error) => setState({ errors: [...state.errors, error] }),
  };
}

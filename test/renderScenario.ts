import { act } from 'expo-router/testing-library';
import { createElement } from 'react';
import { View } from 'react-native';

import type { DateTimePickerProps } from '@/adapters/dateTimePicker';
import type { TripResponse } from '@/types/api.generated';

import type { ApiData } from './api';
import { buildTrip } from './builders';
import { renderRoutes } from './renderApp';
import { createScenario, getIsoTimeAt } from './tripScenario';

/** Set its value with `fireEvent(element, 'change', date)`. */
function StubDateTimePicker({ accessibilityLabel }: DateTimePickerProps) {
  return createElement(View, { accessibilityLabel });
}

/** A trip from 08:00 that is due at 14:00, with 15 minutes of grace. */
export function buildScenarioTrip(overrides: Partial<TripResponse> = {}) {
  const times = { started_at: getIsoTimeAt('08:00'), return_at: getIsoTimeAt('14:00') };
  return buildTrip({ ...times, grace_min: 15, ...overrides });
}

/** Renders the routes for a traveller who has granted both permissions. */
export async function renderScenario(initialUrl: string, data: Partial<ApiData> = {}) {
  const scenario = await createScenario({ data, adapters: { DateTimePicker: StubDateTimePicker } });
  await renderRoutes(scenario.services, initialUrl);
  return { ...scenario, setOnline: (isOnline: boolean) => act(() => scenario.setOnline(isOnline)) };
}

export function renderActiveTrip(overrides?: Partial<TripResponse>, initialUrl = '/trip/active') {
  return renderScenario(initialUrl, { trips: [buildScenarioTrip(overrides)] });
}

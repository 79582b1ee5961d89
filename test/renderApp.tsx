import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import { ServicesContext } from '@/hooks/useServices';

import { createTestServices } from './createTestServices';

type TestServicesOptions = Parameters<typeof createTestServices>[0];
type TestServices = Awaited<ReturnType<typeof createTestServices>>;

/** Renders the real routes over existing services. renderRouter enables Jest's fake timers. */
export async function renderRoutes(services: TestServices['services'], initialUrl = '/') {
  const wrapper = ({ children }: { children: ReactNode }) => (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
  renderRouter('src/app', { initialUrl, wrapper });
  await advanceTime(0);
}

export async function renderApp(initialUrl = '/', options?: TestServicesOptions) {
  // Enabled first, so that advanceTime also runs the timers of the services.
  jest.useFakeTimers({ now: Date.now() });
  const testServices = await createTestServices(options);
  await renderRoutes(testServices.services, initialUrl);
  return testServices;
}

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses the last match, which is in the topmost sheet if one is open. */
export async function pressButton(name: string | RegExp) {
  const buttons = await screen.findAllByRole('button', { name });
  fireEvent.press(buttons.at(-1)!);
  await advanceTime(0);
}

export async function fillField(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

/** Runs a change from outside React, such as a server event, and renders its effects. */
export async function applyChange(change: () => unknown) {
  await act(async () => void (await change()));
  await advanceTime(0);
}

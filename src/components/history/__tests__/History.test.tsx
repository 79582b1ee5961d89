import { screen } from 'expo-router/testing-library';

import { DAY_MS, HOUR_MS } from '@/constants/time';

import { buildTrip, buildTripEvent } from '../../../../test/builders';
import { errorResponse } from '../../../../test/createTestServices';
import { pressButton, renderApp } from '../../../../test/renderApp';

function buildPastTrip(overrides = {}, startedAtMs = Date.parse('2026-10-10T15:00:00Z')) {
  const getTime = (hourCount: number) => new Date(startedAtMs + hourCount * HOUR_MS).toISOString();
  const times = { started_at: getTime(0), return_at: getTime(6), ended_at: getTime(5.5) };
  return buildTrip({ state: 'ended', ...times, ...overrides });
}

function buildPastTrips(tripCount: number) {
  return Array.from({ length: tripCount }, (_, index) =>
    buildPastTrip({ route_name: `Route ${index}` }, Date.now() - (index + 1) * DAY_MS),
  );
}

describe('list', () => {
  it('shows the empty state', async () => {
    await renderApp('/history');
    expect(await screen.findByText('No trips yet.')).toBeOnTheScreen();
  });

  it('shows route name, duration, date and outcome', async () => {
    await renderApp('/history', { data: { trips: [buildPastTrip()] } });
    expect(await screen.findByRole('button', { name: /Eagle Ridge loop/ })).toHaveTextContent(
      /5 h 30 min.*Sat, Oct 10 · Back on time/,
    );
  });

  it('groups trips by the month in their own time zone', async () => {
    const trips = [buildPastTrip({}, Date.parse('2026-11-01T03:00:00Z'))];
    await renderApp('/history', { data: { trips } });
    expect(await screen.findByRole('heading', { name: 'October 2026' })).toBeOnTheScreen();
  });

  it('loads one page of a long history and mounts only part of it', async () => {
    const { api } = await renderApp('/history', { data: { trips: buildPastTrips(2000) } });
    expect((await screen.findAllByText(/^Route /)).length).toBeLessThan(20);
    expect(api.findRequests('GET /trips').filter(({ query }) => query.cursor)).toEqual([]);
  });

  it('keeps the loaded trips if the next page fails', async () => {
    const { api } = await renderApp('/history', { data: { trips: buildPastTrips(25) } });
    api.override('GET /trips', () => errorResponse(503, 'Try again later.'));
    await pressButton('Load older trips');
    expect(await screen.findByText('Try again later.')).toBeOnTheScreen();
    expect(screen.getByText('Route 0')).toBeOnTheScreen();
  });
});

describe('details', () => {
  async function openDetails(overrides = {}) {
    const app = await renderApp('/history', { data: { trips: [buildPastTrip(overrides)] } });
    await pressButton(/Eagle Ridge loop/);
    return app;
  }

  it('shows the timeline and the photo', async () => {
    await openDetails({ has_photo: true, events: [buildTripEvent()] });
    expect(await screen.findByText('Maya started the trip')).toBeOnTheScreen();
    expect(screen.getByLabelText('Departure photo')).toBeOnTheScreen();
  });

  it('repeats the trip', async () => {
    await openDetails({ id: 'trip-1' });
    await pressButton('Repeat this trip');
    expect(screen).toHavePathnameWithParams('/trip/new?repeat=trip-1');
  });

  it('returns to the list without the trip after deletion', async () => {
    await openDetails();
    await pressButton('Delete');
    await pressButton('Delete trip');
    expect(await screen.findByText('No trips yet.')).toBeOnTheScreen();
  });

  it('shows a failed deletion', async () => {
    const { api } = await openDetails();
    api.override('DELETE /trips/:id', () => errorResponse(409, 'End this trip first.'));
    await pressButton('Delete');
    await pressButton('Delete trip');
    expect(await screen.findByText('End this trip first.')).toBeOnTheScreen();
  });
});

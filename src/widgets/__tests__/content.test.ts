import { DAY_MS } from '@/constants/time';
import { formatTime } from '@/utils/format';

import { buildWeather } from '../../../test/builders';
import {
  buildWidgetTrip,
  DEADLINE_AT_MS,
  NOON_MS,
  RETURN_AT_MS,
  UNSENT_BACK,
  UNSENT_START,
} from '../../../test/native/widgetTrip';
import { buildTripContent, buildWidgetContent, getTransitionTimes } from '../content';

const weather = { startPointLabel: 'Trailhead', brief: buildWeather({ date: '2027-10-10' }) };

it('counts down to the return time and names the alert time', () => {
  expect(buildTripContent(buildWidgetTrip(), NOON_MS)).toMatchObject({
    status: `Back by ${formatTime(RETURN_AT_MS)}`,
    details: [`Alert ${formatTime(DEADLINE_AT_MS)}`],
    countdown: { endMs: RETURN_AT_MS },
  });
});

it('counts down to the deadline after the return time', () => {
  expect(buildTripContent(buildWidgetTrip(), RETURN_AT_MS)).toMatchObject({
    status: 'Past return time',
    countdown: { endMs: DEADLINE_AT_MS },
  });
});

it('is overdue at the deadline', () => {
  expect(buildTripContent(buildWidgetTrip(), DEADLINE_AT_MS).status).toBe('Overdue');
});

it('is overdue before the deadline if the server reported it', () => {
  const trip = buildWidgetTrip({ isOverdueConfirmed: true });
  expect(buildTripContent(trip, NOON_MS).status).toBe('Overdue');
});

it.each([NOON_MS, RETURN_AT_MS, DEADLINE_AT_MS])(
  'shows the warning and no alert time while the start is unsent (at %d)',
  (atMs) => {
    expect(buildTripContent(buildWidgetTrip(UNSENT_START), atMs)).toMatchObject({
      warning: UNSENT_START.warning,
      details: [],
    });
  },
);

it('counts down to the deadline while "I’m back" is unsent', () => {
  expect(buildTripContent(buildWidgetTrip(UNSENT_BACK), NOON_MS)).toMatchObject({
    warning: UNSENT_BACK.warning,
    countdown: { endMs: DEADLINE_AT_MS },
  });
});

it('adds the weekday to a time on another day', () => {
  expect(buildTripContent(buildWidgetTrip(), NOON_MS - DAY_MS).status).toMatch(/^Back by Sat /);
});

it('labels the forecast with its date', () => {
  expect(buildWidgetContent({ trip: null, weather }, NOON_MS).details[0]).toMatch(/^Sun, Oct 10/);
});

it.each([
  ['2027-10-11T06:59Z', /°/],
  ['2027-10-11T07:00Z', /^No forecast$/],
])(
  'shows a forecast only until its date ends at the start point (at %s)',
  (time, expectedStatus) => {
    const brief = { ...weather.brief, time_zone: 'America/Los_Angeles' };
    const state = { trip: null, weather: { ...weather, brief } };
    expect(buildWidgetContent(state, Date.parse(time)).status).toMatch(expectedStatus);
  },
);

it('omits the sunset on a day without one', () => {
  const polarWeather = { ...weather, brief: { ...weather.brief, sunset: null } };
  const { details } = buildWidgetContent({ trip: null, weather: polarWeather }, NOON_MS);
  expect(details.join()).not.toContain('Sunset');
});

it('prefers a running trip to the forecast', () => {
  const trip = buildWidgetTrip();
  expect(buildWidgetContent({ trip, weather }, NOON_MS).title).toBe(trip.title);
});

it('has one transition without a grace period', () => {
  const trip = buildWidgetTrip({ deadlineAtMs: RETURN_AT_MS });
  expect(getTransitionTimes(trip, NOON_MS)).toEqual([RETURN_AT_MS]);
});

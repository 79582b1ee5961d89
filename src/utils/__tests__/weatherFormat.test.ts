import { getLocales } from 'expo-localization';

import { buildWeather } from '../../../test/builders';
import {
  formatForecastDay,
  formatPrecipitation,
  formatSunset,
  formatTemperature,
  formatWindSpeed,
} from '../weatherFormat';

jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ languageTag: 'en-US' }]),
  getCalendars: () => [{ uses24hourClock: true, timeZone: 'Europe/Oslo' }],
}));

function setLocale(measurementSystem: string | null, temperatureUnit: string) {
  (getLocales as jest.Mock).mockReturnValue([
    { languageTag: 'en-US', regionCode: 'US', measurementSystem, temperatureUnit },
  ]);
}

it.each([
  ['metric', 'celsius', ['14°', '4 mm', '32 km/h']],
  ['uk', 'celsius', ['14°', '4 mm', '20 mph']],
  ['us', 'fahrenheit', ['57°', '0.16 in', '20 mph']],
  [null, 'fahrenheit', ['57°', '0.16 in', '20 mph']],
])('formats values in %s units and %s', (measurementSystem, temperatureUnit, expectedLabels) => {
  setLocale(measurementSystem, temperatureUnit);
  expect([formatTemperature(14), formatPrecipitation(4), formatWindSpeed(32)]).toEqual(
    expectedLabels,
  );
});

it.each([formatTemperature, formatPrecipitation, formatWindSpeed])(
  '%p does not format null as zero',
  (formatValue) => {
    expect(formatValue(null)).toBe('–');
  },
);

it('formats the sunset in the time zone of the forecast', () => {
  const brief = buildWeather({ sunset: '2027-10-11T01:12:00Z', time_zone: 'America/Los_Angeles' });
  expect(formatSunset(brief)).toBe('18:12');
});

it.each([
  ['2027-10-10T06:59:00Z', 'Tomorrow'],
  ['2027-10-10T07:00:00Z', 'Today'],
  ['2027-10-11T07:00:00Z', 'Sun, Oct 10'],
])('at %s, labels a Los Angeles forecast for 10 October "%s"', (now, expectedLabel) => {
  const brief = buildWeather({ date: '2027-10-10', time_zone: 'America/Los_Angeles' });
  expect(formatForecastDay(brief, Date.parse(now))).toBe(expectedLabel);
});
